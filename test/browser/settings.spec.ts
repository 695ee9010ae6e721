import { MINI_APP_IDS } from '../../src/constants/miniApps';
import { fixture } from '../support/Phone';
import { eventsSent, storedFiles, storedText } from '../support/probes';
import { expect, test } from '../support/test';

test('Acceptance 10, Last mini-app', async ({ phone, page }) => {
  await phone.install();
  await phone.openSettings(
    'open-mini-apps',
    ...MINI_APP_IDS.map(id => `toggle-${id}`),
  );
  await expect(phone.the('last-mini-app-note')).toBeInViewport();
  await expect(phone.the('toggle-animals')).toBeChecked();
  await page.reload();
  await expect(phone.the('mini-app-count')).toHaveText('1 mini-app on');
  await phone.handOver();
  await expect(phone.the('play-home').getByRole('button')).toHaveCount(1);
});

test('Acceptance 11, Sharing off', async ({ phone, page, context }) => {
  await phone.install();
  await context.setOffline(true);
  await phone.openSettings('open-paywall');
  await expect
    .poll(() => storedText(page, 'usage.v1'))
    .toContain('paywall_opened');
  await phone.backTo('settings-screen');
  await phone.tap('usage-sharing');
  await context.setOffline(false);
  await phone.backTo('home-screen');
  await phone.handOver();
  await phone.open('music');
  expect(await eventsSent(page)).toEqual([]);
  expect(await storedText(page, 'usage.v1')).toBeUndefined();
});

test('nothing is noted before the welcome, and what is noted offline goes out once online', async ({
  phone,
  page,
  context,
}) => {
  await page.goto('/');
  await expect(phone.the('usage-sharing')).toBeChecked();
  expect(await storedText(page, 'usage.v1')).toBeUndefined();
  await context.setOffline(true);
  await phone.tap('welcome-done');
  await phone.handOver();
  await phone.open('music');
  await phone.wait(300_000);
  expect(await eventsSent(page)).toEqual([]);
  await context.setOffline(false);
  await expect
    .poll(() => eventsSent(page))
    .toMatchObject([
      { name: 'playtime_started', props: { minutes: 5, locked: true } },
      { name: 'mini_app_opened', props: { miniApp: 'music' } },
      { name: 'playtime_finished', props: { ending: 'battery' } },
    ]);
});

test('deleting child photos counts them, asks first, and keeps family items', async ({
  phone,
  page,
}) => {
  await phone.installWith([fixture('photo.jpg')]);
  await phone.handOver();
  await phone.open('doodle');
  await phone.tap('paper');
  await phone.tap('doodle-keep');
  await phone.sees('glimpse');
  await phone.takeBack();
  await phone.openSettings('delete-child-photos');
  await expect(phone.the('dialog')).toContainText('Delete 1 child photo?');
  await phone.tap('confirm');
  await expect(phone.the('delete-child-photos')).toContainText('None yet');
  expect(await storedFiles(page)).toEqual(
    Array(2).fill(expect.stringContaining('family_import')),
  );
});

test('Settings and its pages close to Home when the app is put away', async ({
  phone,
}) => {
  await phone.install();
  await phone.openSettings('open-paywall');
  await phone.sees('paywall');
  await phone.leaveAndReturn();
  await expect(phone.the('home-screen')).toBeVisible();
});
