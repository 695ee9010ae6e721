import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { OS } from './platform';

const LAYOUT = {
  ios: {
    documents: 'Documents',
    caches: 'Library/Caches',
    temp: 'tmp/',
    regular: 'NSFileTypeRegular',
    directory: 'NSFileTypeDirectory',
  },
  android: {
    documents: 'files',
    caches: 'cache',
    temp: 'cache',
    regular: 0,
    directory: 1,
  },
};

/** react-native-fs's native module, over a real temporary folder. */
export function fakeFileSystem(os: OS) {
  const layout = LAYOUT[os];
  // The space shows up any mix of paths and URIs.
  const root = fs.mkdtempSync(path.join(tmpdir(), 'app container '));
  const made = (name: string) => {
    fs.mkdirSync(path.join(root, name), { recursive: true });
    return path.join(root, name);
  };
  const documents = made(layout.documents);
  const caches = made(layout.caches);
  const temp = made(layout.temp);

  const statOf = (file: string) => {
    const stat = fs.statSync(file);
    const type = stat.isDirectory() ? layout.directory : layout.regular;
    return { size: stat.size, type, mtime: stat.mtimeMs / 1000 };
  };

  const module = {
    RNFSDocumentDirectoryPath: documents,
    RNFSCachesDirectoryPath: caches,
    RNFSTemporaryDirectoryPath: temp,
    RNFSFileTypeRegular: layout.regular,
    RNFSFileTypeDirectory: layout.directory,
    addListener() {},
    removeListeners() {},
    mkdir: jest.fn(async (folder: string, _options: object) =>
      fs.mkdirSync(folder, { recursive: true }),
    ),
    exists: async (file: string) => fs.existsSync(file),
    stat: async (file: string) => statOf(file),
    readDir: async (folder: string) =>
      fs.readdirSync(folder).map(name => {
        const file = path.join(folder, name);
        return { name, path: file, ...statOf(file) };
      }),
    readFile: jest.fn(async (file: string) => fs.readFileSync(file, 'base64')),
    writeFile: async (file: string, base64: string) =>
      fs.writeFileSync(file, base64, 'base64'),
    async moveFile(from: string, to: string) {
      if (os === 'ios' && fs.existsSync(to)) {
        throw new Error('An item with the same name already exists');
      }
      fs.renameSync(from, to);
    },
    unlink: jest.fn(async (file: string) =>
      fs.rmSync(file, { recursive: true }),
    ),
    getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: 9e9 }),
  };

  return {
    module,
    documents,
    caches,
    temp,
    put(folder: string, name: string, contents = 'contents') {
      const file = path.join(folder, name);
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(file, contents);
      return file;
    },
    erase: () => fs.rmSync(root, { recursive: true }),
  };
}
