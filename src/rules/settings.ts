import { MINI_APP_IDS, type MiniAppId } from '../constants/miniApps';
import type { Settings } from '../types/settings';
import { FREE_MINUTES } from './duration';

export const FIRST_SETTINGS: Settings = {
  defaultDurationMin: FREE_MINUTES,
  soundsOn: true,
  usageSharingOn: true,
  enabledMiniApps: [...MINI_APP_IDS],
  onboardingDone: false,
};

/** Null if that would turn off the last mini-app. */
export function toggleMiniApp(enabled: MiniAppId[], toggled: MiniAppId) {
  const next = MINI_APP_IDS.filter(
    id => enabled.includes(id) !== (id === toggled),
  );
  return next.length > 0 ? next : null;
}

/** Nothing is shared until the welcome has told the parent about it. */
export const mayShareUsage = (settings: Settings) =>
  settings.onboardingDone && settings.usageSharingOn;
