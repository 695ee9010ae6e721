import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraDevices,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../CameraService';

/** The defaults are 12 megapixels and, on iOS, HEIC. */
const SMALL_JPEG = {
  targetResolution: { width: 1200, height: 1600 },
  containerFormat: 'jpeg',
} as const;

export function CameraPreview({ ref, onReady, onFailed }: CameraPreviewProps) {
  const [anyCamera] = useCameraDevices();
  const device = useCameraDevice('back') ?? anyCamera;
  const photos = usePhotoOutput(SMALL_JPEG);

  useImperativeHandle(
    ref,
    () => ({
      async capture() {
        const { filePath } = await photos.capturePhotoToFile(
          { flashMode: 'off', enableShutterSound: false },
          {},
        );
        return filePath;
      },
    }),
    [photos],
  );

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none">
      {device && (
        <Camera
          style={StyleSheet.absoluteFill}
          isActive
          device={device}
          outputs={[photos]}
          // The screen is locked to portrait, however the phone is held.
          orientationSource="device"
          // Android's faster surface ignores rounded corners and fades.
          implementationMode="compatible"
          resizeMode="cover"
          onPreviewStarted={onReady}
          onError={() => onFailed()}
        />
      )}
    </View>
  );
}
