import { MINI_APP_IDS } from '../../src/constants/miniApps';
import { heldControls, soundsPlayed } from '../support/probes';
import { expect, test } from '../support/test';

test('with a thumb resting on the screen, every icon and the home button work', async ({
  phone,
  hand,
}) => {
  await phone.install();
  await phone.handOver();
  await hand.down(phone.the('mini-app-shapes'), 1);
  for (const id of MINI_APP_IDS) {
    await phone.open(id);
    await phone.goHome();
  }
  await hand.up(1);
  await phone.rendered();
  await expect(phone.the('play-home')).toBeVisible();
});

test('Music: every pad sounds on touch-down, under a resting thumb and in a chord', async ({
  phone,
  page,
  hand,
}) => {
  await phone.play('music');
  await hand.down(phone.the('pad-7'), 1);
  await expect.poll(() => soundsPlayed(page)).toEqual(['note_e5']);
  for (let pad = 0; pad < 8; pad++) {
    await phone.tap(`pad-${pad}`);
  }
  await hand.down(phone.the('pad-0'), 2);
  await hand.down(phone.the('pad-2'), 3);
  await expect
    .poll(async () =>
      (await soundsPlayed(page)).join(' ').replaceAll('note_', ''),
    )
    .toBe('e5 c4 d4 e4 g4 a4 c5 d5 e5 c4 e4');
  expect(await heldControls(page)).toEqual(['pad-0', 'pad-2', 'pad-7']);
  await hand.cancel();
  await expect.poll(() => heldControls(page)).toEqual([]);
});

test('two icons at once open one mini-app, and a hasty next tap lands nowhere', async ({
  phone,
  page,
  hand,
}) => {
  await phone.install();
  await phone.handOver();
  await hand.down(phone.the('mini-app-music'), 0);
  await hand.down(phone.the('mini-app-animals'), 1);
  await phone.stopClock();
  await hand.liftAll();
  await phone.tap('pad-0');
  await page.clock.runFor(400);
  await phone.tap('pad-1');
  await expect.poll(() => soundsPlayed(page)).toEqual(['note_d4']);
});

test('a finger left over from the last screen does not jam the control it lifts from', async ({
  phone,
  page,
  hand,
}) => {
  await phone.play('music');
  await hand.down(phone.the('pad-2'), 1);
  await phone.goHome();
  await phone.open('music');
  await hand.down(phone.the('pad-2'), 0);
  await hand.up(1);
  await hand.up(0);
  await expect.poll(() => heldControls(page)).toEqual([]);
});
