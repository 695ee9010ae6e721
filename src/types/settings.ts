import type { MiniAppId } from '../constants/miniApps';

export interface Settings {
  defaultDurationMin: number;
  soundsOn: boolean;
  usageSharingOn: boolean;
  enabledMiniApps: MiniAppId[];
  onboardingDone: boolean;
}
