import type { ImagePickerResponse } from 'react-native-image-picker';
import type { AppServices } from '../../../src/services/AppServices';
import { fakeCameraHardware } from './cameraHardware';
import { fakeFileSystem } from './fileSystem';
import { loadReactNative, type OS } from './platform';
import { fakeSpeaker } from './speaker';

const smallModules = () => ({
  AppState: {
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
    addListener() {},
    removeListeners() {},
  },
  CreateThumbnail: { create: jest.fn() },
  DeviceEventManager: { invokeDefaultBackPressHandler: jest.fn() },
  ImagePicker: {
    launchImageLibrary: jest.fn<
      void,
      [object, (response: ImagePickerResponse) => void]
    >(),
  },
  LockState: { isLocked: jest.fn(async () => false) },
  ReactNativeKCKeepAwake: {
    held: false,
    activate() {
      this.held = true;
    },
    deactivate() {
      this.held = false;
    },
  },
  RNHapticFeedback: { trigger: jest.fn() },
  VideoManager: { seekCmd: jest.fn() },
});

// With a cold cache, the first test of a file transforms every library.
jest.setTimeout(120_000);

const cleanUps: (() => void)[] = [];

afterEach(() => cleanUps.splice(0).forEach(cleanUp => cleanUp()));

/**
 * Loads the adapters afresh for one platform. Only native modules are faked,
 * so each library's own JavaScript runs.
 */
export function startPhone(os: OS) {
  const reactNative = loadReactNative(os);
  const native = smallModules();
  const disk = fakeFileSystem(os);
  const speaker = fakeSpeaker(os);
  const cameraHardware = fakeCameraHardware();
  Object.assign(reactNative.NativeModules, native, {
    NitroModules: cameraHardware.module,
    RNFSManager: disk.module,
    RNSound: speaker.module,
  });

  // Required here, to share the fresh registry's copy of React.
  const testing: typeof import('@testing-library/react-native/pure') = require('@testing-library/react-native/pure');
  cleanUps.push(testing.cleanup, disk.erase);
  const services: AppServices =
    require('../../../src/services/native/nativeServices').nativeServices;

  return {
    services,
    reactNative,
    testing,
    native,
    disk,
    speaker,
    cameraHardware,
  };
}

export type Phone = ReturnType<typeof startPhone>;
