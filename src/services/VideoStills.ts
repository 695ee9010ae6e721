import type { TempFile } from './MediaFolder';

/** Looks inside a video at a `MediaFolder.uriOf` address. */
export interface VideoStills {
  /** An upright frame of any size. Rejects if the video does not decode there. */
  frameAt(uri: string, seconds: number): Promise<TempFile>;
  /** For a video whose length the picker did not know. May reject. */
  probeDuration(uri: string): Promise<number>;
}
