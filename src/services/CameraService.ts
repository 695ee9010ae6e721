import type { ComponentType, Ref } from 'react';
import type { TempFile } from './MediaFolder';

export type CameraAccess = 'granted' | 'unasked' | 'denied' | 'noCamera';

export interface Shutter {
  /** Silently takes a JPEG, which never reaches the phone's gallery. */
  capture(): Promise<TempFile>;
}

export interface CameraPreviewProps {
  ref: Ref<Shutter>;
  /** The picture is live, and `capture` will work. */
  onReady(): void;
  onFailed(): void;
}

export interface CameraService {
  /** Never shows a prompt. */
  access(): Promise<CameraAccess>;
  /** Shows the system's prompt, and resolves once it is answered either way. */
  ask(): Promise<void>;
  /** Fills its parent. The camera runs for as long as this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
