import { refusalForLength } from '../../rules/mediaLimits';
import { containerOf, stagedName } from '../../rules/mediaNames';
import type { MediaItem, Refusal } from '../../types/media';
import { ignore, within } from '../../utils/promises';
import type { AppServices } from '../AppServices';
import type { TempFile } from '../MediaFolder';
import type { PickedFile } from '../MediaPicker';
import { shrink } from './shrink';

export const PHOTO_EDGE = 2048;
const THUMB_EDGE = 720;
const DECODER_PATIENCE_MS = 20_000;

export type MediaTools = Pick<AppServices, 'folder' | 'stills'>;
export type Incoming =
  Omit<PickedFile, 'name'> | { type: 'photo'; base64: string };

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.cause);
  }
}

export function refuseIf(refusal: Refusal | null) {
  if (refusal) {
    throw new Refused(refusal);
  }
}

function unplayable(): never {
  throw new Refused({ cause: 'unplayable' });
}

const decoded = <T>(work: Promise<T>) =>
  within(DECODER_PATIENCE_MS, work).catch(unplayable);

export const bytesInBase64 = (base64: string) => {
  const padding = base64.indexOf('=', base64.length - 2);
  return Math.floor((padding < 0 ? base64.length : padding) * 0.75);
};

/** Verifies one item and makes its files, under names that the library does not show. */
export function staging({ folder, stills }: MediaTools, id: string) {
  const made = new Set<string>();

  function nameFor(part: string) {
    const name = stagedName(`${id}.${part}`);
    made.add(name);
    return name;
  }

  async function moveIn(file: TempFile, part: string) {
    const name = nameFor(part);
    await folder.moveIn(file, name);
    return name;
  }

  async function write(part: string, base64: string) {
    const name = nameFor(part);
    await folder.writeBase64(name, base64);
    return { name, bytes: bytesInBase64(base64) };
  }

  async function thumbOfPicture(name: string) {
    const thumb = shrink(await folder.readBase64(name), jpeg =>
      jpeg(THUMB_EDGE),
    );
    return write('thumb.jpg', thumb ?? unplayable());
  }

  /** Not the first frame, which is often black. */
  async function thumbOfVideo(name: string, durationSec: number) {
    const frame = await decoded(
      stills.frameAt(folder.uriOf(name), Math.min(2, durationSec / 2)),
    );
    return thumbOfPicture(await moveIn(frame, 'frame'));
  }

  async function photo(base64: string) {
    const { whole, small } =
      shrink(base64, jpeg => ({
        whole: jpeg(PHOTO_EDGE),
        small: jpeg(THUMB_EDGE),
      })) ?? unplayable();
    return {
      file: await write('photo.jpg', whole),
      thumb: await write('thumb.jpg', small),
      video: undefined,
    };
  }

  async function video(picked: Omit<PickedFile, 'name'>, bytes: number) {
    const container = containerOf(picked.extension);
    const name = await moveIn(picked.file, `video.${container}`);
    const uri = folder.uriOf(name);
    const told = picked.durationSec ?? NaN;
    const durationSec = Number.isFinite(told)
      ? told
      : await decoded(stills.probeDuration(uri));
    refuseIf(refusalForLength(durationSec));
    // A file that was cut short has a good beginning and no end.
    const nearEnd = Math.max(durationSec * 0.9, durationSec - 1);
    await folder.discardTemp(await decoded(stills.frameAt(uri, nearEnd)));
    return {
      file: { name, bytes },
      thumb: await thumbOfVideo(name, durationSec),
      video: { durationSec, container },
    };
  }

  return {
    async prepare(incoming: Incoming, bytes: number) {
      if ('base64' in incoming) {
        return photo(incoming.base64);
      }
      return incoming.type === 'video'
        ? video(incoming, bytes)
        : photo(
            await folder.readBase64(await moveIn(incoming.file, 'original')),
          );
    },
    thumbOf: ({ filePath, durationSec }: MediaItem) =>
      durationSec === null
        ? thumbOfPicture(filePath)
        : thumbOfVideo(filePath, durationSec),
    async place(staged: { name: string }, name: string) {
      await folder.rename(staged.name, name);
      made.delete(staged.name);
    },
    /** Whatever cannot be removed now goes at the next launch. */
    clear: () =>
      Promise.all([...made].map(name => folder.remove(name).catch(ignore))),
  };
}
