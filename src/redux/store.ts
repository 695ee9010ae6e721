import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { openRecords } from '../db/records';
import type { AppServices } from '../services/AppServices';
import { mediaLibrary } from '../services/media/mediaLibrary';
import { usageQueue } from '../services/usageQueue';
import { saveChanges } from './listeners/saveChanges';
import { keepTimers } from './listeners/keepTimers';
import { followUsage } from './listeners/followUsage';
import { libraryChanged } from './slices/mediaSlice';
import {
  reducer,
  type StoreDispatch,
  type StoreState,
  type Toolkit,
} from './state';

export function makeStore(services: AppServices) {
  const records = openRecords();
  const toolkit: Toolkit = {
    ...services,
    records,
    library: mediaLibrary(services, contents => {
      store.dispatch(libraryChanged(contents));
    }),
    usage: usageQueue(records.usage, services.usageSink),
  };

  const listeners = createListenerMiddleware<
    StoreState,
    StoreDispatch,
    Toolkit
  >({
    extra: toolkit,
  });
  [keepTimers, saveChanges, followUsage].forEach(add =>
    add(listeners.startListening),
  );

  const store = configureStore({
    reducer,
    middleware: standard =>
      standard({ thunk: { extraArgument: toolkit } }).prepend(
        listeners.middleware,
      ),
  });
  return store;
}
