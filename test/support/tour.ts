import { MINI_APP_IDS } from '../../src/constants/miniApps';
import { ROOT } from './config';
import type { Phone } from './Phone';

type Look = (name: string) => Promise<unknown>;

export const SAMPLES = [
  'our-house.jpg',
  'pony.jpg',
  'sailing.mp4',
  'dog-walk.mp4',
].map(name => `${ROOT}/dev/web/panel/samples/${name}`);

/** Stops on every parent screen and dialog, from a fresh install. */
export async function tourAsParent(phone: Phone, look: Look) {
  async function visit(via: string, screen: string, name = screen) {
    await phone.tap(via);
    await phone.sees(screen);
    await look(name);
  }

  await phone.page.goto('/');
  await phone.sees('welcome-screen');
  await look('welcome');
  await visit('welcome-done', 'home-screen');
  await visit('open-settings', 'gate');
  await phone.answer();
  await phone.sees('settings-screen');
  await look('settings');
  for (const [row, screen] of [
    ['open-mini-apps', 'mini-app-picker'],
    ['open-paywall', 'buy'],
    ['open-privacy', 'privacy-screen'],
    ['open-credits', 'credits-screen'],
  ]) {
    await visit(row, screen);
    await phone.backTo('settings-screen');
  }
  await visit('open-family-media', 'media-empty');
  await phone.import([...SAMPLES, `${ROOT}/test/fixtures/181s.mp4`]);
  await look('family-media');
  await visit('media-tile', 'media-preview');
  await visit('delete-previewed', 'dialog', 'delete-dialog');
  await phone.tap('cancel');
  await phone.backTo('family-media', 'settings-screen', 'home-screen');
  await visit('start-playtime', 'lock-guide');
  await visit('continue-without-lock', 'dialog', 'lock-warning');
  await phone.tap('confirm');
  await phone.arrive('play-home');
  await phone.holdCorner();
  await look('exit-check');
}

/** Stops on every child screen, from a fresh install. */
export async function tourAsChild(phone: Phone, look: Look) {
  const deeper: Record<string, string[]> = {
    photos: ['gallery-tile', 'video-toggle'],
    calls: ['call-fox', 'hang-up'],
  };
  await phone.installWith(SAMPLES);
  await phone.handOver();
  await look('play-home');
  for (const id of MINI_APP_IDS) {
    await phone.open(id);
    await look(id);
    if (deeper[id]) {
      await phone.tap(deeper[id][0]);
      await phone.arrive(deeper[id][1]);
      await look(`${id}-inside`);
    }
    await phone.goHome();
  }
}
