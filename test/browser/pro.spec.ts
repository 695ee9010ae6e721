import type { Phone } from '../support/Phone';
import { eventsSent } from '../support/probes';
import { expect, test } from '../support/test';

async function buyFromSettings(phone: Phone) {
  await phone.openSettings('open-paywall', 'buy');
  await expect(phone.the('plan-badge')).toHaveText('Pro');
}

test.beforeEach(({ phone }) => phone.install());

test('Acceptance 1, Free limit', async ({ phone }) => {
  for (let tries = 0; tries < 2; tries++) {
    await phone.slideDuration(1);
    await expect(phone.the('paywall')).toContainText('Every mini-app is free');
    await phone.backTo('home-screen');
    await expect(phone.the('duration-value')).toHaveText('5 minutes');
  }
});

test('Acceptance 9, Pro purchase', async ({ phone }) => {
  await phone.slideDuration(1);
  await expect(phone.the('offer-subscription')).toContainText(
    /\$2.99 a month.*Renews/,
  );
  await expect(phone.the('offer-lifetime')).toContainText('$24.99');
  await phone.tap('buy');
  await phone.answer();
  await expect(phone.the('plan-badge')).toHaveText('Pro');
  await phone.slideDuration(1);
  await expect(phone.the('duration-value')).toHaveText('60 minutes');
  await phone.handOver();
  await phone.wait(30 * 60_000);
  await expect.poll(phone.battery).toBe(50);
});

test('cancelling says nothing, an error or an empty restore says so, and none gives Pro', async ({
  phone,
  page,
}) => {
  await phone.openSettings('open-paywall', 'restore');
  await expect(phone.the('store-message')).toContainText('No earlier purchase');
  await phone.set({ store: 'fail' });
  await phone.tap('buy');
  await expect(phone.the('store-message')).toContainText(
    'your plan has not changed',
  );
  await phone.set({ store: 'cancel' });
  await phone.tap('buy');
  await expect
    .poll(async () => (await eventsSent(page)).at(-1)?.props)
    .toEqual({ outcome: 'cancelled' });
  await phone.lacks('store-message');
  await phone.backTo('settings-screen', 'home-screen');
  await expect(phone.the('plan-badge')).toHaveText('Free');
});

test('Restore asks the Grown-up Check too', async ({ phone }) => {
  await phone.slideDuration(1);
  await phone.tap('restore');
  await phone.answer();
  await expect(phone.the('store-message')).toContainText('No earlier purchase');
});

test('a double tap buys once', async ({ phone, page }) => {
  await phone.openSettings('open-paywall');
  await phone
    .the('buy')
    .evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expect(phone.the('plan-badge')).toHaveText('Pro');
  expect(
    (await eventsSent(page)).filter(
      event => event.name === 'purchase_finished',
    ),
  ).toHaveLength(1);
});

test('a hanging store delays neither launch nor Start, and clamps nothing', async ({
  phone,
  page,
}) => {
  await buyFromSettings(phone);
  await phone.openSettings();
  await phone.slideDuration(0.675, 'default-duration-slider');
  await expect(phone.the('default-duration-value')).toHaveText('30 minutes');
  await phone.set({ store: 'hang' });
  await page.reload();
  await expect(phone.the('duration-value')).toHaveText('30 minutes');
  await phone.handOver();
  await phone.wait(15 * 60_000);
  await expect.poll(phone.battery).toBe(50);
});

test('a hanging store shows no price, and the Paywall can try again', async ({
  phone,
}) => {
  await phone.set({ store: 'hang' });
  await phone.slideDuration(1);
  await expect(phone.the('paywall')).toContainText('Asking the store');
  await phone.wait(10_000);
  await phone.sees('no-prices');
  await phone.set({ store: 'succeed' });
  await phone.tap('reload-prices');
  await phone.sees('buy');
});

test('Pro lapsing never shortens a live session', async ({ phone }) => {
  await buyFromSettings(phone);
  await phone.slideDuration(1);
  await phone.handOver();
  await phone.set({ store: 'expire' });
  await phone.leaveAndReturn();
  await phone.wait(30 * 60_000);
  await expect.poll(phone.battery).toBe(50);
  await phone.takeBack();
  await expect(phone.the('plan-badge')).toHaveText('Free');
});

test('with no store handed in, the Paywall says so and shows no price', async ({
  phone,
  page,
}) => {
  await page.evaluate(() => delete window.preview.services.billing);
  await phone.slideDuration(1);
  await expect(phone.the('no-store')).toContainText(
    'Purchases are not available',
  );
  await expect(phone.the('paywall')).not.toContainText('$');
  await phone.lacks('buy');
});
