import type { Phone } from '../support/Phone';
import { expect, test } from '../support/test';

const DAY = 86_400_000;

async function failThreeTimes(phone: Phone) {
  for (let tries = 0; tries < 3; tries++) {
    const problem = await phone.the('gate-prompt').innerText();
    await phone.answer(1);
    await expect(phone.the('gate-prompt')).not.toHaveText(problem);
  }
  await expect(phone.the('gate-key-1')).toBeDisabled();
}

test.beforeEach(({ phone }) => phone.install());

test('Acceptance 8, Gate lockout', async ({ phone }) => {
  await phone.tap('open-settings');
  await failThreeTimes(phone);
  await phone.answer();
  await phone.wait(20_000);
  await expect(phone.the('gate-submit')).toBeDisabled();
  await phone.wait(10_000);
  await expect(phone.the('gate-submit')).toBeEnabled({ timeout: 2000 });
  await phone.answer();
  await phone.sees('settings-screen');
});

test('a lockout outlasts closing, a clock change and a restart, and still ends in 30 s', async ({
  phone,
  page,
}) => {
  await phone.tap('open-settings');
  await failThreeTimes(phone);
  await page.clock.setSystemTime(Date.now() + DAY);
  await phone.backTo('home-screen');
  await phone.tap('open-settings');
  await expect(phone.the('gate-submit')).toBeDisabled();

  await page.clock.setSystemTime(Date.now() - DAY);
  await page.reload();
  await phone.tap('open-settings');
  await expect(phone.the('gate-submit')).toBeDisabled();
  await phone.wait(30_000);
  await expect(phone.the('gate-submit')).toBeEnabled({ timeout: 2000 });
});

test('an abandoned gate closes after 15 s, and the battery runs again', async ({
  phone,
}) => {
  await phone.handOver();
  await phone.holdCorner();
  const charge = await phone.battery();
  await phone.wait(9000);
  await phone.tap('gate-key-1');
  await phone.rendered();
  await phone.wait(9000);
  await phone.sees('gate');
  expect(await phone.battery()).toBe(charge);
  await phone.wait(6000);
  await expect(phone.the('gate')).toBeHidden({ timeout: 2000 });
  await phone.wait(30_000);
  await expect.poll(phone.battery).toBeLessThanOrEqual(charge - 10);
});

test('a lockout is not idle, but no amount of tapping keeps the gate past 60 s', async ({
  phone,
}) => {
  await phone.handOver();
  await phone.holdCorner();
  await failThreeTimes(phone);
  await phone.wait(30_000);
  await expect(phone.the('gate-key-1')).toBeEnabled();
  for (
    let taps = 0;
    taps < 4 && (await phone.the('gate').isVisible());
    taps++
  ) {
    await phone.tap('gate-key-1');
    await phone.rendered();
    await phone.wait(8000);
    await phone.rendered();
  }
  await expect(phone.the('gate')).toBeHidden({ timeout: 2000 });
});
