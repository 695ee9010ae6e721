import { range } from '../../src/utils/lists';
import { pointIn } from '../support/Hand';
import { fixture } from '../support/Phone';
import { hueAt } from '../support/probes';
import { expect, test } from '../support/test';

test('an empty gallery shows the camera picture', async ({ phone }) => {
  await phone.play('photos');
  await expect(phone.the('gallery-empty')).toBeVisible();
});

test('Photos: videos come first, then photos, by swipe or by arrow', async ({
  phone,
  page,
  hand,
}) => {
  await phone.installWith(
    ['no-audio.mp4', 'green.png', 'clip.mp4', 'photo.jpg'].map(name =>
      fixture(name),
    ),
  );
  await phone.handOver();
  await phone.open('photos');
  await phone.tap('gallery-tile');
  await phone.arrive('media-view');
  const view = phone.the('media-view');
  const shows = (label: string) =>
    expect
      .poll(() => view.evaluateAll(all => all.map(one => one.ariaLabel)))
      .toEqual([label]);
  await shows('Video, 0:06');

  await hand.down(await pointIn(view, 0.1, 0.9), 1);
  await hand.drag(await pointIn(view, 0.7), await pointIn(view, 0.4));
  await hand.up(1);
  await shows('Video, 0:02');
  await expect(page.locator('video')).toHaveJSProperty('paused', true);

  for (const hue of ['red', 'green', 'green']) {
    await phone.tap('gallery-next');
    await shows('Photo');
    await expect.poll(() => hueAt(view.first(), 0.5, 0.45)).toBe(hue);
  }
  await expect(page.locator('video')).toHaveCount(0);
  await phone.tap('gallery-close');
  await expect(phone.the('gallery-tile')).toHaveCount(4);
});

test('a long grid turns by the page, and a swipe across a tile does not open it', async ({
  phone,
  hand,
}) => {
  await phone.installWith(range(20).map(() => fixture('green.png')));
  await phone.handOver();
  await phone.open('photos');
  await expect(phone.the('gallery-tile')).toHaveCount(15);
  await hand.drag({ x: 320, y: 400 }, { x: 240, y: 400 });
  await expect(phone.the('gallery-tile')).toHaveCount(5);
  await phone.tap('tiles-previous');
  await expect(phone.the('gallery-tile')).toHaveCount(15);
});

test('turning back in the middle of a glide brings the picture all the way back', async ({
  phone,
  page,
}) => {
  await phone.installWith([fixture('green.png'), fixture('photo.jpg')]);
  await phone.handOver();
  await phone.open('photos');
  await phone.tap('gallery-tile');
  await phone.arrive('media-view');
  const view = phone.the('media-view').first();
  const atRest = await view.boundingBox();
  await phone.stopClock();
  await phone.tap('gallery-next');
  await expect(phone.the('media-view')).toHaveCount(2);
  await page.clock.runFor(100);
  await phone.tap('gallery-previous');
  await page.clock.resume();
  await expect.poll(() => view.boundingBox()).toEqual(atRest);
});
