import * as fs from 'react-native-fs';
import type { MediaFolder } from '../MediaFolder';
import { uriFromPath } from './fileUri';

const MEDIA = `${fs.DocumentDirectoryPath}/media`;

const LEFTOVERS = [
  {
    // The picker and the camera use a prefix on Android, and a UUID on iOS.
    directory: fs.TemporaryDirectoryPath,
    names:
      /^(rn_image_picker_lib_temp_|VisionCamera_|[0-9A-F]{8}(-[0-9A-F]{4}){3}-[0-9A-F]{12}\.\w+$)/,
  },
  { directory: `${fs.CachesDirectoryPath}/thumbnails`, names: /^thumb-/ },
];

const pathOf = (name: string) => `${MEDIA}/${name}`;

async function filesIn(directory: string) {
  const entries = await fs.readDir(directory);
  return entries.filter(entry => entry.isFile());
}

async function regularFileAt(path: string) {
  if (!(await fs.exists(path))) {
    return undefined;
  }
  const entry = await fs.stat(path);
  return entry.isFile() ? entry : undefined;
}

/** `unlink` alone rejects a missing file, and deletes a whole directory. */
async function removeFile(path: string) {
  if (await regularFileAt(path)) {
    await fs.unlink(path);
  }
}

export const folder: MediaFolder = {
  async list() {
    await fs.mkdir(MEDIA, { NSURLIsExcludedFromBackupKey: true });
    const files = await filesIn(MEDIA);
    return files.map(({ name, size }) => ({ name, bytes: size }));
  },
  uriOf: name => uriFromPath(pathOf(name)),
  readBase64: name => fs.readFile(pathOf(name), 'base64'),
  writeBase64: (name, base64) => fs.writeFile(pathOf(name), base64, 'base64'),
  rename: (from, to) => fs.moveFile(pathOf(from), pathOf(to)),
  remove: name => removeFile(pathOf(name)),
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,

  sizeOfTemp: async file => (await regularFileAt(file))?.size ?? 0,
  moveIn: (file, name) => fs.moveFile(file, pathOf(name)),
  discardTemp: removeFile,
  async sweepTemp() {
    for (const { directory, names } of LEFTOVERS) {
      const files = (await fs.exists(directory))
        ? await filesIn(directory)
        : [];
      await Promise.all(
        files
          .filter(file => names.test(file.name))
          .map(file => removeFile(file.path)),
      );
    }
  },
};
