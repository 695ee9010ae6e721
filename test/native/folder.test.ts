import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { startPhone } from './fakes/phone';
import { PLATFORMS } from './fakes/platform';

const UUID = '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d';

const LEFT_IN_TEMP = {
  ios: [`${UUID}.jpg`, `${UUID}.MOV`, `${UUID}.jpeg`].map(name =>
    name.replace(UUID, UUID.toUpperCase()),
  ),
  android: [
    `rn_image_picker_lib_temp_${UUID}.mp4`,
    `rn_image_picker_lib_temp_${UUID}.null`,
    'VisionCamera_8114720391.jpg',
  ],
};

describe.each(PLATFORMS)('the media folder on %s', os => {
  async function open() {
    const { services, disk } = startPhone(os);
    await services.folder.list();
    return { folder: services.folder, disk };
  }

  it('is made on first use, outside backups', async () => {
    const { folder, disk } = await open();
    expect(await folder.list()).toEqual([]);
    expect(disk.module.mkdir).toHaveBeenCalledWith(`${disk.documents}/media`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('writes, renames, lists and reads a file', async () => {
    const { folder, disk } = await open();
    disk.put(disk.documents, 'media/nested/stray.jpg');
    await folder.writeBase64('a.part', '/9j/');
    await folder.rename('a.part', 'a.jpg');
    expect(await folder.list()).toEqual([{ name: 'a.jpg', bytes: 3 }]);
    expect(await folder.readBase64('a.jpg')).toBe('/9j/');
  });

  it('gives an escaped URI that leads to the file', async () => {
    const { folder } = await open();
    await folder.writeBase64('a.jpg', 'AAAA');
    const uri = folder.uriOf('a.jpg');
    expect(uri).not.toContain(' ');
    expect(readFileSync(fileURLToPath(uri), 'base64')).toBe('AAAA');
  });

  it('removes twice without complaint, but reports a real failure', async () => {
    const { folder, disk } = await open();
    await folder.writeBase64('a.jpg', 'AAAA');
    disk.module.unlink.mockRejectedValueOnce(new Error('EPERM'));
    await expect(folder.remove('a.jpg')).rejects.toThrow('EPERM');
    await folder.remove('a.jpg');
    await folder.remove('a.jpg');
    expect(await folder.list()).toEqual([]);
  });

  it('reports the free space', async () => {
    const { folder } = await open();
    expect(await folder.freeBytes()).toBe(9e9);
  });

  it('moves an awkwardly named file in without reading it', async () => {
    const { folder, disk } = await open();
    const file = disk.put(disk.temp, 'été #1 100%25.MOV', '12345');
    expect(await folder.sizeOfTemp(file)).toBe(5);
    await folder.moveIn(file, 'clip.mov');
    expect(await folder.list()).toEqual([{ name: 'clip.mov', bytes: 5 }]);
    expect(existsSync(file)).toBe(false);
    expect(disk.module.readFile).not.toHaveBeenCalled();
  });

  it('sizes and discards only a regular file', async () => {
    const { folder, disk } = await open();
    const file = disk.put(disk.temp, 'picked.mp4');
    for (const other of [disk.temp, `${file}.missing`, '']) {
      expect(await folder.sizeOfTemp(other)).toBe(0);
      await folder.discardTemp(other);
    }
    expect(existsSync(file)).toBe(true);
    await folder.discardTemp(file);
    expect(existsSync(file)).toBe(false);
  });

  it("sweeps the libraries' leftovers and nothing else", async () => {
    const { folder, disk } = await open();
    const leftovers = [
      ...LEFT_IN_TEMP[os].map(name => disk.put(disk.temp, name)),
      disk.put(disk.caches, `thumbnails/thumb-${UUID}`),
    ];
    const others = [
      ...LEFT_IN_TEMP[os].map(name =>
        disk.put(disk.documents, `media/${name}`),
      ),
      disk.put(disk.temp, 'CFNetworkDownload_x1.tmp'),
      disk.put(disk.temp, `${UUID.toUpperCase()}.bundle/inner.mov`),
      disk.put(disk.caches, 'image_cache/thumb-1'),
      disk.put(disk.caches, 'thumbnails/.nomedia'),
    ];
    await folder.sweepTemp();
    expect([...leftovers, ...others].filter(existsSync)).toEqual(others);
  });

  it('sweeps a fresh install, which has no stills folder', async () => {
    const { folder } = await open();
    await expect(folder.sweepTemp()).resolves.toBeUndefined();
  });
});
