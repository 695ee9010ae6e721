import { version } from 'react-native-nitro-modules/package.json';
import type { PermissionStatus } from 'react-native-vision-camera';

const subscription = () => ({ remove() {} });

/** The Nitro objects beneath react-native-vision-camera. */
export function fakeCameraHardware() {
  const devices = {
    cameraDevices: [
      { id: '1', position: 'front' },
      { id: '0', position: 'back' },
    ],
    getDefaultCamera: (position: string): object | undefined =>
      devices.cameraDevices.find(device => device.position === position),
    addOnCameraDevicesChangedListener: subscription,
  };

  const session = {
    running: false,
    configure: jest.fn(async (connections: { input: object }[]) =>
      connections.map(() => ({ dispose() {} })),
    ),
    async start() {
      session.running = true;
    },
    async stop() {
      session.running = false;
    },
    dispose() {},
    addOnErrorListener: jest.fn((_listener: (error: Error) => void) =>
      subscription(),
    ),
  };

  const photoOutput = {
    outputOrientation: 'up',
    capturePhotoToFile: jest.fn<Promise<{ filePath: string }>, object[]>(),
  };

  const accelerometer = {
    currentOrientation: 'up',
    startOrientationUpdates: jest.fn<void, [(orientation: string) => void]>(),
    stopOrientationUpdates() {},
  };

  const factory = {
    cameraPermissionStatus: 'authorized' as PermissionStatus,
    requestCameraPermission: jest.fn(async () => true),
    createDeviceFactory: async () => devices,
    createCameraSession: async () => session,
    createPhotoOutput: jest.fn((_options: object) => photoOutput),
    createPreviewOutput: () => ({}),
    createOrientationManager: jest.fn((_source: string) => accelerometer),
  };

  const module = {
    install() {
      const createHybridObject = () => factory;
      Object.assign(globalThis, {
        NitroModulesProxy: { version, createHybridObject },
      });
    },
  };
  Reflect.deleteProperty(globalThis, 'NitroModulesProxy');

  return {
    module,
    factory,
    devices,
    session,
    photoOutput,
    turn(orientation: string) {
      accelerometer.currentOrientation = orientation;
      accelerometer.startOrientationUpdates.mock.lastCall?.[0](orientation);
    },
  };
}
