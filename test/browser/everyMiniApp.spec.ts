import { MINI_APP_IDS, type MiniAppId } from '../../src/constants/miniApps';
import { FIRST_TOUCH } from '../support/firstTouch';
import type { Phone } from '../support/Phone';
import { playersHeld, soundsPlayed } from '../support/probes';
import { expect, test } from '../support/test';

/** Camera comes first, so Photos has its photo to show. */
async function touchEach(phone: Phone, then: (id: MiniAppId) => Promise<void>) {
  await phone.handOver();
  for (const id of MINI_APP_IDS) {
    await phone.open(id);
    if (id === 'camera') {
      await phone.sees('viewfinder');
    }
    await (FIRST_TOUCH[id] === 'piece-0'
      ? phone.hand.drag(phone.the('piece-0'), phone.the('home-0'))
      : phone.tap(FIRST_TOUCH[id]));
    await phone.rendered();
    await phone.wait(3000);
    await then(id);
    await phone.goHome();
  }
}

test('Acceptance 6, Offline play', async ({ phone, page, context }) => {
  await phone.install();
  await context.setOffline(true);
  let heard = 0;
  await touchEach(phone, async id => {
    if (id === 'photos') {
      return phone.sees('media-view');
    }
    await expect
      .poll(async () => (await soundsPlayed(page)).length, id)
      .toBeGreaterThan(heard);
    heard = (await soundsPlayed(page)).length;
  });
});

test('Acceptance 7, Sounds off: Music and every other mini-app', async ({
  phone,
  page,
}) => {
  await phone.install();
  await phone.openSettings('sounds', 'back');
  await touchEach(phone, async id =>
    expect(await playersHeld(page), id).toBe(0),
  );
  expect(await soundsPlayed(page)).toEqual([]);
});
