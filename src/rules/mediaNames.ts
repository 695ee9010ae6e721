import type { MediaItem, MediaSource } from '../types/media';

/*
 * The folder is the library's only record: a file's name says all there is to
 * know of its item, so there is no index to lose or to disagree with.
 *
 *   v1.<source>.<createdAt>.<id>.photo.jpg
 *   v1.<source>.<createdAt>.<id>.video-<milliseconds>.<container>
 *   v1.<source>.<createdAt>.<id>.thumb.jpg
 *
 * Any other name may belong to a newer release, and is left alone.
 */
const ITEM =
  /^(v1\.(child_camera|doodle|family_import)\.(\d+)\.([\da-f-]+))\.(?:photo|video-(\d+))\.\w+$/;
const THUMB = /^v1\..+\.thumb\.jpg$/;
const STAGED = 'staged.';

/** iOS picks its video reader by the extension. */
const CONTAINERS = ['mp4', 'mov', 'm4v', '3gp', 'webm', 'mkv'];

export const containerOf = (extension = '') =>
  CONTAINERS.find(known => known === extension.toLowerCase()) ?? 'mp4';

export const stagedName = (name: string) => STAGED + name;

const thumbName = (stem: string) => `${stem}.thumb.jpg`;

export function namesFor(
  { source, createdAt, id }: Pick<MediaItem, 'source' | 'createdAt' | 'id'>,
  video?: { durationSec: number; container: string },
) {
  const stem = `v1.${source}.${createdAt}.${id}`;
  return {
    filePath: video
      ? `${stem}.video-${Math.floor(video.durationSec * 1000)}.${video.container}`
      : `${stem}.photo.jpg`,
    thumbPath: thumbName(stem),
  };
}

export function itemNamed(
  name: string,
  bytesOf: (name: string) => number,
): MediaItem | null {
  const [, stem, source, createdAt, id, ms] = ITEM.exec(name) ?? [];
  if (!stem || !id) {
    return null;
  }
  return {
    id,
    source: source as MediaSource,
    type: ms ? 'video' : 'photo',
    filePath: name,
    thumbPath: thumbName(stem),
    createdAt: Number(createdAt),
    durationSec: ms ? Number(ms) / 1000 : null,
    bytes: bytesOf(name) + bytesOf(thumbName(stem)),
  };
}

/** The items, newest first, and what an interrupted import or delete left behind. */
export function readListing(sizes: ReadonlyMap<string, number>) {
  const names = [...sizes.keys()];
  const items = names
    .flatMap(name => itemNamed(name, part => sizes.get(part) ?? 0) ?? [])
    .sort((a, b) => b.createdAt - a.createdAt);
  const thumbs = new Set(items.map(item => item.thumbPath));
  const leftovers = names.filter(
    name => name.startsWith(STAGED) || (THUMB.test(name) && !thumbs.has(name)),
  );
  return { items, leftovers };
}
