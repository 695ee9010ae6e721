import uuid from 'react-native-uuid';
import { noRoomFor, refusalForSize } from '../../rules/mediaLimits';
import { itemNamed, namesFor, readListing } from '../../rules/mediaNames';
import type {
  MediaItem,
  MediaSource,
  NoRoom,
  Refusal,
} from '../../types/media';
import { ignore, serialQueue } from '../../utils/promises';
import {
  bytesInBase64,
  Refused,
  refuseIf,
  staging,
  type Incoming,
  type MediaTools,
} from './staging';

export interface LibraryContents {
  /** Newest first. */
  items: MediaItem[];
  noRoom: NoRoom | null;
}

export type Addition = { item: MediaItem } | { refusal: Refusal };

/**
 * Every change goes through one queue. An item exists exactly while its main
 * file does: that file is the last to arrive and the first to go, so an item is
 * whole or absent wherever the app is killed.
 */
export function mediaLibrary(
  tools: MediaTools,
  onChange: (contents: LibraryContents) => void,
) {
  const { folder } = tools;
  const inTurn = serialQueue();
  /** Null until the folder has been read. */
  let known: MediaItem[] | null = null;

  async function lackOfRoom(bytes: number) {
    // If the free space is unknown, the write itself will tell.
    const free = await folder.freeBytes().catch(() => Infinity);
    return noRoomFor(bytes, known?.length ?? 0, free);
  }

  async function publish(items: MediaItem[]) {
    known = items;
    onChange({ items, noRoom: await lackOfRoom(0) });
  }

  async function remakeThumb(item: MediaItem) {
    const stage = staging(tools, item.id);
    await stage
      .thumbOf(item)
      .then(thumb => stage.place(thumb, item.thumbPath))
      .catch(ignore);
    await stage.clear();
  }

  async function contents() {
    if (!known) {
      const sizes = new Map(
        (await folder.list()).map(({ name, bytes }) => [name, bytes]),
      );
      const { items, leftovers } = readListing(sizes);
      await Promise.all(
        leftovers.map(name => folder.remove(name).catch(ignore)),
      );
      for (const item of items.filter(
        ({ thumbPath }) => !sizes.has(thumbPath),
      )) {
        await remakeThumb(item);
      }
      known = items;
    }
    return known;
  }

  async function admit(
    source: MediaSource,
    incoming: Incoming,
  ): Promise<Addition> {
    const id = uuid.v4();
    const stage = staging(tools, id);
    let bytes = 0;
    try {
      const items = await contents();
      bytes =
        'base64' in incoming
          ? bytesInBase64(incoming.base64)
          : await folder.sizeOfTemp(incoming.file);
      refuseIf(refusalForSize(incoming.type, bytes));
      const cause = await lackOfRoom(bytes);
      refuseIf(cause && { cause });

      const { file, thumb, video } = await stage.prepare(incoming, bytes);
      // Later than every other item, even if the clock has been set back.
      const createdAt = Math.max(Date.now(), (items[0]?.createdAt ?? 0) + 1);
      const { filePath, thumbPath } = namesFor(
        { source, createdAt, id },
        video,
      );
      await stage.place(thumb, thumbPath);
      await stage.place(file, filePath);

      const item = itemNamed(
        filePath,
        name => (name === filePath ? file : thumb).bytes,
      )!;
      await publish([item, ...items]);
      return { item };
    } catch (error) {
      return {
        refusal:
          error instanceof Refused
            ? error.refusal
            : { cause: (await lackOfRoom(bytes)) ?? 'notSaved' },
      };
    } finally {
      await stage.clear();
      if ('file' in incoming) {
        await folder.discardTemp(incoming.file).catch(ignore);
      }
    }
  }

  async function evict(ids: string[]) {
    let items = await contents();
    try {
      for (const item of items.filter(({ id }) => ids.includes(id))) {
        await folder.remove(item.filePath);
        items = items.filter(other => other !== item);
        await folder.remove(item.thumbPath).catch(ignore);
      }
    } finally {
      await publish(items);
    }
  }

  return {
    /** Reads the folder if need be, and checks the room. Rejects if it is unreadable. */
    refresh: () => inTurn(async () => publish(await contents())),
    /** Never rejects, and always takes the temporary file away. */
    add: (source: MediaSource, incoming: Incoming) =>
      inTurn(() => admit(source, incoming)),
    remove: (ids: string[]) => inTurn(() => evict(ids)),
    sweepTemp: () => inTurn(() => folder.sweepTemp()).catch(ignore),
  };
}

export type MediaLibrary = ReturnType<typeof mediaLibrary>;
