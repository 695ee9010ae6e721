import { pointIn } from '../support/Hand';
import { breakSaving, storedText } from '../support/probes';
import { expect, test } from '../support/test';

test.describe('during play', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.install();
    await phone.handOver();
    await phone.wait(120_000);
    await expect.poll(phone.battery).toBeLessThanOrEqual(60);
  });

  test('reopening, with the clock a day either way, neither wins nor loses time', async ({
    phone,
    page,
  }) => {
    for (const days of [0, 1, -1, 0]) {
      const before = await phone.battery();
      await page.clock.setSystemTime(Date.now() + days * 86_400_000);
      await phone.wait(1000);
      await page.reload();
      expect(await phone.battery()).toBeLessThanOrEqual(before);
      expect(await phone.battery()).toBeGreaterThan(before - 5);
    }
  });

  test('asleep, it reopens black with no glimpse of any other screen', async ({
    phone,
    page,
  }) => {
    await phone.wait(180_000);
    await expect.poll(() => storedText(page, 'session.v1')).toContain('asleep');
    await page.addInitScript(() => {
      const seen = new Set();
      Object.assign(window, { seen });
      new MutationObserver(() =>
        document
          .querySelectorAll<HTMLElement>('[data-testid]')
          .forEach(view => seen.add(view.dataset.testid)),
      ).observe(document, { childList: true, subtree: true });
    });
    await page.reload();
    await phone.sees('sleep-screen');
    expect(await page.evaluate('[...seen]')).toEqual([
      'sleep-screen',
      'exit-corner',
    ]);
  });

  test('only one finger, held for all three seconds, opens the gate', async ({
    phone,
    hand,
  }) => {
    const corner = phone.the('exit-corner');
    async function staysShut(ms = 4000) {
      await phone.rendered();
      await phone.wait(ms);
      await hand.liftAll();
      await phone.rendered();
      await expect(phone.the('gate')).toBeHidden({ timeout: 1 });
    }

    for (const finger of [0, 1, 2, 3, 4]) {
      await hand.down(await pointIn(corner, 0.1 + finger * 0.2), finger);
    }
    await staysShut();

    await hand.down({ x: 20, y: 820 }, 1);
    await hand.down(corner);
    await staysShut();

    await hand.down(corner);
    await hand.tap({ x: 20, y: 820 }, 1);
    await staysShut();

    for (let holds = 0; holds < 3; holds++) {
      await hand.down(corner);
      await staysShut(1200);
    }

    await hand.down(corner);
    await hand.slide(await pointIn(corner, 0.1, 0.9));
    await phone.wait(3000);
    await phone.sees('gate');
  });

  test('a 5 s stall of the JS thread is charged in full', async ({ page }) => {
    const saved = async () =>
      JSON.parse((await storedText(page, 'session.v1'))!).remainingMs;
    const before = await saved();
    await page.evaluate(() => {
      const now = () => new Event('now').timeStamp;
      for (const end = now() + 5000; now() < end;) {}
    });
    await expect
      .poll(saved, { timeout: 2000 })
      .toBeLessThanOrEqual(before - 5000);
  });

  test('when saving fails the battery drains on, and a restart finds it asleep', async ({
    phone,
    page,
  }) => {
    await breakSaving(page);
    await phone.wait(90_000);
    await expect.poll(phone.battery).toBeLessThanOrEqual(30);
    await expect.poll(() => storedText(page, 'session.v1')).toBeUndefined();
    await page.reload();
    await phone.sees('sleep-screen');
  });
});

test('a playtime or a setting that cannot be saved says so', async ({
  phone,
  page,
}) => {
  await phone.install();
  await breakSaving(page);
  await phone.set({ lock: 'on' });
  await phone.tap('start-playtime');
  await expect(phone.the('not-started-notice')).toBeVisible();
  await phone.openSettings('sounds');
  await expect(phone.the('unsaved-notice')).toBeVisible();
});

test('with every record damaged the app opens on Sleep, and then asks again about sharing', async ({
  phone,
  page,
}) => {
  await phone.install();
  for (const record of [
    'settings',
    'session',
    'gate',
    'entitlement',
    'usage',
  ]) {
    await storedText(page, `${record}.v1`, '{"cut');
  }
  await page.reload();
  await phone.sees('sleep-screen');
  await phone.holdCorner();
  await phone.answer();
  await expect(phone.the('usage-sharing')).not.toBeChecked();
});
