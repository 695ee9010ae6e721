import type { PlaywrightTestConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');

const chromium =
  process.env.CHROMIUM ??
  execSync('command -v chromium || command -v chromium-browser || true')
    .toString()
    .trim();
if (!chromium) {
  throw new Error(
    'Chromium is not on PATH. Install it, or set CHROMIUM to its executable.',
  );
}

const PORT = 4273;
const VITE = '--config dev/web/vite.config.mts --logLevel error';

/** The preview, built as for release, since that is how the app is meant to run. */
export const BUILT_PREVIEW = {
  command: `npx vite build ${VITE} && npx vite preview ${VITE} --port ${PORT} --strictPort`,
  url: `http://127.0.0.1:${PORT}`,
  cwd: ROOT,
};

export const ON_A_PHONE: PlaywrightTestConfig['use'] = {
  baseURL: BUILT_PREVIEW.url,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  permissions: ['camera'],
  actionTimeout: 20_000,
  launchOptions: {
    executablePath: chromium,
    args: ['--use-fake-device-for-media-stream'],
  },
};
