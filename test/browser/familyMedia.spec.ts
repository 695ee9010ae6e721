import { copyFileSync, truncateSync } from 'node:fs';
import { range } from '../../src/utils/lists';
import { fixture } from '../support/Phone';
import { hueAt, storedFiles } from '../support/probes';
import { expect, test } from '../support/test';

const cutShort = (file: string, name: string, part: number) => {
  const { buffer, ...upload } = fixture(file, name);
  return { ...upload, buffer: buffer.subarray(0, buffer.length * part) };
};

test.beforeEach(async ({ phone }) => {
  await phone.install();
  await phone.openSettings('open-family-media');
  await phone.sees('media-count');
});

test('Acceptance 12, Family import', async ({ phone, page }) => {
  async function seenByChild(count: number) {
    await phone.backTo('settings-screen', 'home-screen');
    await phone.handOver();
    await phone.open('photos');
    await expect(phone.the('gallery-tile')).toHaveCount(count);
    expect(await storedFiles(page)).toHaveLength(2 * count);
  }

  await phone.import([fixture('green.png'), fixture('photo.jpg')]);
  await expect(phone.the('media-count')).toHaveText('2 of 500');
  await seenByChild(2);
  await phone.takeBack();
  await page.reload();
  await phone.openSettings('open-family-media', 'delete-media', 'confirm');
  await phone.lacks('dialog');
  await seenByChild(1);
  await expect
    .poll(() => hueAt(phone.the('gallery-tile'), 0.5, 0.5))
    .toBe('green');
});

test('files as phones make them all come in', async ({ phone }) => {
  await phone.import([
    fixture('180.4s.mp4'),
    fixture('tenth-of-a-second.mp4'),
    fixture('no-duration.webm'),
    fixture('IMG_0001.MOV'),
    fixture('no-audio.mp4', 'Été #1 100%.MP4'),
    fixture('clip.mp4', 'Été #1 100%.MP4'),
    fixture('clip.mp4', 'a video.jpg'),
    fixture('photo.jpg', 'a photo.mp4'),
    fixture('animated.gif'),
  ]);
  await expect(phone.the('import-result')).toHaveText('Added 9 items.');
  expect(
    await phone
      .the('media-tile')
      .evaluateAll(tiles => tiles.map(tile => tile.ariaLabel).reverse()),
  ).toEqual([
    ...['3:00', '0:01', '0:02', '0:01', '0:02', '0:06', '0:06'].map(
      length => `Video, ${length}`,
    ),
    'Photo',
    'Photo',
  ]);
});

test('a frame that comes later than its event does not get a good video refused', async ({
  phone,
  page,
}) => {
  await page.evaluate(() => {
    let looks = 0;
    window.VideoFrame = new Proxy(VideoFrame, {
      construct(frame, source) {
        if (looks++ % 3 < 2) {
          throw new DOMException('Invalid source state', 'InvalidStateError');
        }
        return Reflect.construct(frame, source);
      },
    });
  });
  await phone.import([fixture('clip.mp4')]);
  await expect(phone.the('import-result')).toHaveText('Added 1 item.');
});

test('each bad file is refused by name and cause, spoils nothing, and leaves nothing', async ({
  phone,
  page,
}) => {
  await phone.import([
    fixture('181s.mp4'),
    fixture('hevc.mp4'),
    fixture('photo.jpg'),
    cutShort('clip.mp4', '<b>empty</b>.mp4', 0),
    cutShort('clip.mp4', 'half.mp4', 0.5),
    cutShort('clip.mp4', 'most.mp4', 0.85),
    cutShort('photo.jpg', 'half.jpg', 0.6),
  ]);
  await expect(phone.the('import-refusal')).toHaveText([
    /^181s.mp4Too long: it runs 3:01.*Trim it/,
    /^hevc.mp4Cannot be played/,
    /^<b>empty<\/b>.mp4Empty, or not downloaded/,
    /^half.mp4Cannot be played/,
    /^most.mp4Cannot be played/,
    /^half.jpg.*damaged/,
  ]);
  expect(await storedFiles(page)).toHaveLength(2);
});

test('200 MB comes in, and a byte more does not', async ({ phone }) => {
  const padded = [200_000_000, 200_000_001].map(bytes => {
    const path = test.info().outputPath(`${bytes}.mp4`);
    copyFileSync('test/fixtures/clip.mp4', path);
    truncateSync(path, bytes);
    return path;
  });
  await phone.import(padded);
  await expect(phone.the('media-tile')).toHaveCount(1);
  await expect(phone.the('import-refusal')).toHaveText(
    /^200000001.mp4Too big: it is 200.1 MB, and the limit is 200 MB/,
  );
});

test('rotated videos are upright, as thumbnails and in the player', async ({
  phone,
}) => {
  await phone.import(
    [90, 180, 270].map(degrees => fixture(`rotated-${degrees}.mp4`)),
  );
  for (const index of range(3)) {
    await expect
      .poll(() => hueAt(phone.the('media-tile').nth(index), 0.3, 0.3))
      .toBe('red');
    await phone.tap('media-tile', index);
    await phone.tap('video-toggle');
    await phone.lacks('video-poster');
    await expect
      .poll(() => hueAt(phone.the('media-view'), 0.5, 0.2))
      .toBe('red');
    expect(await hueAt(phone.the('media-view'), 0.5, 0.8)).toBe('blue');
    await phone.backTo('family-media');
  }
});

test('deleting from the preview removes the video and its thumbnail', async ({
  phone,
  page,
}) => {
  await phone.import([fixture('clip.mp4')]);
  for (const step of [
    'media-tile',
    'video-toggle',
    'delete-previewed',
    'confirm',
  ]) {
    await phone.tap(step);
  }
  await phone.sees('media-empty');
  expect(await storedFiles(page)).toEqual([]);
});

test('cancelling says nothing, and a trip to the picker does not close Settings', async ({
  phone,
  page,
}) => {
  const chooser = page.waitForEvent('filechooser');
  await phone.tap('import-media');
  await expect(phone.the('import-media')).toHaveText('Getting your picks…');
  await phone.leaveAndReturn();
  await (await chooser).element().dispatchEvent('cancel');
  await expect(phone.the('import-media')).toHaveText('Add photos and videos');
  await phone.lacks('import-result');
});

test('a batch shows its progress, and Stop keeps what came in so far', async ({
  phone,
  page,
}) => {
  await phone.choose(range(200).map(() => fixture('no-audio.mp4')));
  await expect(phone.the('import-progress')).toHaveText(/Adding \d+ of 200/);
  await phone.tap('import-stop');
  const [added, left] = (await phone.the('import-result').innerText())
    .match(/\d+/g)!
    .map(Number);
  expect(added + left).toBe(200);
  expect(await storedFiles(page)).toHaveLength(2 * added);
});

test('reloading in the middle of a batch leaves only whole items', async ({
  phone,
  page,
}) => {
  await phone.choose(range(100).map(() => fixture('clip.mp4')));
  await phone.sees('media-tile');
  await page.reload();
  await phone.openSettings('open-family-media');
  const count = parseInt(await phone.the('media-count').innerText(), 10);
  expect(await storedFiles(page)).toHaveLength(2 * count);
});

test('a full phone refuses with the reason', async ({ phone }) => {
  await phone.set({ storage: 'low' });
  await phone.import([fixture('photo.jpg')]);
  await expect(phone.the('import-refusal')).toContainText('This phone is full');
});
