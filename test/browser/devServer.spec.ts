import { coloursIn, soundsPlayed } from '../support/probes';
import { expect, test } from '../support/test';
import { DEV_SERVER } from './playwright.config';

test.use({ baseURL: DEV_SERVER, realTime: true, permissions: [] });

test('Acceptance 2, Battery drain: a real minute under `npm run dev`', async ({
  phone,
  page,
}) => {
  test.setTimeout(180_000);
  await phone.install();
  await phone.slideDuration(0);
  await expect(phone.the('duration-value')).toHaveText('1 minute');
  await phone.tap('start-playtime');
  await phone.tap('continue-without-lock');
  await expect(phone.the('dialog')).toContainText(
    'Your child can leave Tuckaphone',
  );
  await phone.tap('confirm');
  await phone.arrive('play-home');
  await phone.open('music');
  await phone.tap('pad-0');
  await expect.poll(() => soundsPlayed(page)).toEqual(['note_c4']);

  await expect.poll(phone.battery, { timeout: 60_000 }).toBeLessThanOrEqual(50);
  await phone.the('bedtime').waitFor({ timeout: 60_000 });
  await phone.wait(5000);
  expect(await coloursIn(page, await page.screenshot())).toEqual([[0, 0, 0]]);
  await phone.takeBack();
});

test.describe('on a wide window', () => {
  test.use({
    viewport: { width: 1280, height: 900 },
    hasTouch: false,
    isMobile: false,
  });

  test('the framed app works by mouse, and the panel adds samples and interrupts', async ({
    phone,
    page,
  }) => {
    const click = (testID: string) => phone.the(testID).first().click();
    phone.tap = click;
    await phone.install();
    await phone.openSettings('open-family-media');
    await page.getByRole('button', { name: 'Add sample' }).click();
    await expect(phone.the('import-result')).toHaveText('Added 4 items.');
    await phone.backTo('settings-screen', 'home-screen');
    await page.getByLabel('Single-app lock').selectOption('on');
    await click('start-playtime');
    await phone.arrive('play-home');
    await phone.open('photos');
    await click('gallery-tile');
    await phone.arrive('video-toggle');
    await click('video-toggle');
    await expect(page.locator('video')).toHaveJSProperty('paused', false);
    await page.getByRole('button', { name: 'Interrupt' }).click();
    await expect(page.locator('video')).toHaveJSProperty('paused', true);
    await expect(page.locator('#panel pre')).toContainText('mini_app_opened');
  });
});
