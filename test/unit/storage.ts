import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The app's own storage, empty and working at the start of every test. */
export const storage = createAsyncStorage('tuckaphone');

beforeEach(() => {
  jest.restoreAllMocks();
  return storage.clear();
});
