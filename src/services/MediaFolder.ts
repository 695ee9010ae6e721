/**
 * A temporary file made by the picker, the camera or the stills service. Only
 * `MediaFolder` may read meaning into the string.
 */
export type TempFile = string;

export interface FolderEntry {
  name: string;
  bytes: number;
}

/**
 * One flat private folder, left out of system backups. Names are relative to
 * it, and hold only letters, digits, `_`, `-` and `.`.
 */
export interface MediaFolder {
  /** Makes the folder if need be. Called before anything else. */
  list(): Promise<FolderEntry[]>;
  /** Where an image or a video surface finds a file today. Never stored. */
  uriOf(name: string): string;
  readBase64(name: string): Promise<string>;
  writeBase64(name: string, base64: string): Promise<void>;
  /** Atomic. Nothing is called `to` yet. */
  rename(from: string, to: string): Promise<void>;
  /** Succeeds if the file is already gone. */
  remove(name: string): Promise<void>;
  freeBytes(): Promise<number>;

  /** 0 for anything but a regular file. */
  sizeOfTemp(file: TempFile): Promise<number>;
  /** Moves without passing through JS memory. Need not be atomic. */
  moveIn(file: TempFile, name: string): Promise<void>;
  /** Removes a regular file, and leaves anything else alone. */
  discardTemp(file: TempFile): Promise<void>;
  /** Removes every file that the picker, camera or stills service left. */
  sweepTemp(): Promise<void>;
}
