import {
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type { CameraAccess, CameraService } from '../CameraService';
import { CameraPreview } from './CameraPreview';

const ACCESS: Record<PermissionStatus, CameraAccess> = {
  authorized: 'granted',
  // On Android this also follows one refusal, as the system would ask again.
  'not-determined': 'unasked',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: CameraService = {
  async access() {
    const { cameraDevices } = await VisionCamera.createDeviceFactory();
    return cameraDevices.length === 0
      ? 'noCamera'
      : ACCESS[VisionCamera.cameraPermissionStatus];
  },
  async ask() {
    await VisionCamera.requestCameraPermission();
  },
  Preview: CameraPreview,
};
