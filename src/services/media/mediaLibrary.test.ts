/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { JPEG, memoryPhone } from '../../../test/unit/memoryPhone';
import { deferred } from '../../../test/unit/promises';
import { range } from '../../utils/lists';
import {
  mediaLibrary,
  type LibraryContents,
  type MediaLibrary,
} from './mediaLibrary';

const FOOTAGE = Buffer.from(
  'A whole video, from its first byte to its last',
).toString('base64');

let phone: ReturnType<typeof memoryPhone>;
beforeEach(() => {
  phone = memoryPhone();
});

const photo = (data = JPEG) =>
  ({ type: 'photo', file: phone.tempFile(data) }) as const;
const video = (durationSec = 12) =>
  ({ type: 'video', file: phone.tempFile(FOOTAGE), durationSec }) as const;

async function launch(tools = phone.launch()) {
  const shown: LibraryContents = { items: [], noRoom: null };
  const library = mediaLibrary(tools, contents =>
    Object.assign(shown, contents),
  );
  await library.refresh();
  await library.sweepTemp();
  return { library, shown };
}

function expectOnlyWholeItems({ items }: LibraryContents) {
  expect([...phone.files.keys()].sort()).toEqual(
    items.flatMap(item => [item.filePath, item.thumbPath]).sort(),
  );
  for (const [name, data] of phone.files) {
    const ending = Buffer.from(data, 'base64').subarray(-2).toString('latin1');
    expect(ending).toBe(name.endsWith('.jpg') ? '\xff\xd9' : 'st');
  }
  expect(phone.temp.size).toBe(0);
}

type Job = (library: MediaLibrary, ids: string[]) => Promise<unknown>;

describe.each<[string, Job]>([
  ['a video import', library => library.add('family_import', video())],
  ['a photo', library => library.add('child_camera', photo())],
  [
    'a kept drawing',
    library => library.add('doodle', { type: 'photo', base64: JPEG }),
  ],
  ['a delete', (library, ids) => library.remove(ids)],
])('at every step of %s', (_, job) => {
  test.each(['a kill', 'a disk error'])(
    '%s leaves each item whole or absent, over two launches',
    async mishap => {
      let stepsTried = 0;
      for (let struck = true; struck; stepsTried++) {
        phone = memoryPhone();
        const before = await launch();
        await Promise.all(
          [video(), photo(), photo()].map(file =>
            before.library.add('family_import', file),
          ),
        );
        const [bystander, ...others] = before.shown.items;

        const killed = deferred();
        let stepsLeft = stepsTried;
        const doomed = await launch(
          phone.launch(async () => {
            if (stepsLeft-- !== 0) {
              return;
            }
            if (mishap === 'a disk error') {
              throw new Error('No space left on device');
            }
            killed.resolve();
            await deferred().promise;
          }),
        );
        await Promise.race([
          killed.promise,
          job(
            doomed.library,
            others.map(item => item.id),
          ).catch(() => {}),
        ]);
        struck = stepsLeft < 0;

        const { shown } = await launch();
        expectOnlyWholeItems(shown);
        expect(shown.items).toContainEqual(bystander);
        expect((await launch()).shown).toEqual(shown);
      }
      expect(stepsTried).toBeGreaterThan(4);
    },
  );
});

test('what the app shows after a change is what the next launch finds, in a moved folder too', async () => {
  const { library, shown } = await launch();
  await library.add('family_import', { ...video(180.4), extension: 'MOV' });
  await library.add('doodle', { type: 'photo', base64: JPEG });
  expectOnlyWholeItems(shown);
  phone.container = '/after-an-update';
  expect((await launch()).shown).toEqual(shown);
  expect(shown.items).toMatchObject([
    { source: 'doodle' },
    { durationSec: 180.4, filePath: expect.stringMatching(/\.mov$/) },
  ]);
});

test('an unreadable folder loses no file, takes none in, and opens once it can be read', async () => {
  await (await launch()).library.add('family_import', video());
  const files = new Map(phone.files);
  const tools = phone.launch();
  const list = jest
    .spyOn(tools.folder, 'list')
    .mockRejectedValue(new Error('Unreadable'));
  const onChange = jest.fn();
  const library = mediaLibrary(tools, onChange);

  await expect(library.refresh()).rejects.toThrow('Unreadable');
  expect(await library.add('child_camera', photo())).toEqual({
    refusal: { cause: 'notSaved' },
  });
  expect(phone.files).toEqual(files);
  list.mockRestore();
  await library.refresh();
  expect(onChange.mock.lastCall[0].items).toHaveLength(1);
});

test('a lost thumbnail is made again', async () => {
  const { library, shown } = await launch();
  await Promise.all(
    [video(), photo()].map(file => library.add('family_import', file)),
  );
  shown.items.forEach(item => phone.files.delete(item.thumbPath));
  expect((await launch()).shown.items).toHaveLength(2);
  expectOnlyWholeItems(shown);
});

test('at 498 items, ten at once make 500', async () => {
  for (const index of range(498)) {
    ['photo', 'thumb'].forEach(part =>
      phone.files.set(`v1.doodle.${index}.${index}.${part}.jpg`, JPEG),
    );
  }
  const { library, shown } = await launch();
  const additions = await Promise.all(
    range(10).map(() => library.add('family_import', photo())),
  );
  expect(additions.slice(2)).toEqual(
    Array(8).fill({ refusal: { cause: 'libraryFull' } }),
  );
  expect([shown.items.length, shown.noRoom, phone.temp.size]).toEqual([
    500,
    'libraryFull',
    0,
  ]);
});

test.each([
  ['tooLong', () => video(181), 1e10],
  ['unplayable', () => video(Infinity), 1e10],
  ['unplayable', () => photo(FOOTAGE), 1e10],
  ['notDownloaded', () => photo(''), 1e10],
  ['phoneFull', () => photo(), 1e6],
])('a refusal as %s leaves nothing behind', async (cause, pick, free) => {
  phone.free = free;
  expect(
    await (await launch()).library.add('family_import', pick()),
  ).toMatchObject({ refusal: { cause } });
  expect([phone.files.size, phone.temp.size]).toEqual([0, 0]);
});

test('the newest item comes first even after the clock is set back', async () => {
  const { library } = await launch();
  await library.add('family_import', photo());
  jest.spyOn(Date, 'now').mockReturnValueOnce(1);
  await library.add('child_camera', photo());
  expect((await launch()).shown.items[0].source).toBe('child_camera');
});
