import type { Page } from '@playwright/test';
import { hueAt, storedFiles } from '../support/probes';
import { expect, test } from '../support/test';

const cameraTrack = (page: Page) =>
  page
    .locator('video')
    .evaluateHandle(
      (video: HTMLVideoElement) =>
        (video.srcObject as MediaStream).getTracks()[0],
    );

test('Acceptance 5, Private camera', async ({ phone, page }) => {
  const downloads: unknown[] = [];
  page.on('download', download => downloads.push(download));
  await phone.play('camera');
  await phone.sees('viewfinder');
  await phone.tap('shutter');
  await phone.sees('glimpse');
  await phone.goHome();
  await phone.open('photos');
  await expect
    .poll(() => hueAt(phone.the('gallery-tile'), 0.5, 0.9))
    .toBe('green');
  expect(await storedFiles(page)).toEqual(
    Array(2).fill(expect.stringContaining('child_camera')),
  );
  expect(downloads).toEqual([]);
});

test('a hammered shutter takes one photo at a time', async ({
  phone,
  page,
}) => {
  await phone.play('camera');
  await phone.sees('viewfinder');
  await phone.stopClock();
  for (let taps = 0; taps < 12; taps++) {
    await phone.tap('shutter');
  }
  await phone.sees('glimpse');
  expect(await storedFiles(page)).toHaveLength(2);
});

for (const [id, ready, button] of [
  ['camera', 'viewfinder', 'shutter'],
  ['doodle', 'paper', 'doodle-keep'],
] as const) {
  test(`the battery ending while ${id} saves leaves a whole item`, async ({
    phone,
    page,
  }) => {
    await phone.play(id);
    const saving = await page.evaluateHandle(() => {
      const { folder } = window.preview.services;
      const { rename } = folder;
      const [reached, resumed] = [
        Promise.withResolvers<void>(),
        Promise.withResolvers<void>(),
      ];
      folder.rename = async (...names) => {
        reached.resolve();
        await resumed.promise;
        return rename(...names);
      };
      return { reached, resumed };
    });
    await phone.tap(ready);
    await phone.tap(button);
    await saving.evaluate(({ reached }) => reached.promise);
    await phone.wait(300_000);
    await phone.sees('sleep-screen');
    await saving.evaluate(({ resumed }) => resumed.resolve());
    await expect
      .poll(async () => (await storedFiles(page)).sort().join())
      .toMatch(/^(v1\..+)\.photo\.jpg,\1\.thumb\.jpg$/);
  });
}

test('the background, the gate, leaving and sleep each stop the camera', async ({
  phone,
  page,
}) => {
  await phone.play('camera');
  for (const [stop, resume] of phone.waysToStop('camera')) {
    await phone.arrive('viewfinder');
    const track = await cameraTrack(page);
    await stop();
    await expect
      .poll(() => track.evaluate(({ readyState }) => readyState))
      .toBe('ended');
    await resume?.();
  }
});

test('on low storage Camera and Doodle show the full box, and Settings says why', async ({
  phone,
}) => {
  await phone.play('doodle');
  await phone.set({ storage: 'low' });
  await phone.tap('paper');
  await phone.tap('doodle-keep');
  await phone.sees('library-full');
  await phone.goHome();
  await phone.open('camera');
  await phone.sees('library-full');
  await phone.takeBack();
  await phone.openSettings();
  await expect(phone.the('no-room-notice')).toContainText('low on storage');
});

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('the parent is asked at Start and the child never is', async ({
    phone,
    page,
  }) => {
    await phone.install();
    const prompts = await page.evaluateHandle(() => {
      const onHome: boolean[] = [];
      Object.assign(window.preview.services.camera, {
        access: async () => 'unasked',
        ask: async () =>
          onHome.push(!!document.querySelector('[data-testid=home-screen]')),
      });
      return onHome;
    });
    await phone.handOver();
    await phone.open('camera');
    await expect(phone.the('camera-resting')).toContainText(
      'allow camera access',
    );
    expect(await prompts.jsonValue()).toEqual([true]);
  });

  test('Settings leads to the system page, and is still open on the way back', async ({
    phone,
  }) => {
    await phone.install();
    await phone.openSettings();
    await expect(phone.the('camera-access')).toContainText(
      'Allow it in the phone’s settings',
    );
    await phone.tap('camera-access');
    await phone.wait(1000);
    await phone.rendered();
    await phone.sees('settings-screen');
    await phone.leaveAndReturn();
    await phone.sees('home-screen');
  });
});
