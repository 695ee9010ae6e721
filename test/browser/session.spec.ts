import { BATTERY_COLOURS } from '../../src/constants/palette';
import { colourAt, coloursIn, playersHeld } from '../support/probes';
import { expect, test } from '../support/test';

test.beforeEach(({ phone }) => phone.install());

test('Acceptance 3, Exit from sleep', async ({ phone, page, hand }) => {
  await phone.handOver();
  await phone.wait(300_000);
  await phone.sees('bedtime');
  await phone.wait(5000);
  for (const point of [
    { x: 50, y: 50 },
    { x: 195, y: 420 },
    { x: 350, y: 50 },
    { x: 195, y: 800 },
  ]) {
    await hand.tap(point);
  }
  await phone.wait(4000);
  expect(await coloursIn(page, await page.screenshot())).toEqual([[0, 0, 0]]);
  await phone.takeBack();
});

test('Acceptance 4, Pause on background', async ({ phone }) => {
  await phone.handOver();
  await phone.wait(148_500);
  await expect.poll(phone.battery).toBeLessThanOrEqual(50);
  await phone.interrupt(true);
  const before = await phone.battery();
  expect(before).toBeGreaterThan(47);
  await phone.wait(30_000);
  await phone.interrupt(false);
  // Thirty seconds would have been ten points.
  expect(before - (await phone.battery())).toBeLessThanOrEqual(1);
  await phone.wait(30_000);
  await expect.poll(phone.battery).toBeLessThanOrEqual(40);
});

test('the meter is green, amber from 20% and red from 10%', async ({
  phone,
}) => {
  const nearest = async () => {
    const rgb = await colourAt(phone.the('battery'), 0.1, 0.5);
    const apart = (hex: string) =>
      Math.hypot(
        ...[...Buffer.from(hex.slice(1), 'hex')].map(
          (value, at) => value - rgb[at],
        ),
      );
    return Object.entries(BATTERY_COLOURS).find(
      ([, hex]) => apart(hex) < 70,
    )?.[0];
  };
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.handOver();
  await expect.poll(nearest).toBe('green');
  await phone.wait(240_000);
  await expect.poll(nearest).toBe('amber');
  await phone.wait(30_000);
  await expect.poll(nearest).toBe('red');
});

test('Sleep now runs the usual ending early, and lets go of every sound', async ({
  phone,
  page,
}) => {
  await phone.handOver();
  await phone.open('music');
  await expect.poll(() => playersHeld(page)).toBe(16);
  await phone.holdCorner();
  await phone.tap('gate-sleep-now');
  await phone.answer();
  await phone.sees('bedtime');
  expect(await playersHeld(page)).toBe(0);
});

test('an ended playtime stays ended, and the next one starts full', async ({
  phone,
  page,
}) => {
  await phone.handOver();
  await phone.wait(100_000);
  await phone.takeBack();
  await page.reload();
  await phone.sees('home-screen');
  await phone.handOver();
  expect(await phone.battery()).toBeGreaterThan(97);
});

for (const [lockKind, name, unlock] of [
  ['guidedAccess', 'Guided Access', 'Triple-press again'],
  ['appPinning', 'App pinning', 'Swipe up and hold'],
] as const) {
  test(`the guide to ${name} hands over only once the lock is on`, async ({
    phone,
  }) => {
    await phone.set({ lockKind });
    await phone.tap('start-playtime');
    await phone.tap('lock-step-4');
    await expect(phone.the('lock-guide')).toContainText(unlock);
    await phone.tap('check-lock');
    await expect(phone.the('lock-result')).toHaveText(`${name} is not on yet.`);
    await phone.set({ lock: 'unknown' });
    await phone.tap('check-lock');
    await expect(phone.the('lock-result')).toContainText('did not say');
    await phone.set({ lock: 'on' });
    await phone.tap('check-lock');
    await phone.sees('play-home');
  });
}
