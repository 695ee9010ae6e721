export type MediaSource = 'child_camera' | 'doodle' | 'family_import';
export type MediaType = 'photo' | 'video';

export interface MediaItem {
  id: string;
  source: MediaSource;
  type: MediaType;
  /** Relative to the media folder, as is `thumbPath`. */
  filePath: string;
  thumbPath: string;
  /** Milliseconds since 1970. */
  createdAt: number;
  durationSec: number | null;
  /** The file and its thumbnail together. */
  bytes: number;
}

export type NoRoom = 'libraryFull' | 'phoneFull';

export type Refusal =
  | { cause: 'tooLong'; durationSec: number }
  | { cause: 'tooBig'; bytes: number; limitBytes: number }
  | { cause: NoRoom | 'unplayable' | 'notDownloaded' | 'notSaved' };
