import type { MediaType } from '../types/media';
import type { TempFile } from './MediaFolder';

export interface PickedFile {
  /** May be empty or missing, as when the original is still in the cloud. */
  file: TempFile;
  /** What the parent knows it as. Shown as text, and never used as a path. */
  name: string;
  type: MediaType;
  /** For a video, the container's file extension, in any case. */
  extension?: string;
  /** For a video. May be cut to whole seconds, or not finite. */
  durationSec?: number;
}

export interface MediaPicker {
  /**
   * Opens the system picker for any number of photos and videos. Photos come
   * back at most `photoEdge` pixels long, in a format that Skia decodes.
   * Resolves empty on cancel, and rejects if the picker fails.
   */
  pick(photoEdge: number): Promise<PickedFile[]>;
}
