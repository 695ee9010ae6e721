import type { MediaType, NoRoom, Refusal } from '../types/media';

export const MOST_ITEMS = 500;
export const LONGEST_VIDEO_SEC = 180;

/** A photo is decoded in memory, so it has a limit too. */
export const MOST_BYTES: Record<MediaType, number> = {
  video: 200_000_000,
  photo: 50_000_000,
};

/** A phone reports more free space than it lets an app use. */
const SPARE_BYTES = 100_000_000;

export function noRoomFor(
  bytes: number,
  items: number,
  freeBytes: number,
): NoRoom | null {
  if (items >= MOST_ITEMS) {
    return 'libraryFull';
  }
  return freeBytes - bytes < SPARE_BYTES ? 'phoneFull' : null;
}

export function refusalForSize(type: MediaType, bytes: number): Refusal | null {
  const limitBytes = MOST_BYTES[type];
  if (bytes === 0) {
    return { cause: 'notDownloaded' };
  }
  return bytes > limitBytes ? { cause: 'tooBig', bytes, limitBytes } : null;
}

/** Whole seconds count, because a phone shows 180.9 s as 3:00. */
export function refusalForLength(durationSec: number): Refusal | null {
  if (!Number.isFinite(durationSec) || durationSec < 0) {
    return { cause: 'unplayable' };
  }
  return Math.floor(durationSec) > LONGEST_VIDEO_SEC
    ? { cause: 'tooLong', durationSec }
    : null;
}
