import type { MediaFolder } from '../../../src/services/MediaFolder';
import { knob } from '../knobs';
import { tempFiles } from './tempFiles';

/** Chromium has it, and TypeScript's DOM types do not. */
type Movable = FileSystemFileHandle & { move(name: string): Promise<void> };

const LOW_BYTES = 20_000_000;

const directory = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('media', {
    create: true,
  });

const files = new Map<string, File>();
const urls = new Map<string, string>();

async function remember(handle: FileSystemFileHandle) {
  const file = await handle.getFile();
  files.set(handle.name, file);
  return { name: handle.name, bytes: file.size };
}

function forget(name: string) {
  URL.revokeObjectURL(urls.get(name) ?? '');
  urls.delete(name);
  files.delete(name);
}

async function write(name: string, blob: Blob) {
  const handle = await (
    await directory()
  ).getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  await stream.write(blob);
  await stream.close();
  await remember(handle);
}

/** The origin's private file system, which survives a reload. */
export const webFolder: MediaFolder = {
  async list() {
    const entries = [];
    for await (const handle of (await directory()).values()) {
      entries.push(remember(handle as FileSystemFileHandle));
    }
    return Promise.all(entries);
  },
  uriOf(name) {
    const url =
      urls.get(name) ?? URL.createObjectURL(files.get(name) ?? new Blob());
    urls.set(name, url);
    return url;
  },
  readBase64: name =>
    new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(files.get(name)!);
    }),
  writeBase64: async (name, base64) =>
    write(name, await (await fetch(`data:;base64,${base64}`)).blob()),
  async rename(from, to) {
    const handle = (await (await directory()).getFileHandle(from)) as Movable;
    await handle.move(to);
    forget(from);
    await remember(handle);
  },
  async remove(name) {
    await (await directory()).removeEntry(name).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') {
        throw error;
      }
    });
    forget(name);
  },
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return knob('storage') === 'low' ? LOW_BYTES : quota - usage;
  },
  sizeOfTemp: async file => tempFiles.get(file)?.size ?? 0,
  async moveIn(file, name) {
    await write(name, tempFiles.get(file)!);
    tempFiles.delete(file);
  },
  async discardTemp(file) {
    tempFiles.delete(file);
  },
  sweepTemp: async () => tempFiles.clear(),
};
