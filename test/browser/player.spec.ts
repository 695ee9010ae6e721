import { pointIn } from '../support/Hand';
import { fixture, type Phone } from '../support/Phone';
import { expect, test } from '../support/test';

const video = (phone: Phone) => phone.page.locator('video');
const time = (phone: Phone) =>
  video(phone).evaluate((element: HTMLVideoElement) => element.currentTime);
const isPaused = (phone: Phone, paused = true) =>
  expect(video(phone)).toHaveJSProperty('paused', paused);

/** The handle's centre runs 22 pt inside each end. */
async function onTrack(phone: Phone, fraction: number) {
  const { x, y } = await pointIn(phone.the('video-scrubber'), fraction);
  return { x: x + 22 - 44 * fraction, y };
}

async function play(phone: Phone) {
  await phone.tap('video-toggle');
  await isPaused(phone, false);
}

async function staysPaused(phone: Phone) {
  await phone.wait(2000);
  await phone.rendered();
  expect(
    await video(phone).evaluate((element: HTMLVideoElement) => element.paused),
  ).toBe(true);
  expect(await phone.the('video-toggle').getAttribute('aria-label')).toBe(
    'Play',
  );
}

async function openFirstVideo(phone: Phone) {
  await phone.handOver();
  await phone.open('photos');
  await phone.tap('gallery-tile');
  await expect(video(phone)).toHaveJSProperty('readyState', 4);
  await phone.arrive('video-poster');
}

test.beforeEach(async ({ phone }) => {
  await phone.installWith([fixture('no-audio.mp4'), fixture('clip.mp4')]);
  await openFirstVideo(phone);
});

test('taps, a hold and a sliding palm on the picture do nothing', async ({
  phone,
  hand,
}) => {
  await phone.tap('media-view');
  for (const finger of [0, 1, 2, 3]) {
    await hand.down({ x: 240 + finger * 25, y: 350 }, finger);
  }
  for (const finger of [0, 1, 2, 3]) {
    await hand.slide({ x: 60 + finger * 25, y: 350 }, finger, 2);
  }
  await hand.liftAll();
  await staysPaused(phone);
  await expect(phone.the('media-view')).toHaveAttribute(
    'aria-label',
    'Video, 0:06',
  );
  await phone.sees('video-poster');
});

test('a tap on the track jumps there and stays paused', async ({
  phone,
  hand,
}) => {
  await hand.tap(await onTrack(phone, 0.5));
  await expect.poll(() => time(phone)).toBeCloseTo(3, 1);
  await staysPaused(phone);
});

for (const ending of ['up', 'cancel'] as const) {
  test(`the picture follows the first finger only, and plays on after ${ending}`, async ({
    phone,
    hand,
  }) => {
    await play(phone);
    await hand.down(await onTrack(phone, 0.9));
    await isPaused(phone);
    await hand.tap(await onTrack(phone, 0.7), 1);
    await hand.slide({ ...(await onTrack(phone, 0.25)), y: 300 });
    await expect.poll(() => time(phone)).toBeCloseTo(1.5, 1);
    await expect(phone.the('video-scrubber')).toHaveAttribute(
      'aria-valuenow',
      '25',
    );
    await hand[ending]();
    await isPaused(phone, false);
    await expect(phone.the('media-view')).toHaveAttribute(
      'aria-label',
      'Video, 0:06',
    );
  });
}

test('the end holds with a full bar; play starts over, and scrubbing back stays paused', async ({
  phone,
  hand,
}) => {
  async function runOut() {
    await hand.tap(await onTrack(phone, 0.95));
    await expect(video(phone)).toHaveJSProperty('ended', true);
    await staysPaused(phone);
    await expect(phone.the('video-scrubber')).toHaveAttribute(
      'aria-valuenow',
      '100',
    );
  }
  await play(phone);
  await runOut();
  await play(phone);
  expect(await time(phone)).toBeLessThan(3);
  await runOut();
  await hand.tap(await onTrack(phone, 0.5));
  await staysPaused(phone);
  expect(await time(phone)).toBeCloseTo(3, 1);
});

test('the background and the gate pause it, and it does not resume', async ({
  phone,
}) => {
  await play(phone);
  await phone.leaveAndReturn();
  await staysPaused(phone);
  await play(phone);
  await phone.holdCorner();
  await phone.tap('back');
  await staysPaused(phone);
  expect(await time(phone)).toBeLessThan(6);
});

test('leaving with a play and a seek pending, or falling asleep, leaves nothing running', async ({
  phone,
  hand,
}) => {
  const isDead = (element: HTMLVideoElement) =>
    element.paused && element.readyState === 0;
  const first = await video(phone).elementHandle();
  await hand.down(await onTrack(phone, 0.3), 1);
  await phone.tap('video-toggle');
  await phone.tap('gallery-next');
  await hand.up(1);
  await staysPaused(phone);
  expect(await first!.evaluate(isDead)).toBe(true);

  await phone.tap('gallery-previous');
  await play(phone);
  const second = await video(phone).elementHandle();
  await phone.wait(300_000);
  await phone.sees('sleep-screen');
  await phone.wait(20_000);
  expect(await second!.evaluate(isDead)).toBe(true);
});

test('a failure shows a calm picture, and play tries again', async ({
  phone,
}) => {
  await video(phone).evaluate(
    (element: HTMLVideoElement) => (element.src = 'data:video/mp4,broken'),
  );
  await phone.sees('video-resting');
  await play(phone);
  await expect(phone.the('video-resting')).toBeHidden();
});

test('sounds off mutes it', async ({ phone }) => {
  await expect(video(phone)).toHaveJSProperty('muted', false);
  await phone.takeBack();
  await phone.openSettings('sounds', 'back');
  await openFirstVideo(phone);
  await play(phone);
  await expect(video(phone)).toHaveJSProperty('muted', true);
});
