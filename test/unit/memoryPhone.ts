import { readFileSync } from 'node:fs';
import type { MediaTools } from '../../src/services/media/staging';

export const JPEG = readFileSync('test/fixtures/photo.jpg', 'base64');

const bytesOf = (base64 = '') => Buffer.byteLength(base64, 'base64');

/** A phone's files in memory. They outlive any one launch of the app. */
export function memoryPhone() {
  const phone = {
    files: new Map<string, string>(),
    temp: new Map<string, string>(),
    container: '/first-install',
    free: 1e10,
    tempsMade: 0,
  };

  function tempFile(base64: string) {
    const file = `temp-${phone.tempsMade++}`;
    phone.temp.set(file, base64);
    return file;
  }

  function read(name: string) {
    if (!phone.files.has(name)) {
      throw new Error(`No file ${name}`);
    }
    return phone.files.get(name)!;
  }

  /** `step` is awaited before every change and in the middle of every write. It may fail, or never return. */
  function launch(step: () => Promise<void> = async () => {}): MediaTools {
    async function write(name: string, base64: string) {
      await step();
      phone.files.set(name, base64.slice(0, 8));
      await step();
      phone.files.set(name, base64);
    }
    return {
      folder: {
        list: async () =>
          [...phone.files].map(([name, data]) => ({
            name,
            bytes: bytesOf(data),
          })),
        uriOf: name => `${phone.container}/${name}`,
        readBase64: async name => read(name),
        writeBase64: write,
        async rename(from, to) {
          await step();
          phone.files.set(to, read(from));
          phone.files.delete(from);
        },
        async remove(name) {
          await step();
          phone.files.delete(name);
        },
        freeBytes: async () => phone.free,
        sizeOfTemp: async file => bytesOf(phone.temp.get(file)),
        async moveIn(file, name) {
          await write(name, phone.temp.get(file)!);
          phone.temp.delete(file);
        },
        async discardTemp(file) {
          phone.temp.delete(file);
        },
        sweepTemp: async () => phone.temp.clear(),
      },
      stills: {
        async frameAt(uri) {
          read(uri.slice(phone.container.length + 1));
          return tempFile(JPEG);
        },
        probeDuration: async () => Infinity,
      },
    };
  }

  return Object.assign(phone, { tempFile, launch });
}
