import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type {
  CameraPreviewProps,
  CameraService,
} from '../../../src/services/CameraService';
import { ignore } from '../../../src/utils/promises';
import { jpegTempFile } from './tempFiles';

const FILLING = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
const ACCESS = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'unasked',
} as const;

const openCamera = () =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
const close = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

function Preview({ ref, onReady, onFailed }: CameraPreviewProps) {
  const element = useRef<HTMLVideoElement>(null!);
  const fail = useEffectEvent(onFailed);
  useImperativeHandle(
    ref,
    () => ({ capture: () => jpegTempFile(element.current, 1600) }),
    [],
  );
  useEffect(() => {
    const video = element.current;
    const opening = openCamera();
    opening.then(
      stream => (video.srcObject = stream),
      () => fail(),
    );
    return () => {
      opening.then(close, ignore);
    };
  }, []);
  return (
    <video
      ref={element}
      style={FILLING}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
    />
  );
}

export const webCamera: CameraService = {
  async access() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices.some(device => device.kind === 'videoinput')
      ? ACCESS[(await navigator.permissions.query({ name: 'camera' })).state]
      : 'noCamera';
  },
  ask: () => openCamera().then(close, ignore),
  Preview,
};
