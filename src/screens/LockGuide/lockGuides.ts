import type { LockKind } from '../../services/LockState';

export type LockScene =
  | { kind: 'menu' | 'switch'; heading: string; row: string }
  | { kind: 'sideButton' | 'recents' | 'swipeUp' | 'passcode' };

export interface LockStep {
  title: string;
  text: string;
  scene: LockScene;
}

export const LOCK_GUIDES: Record<
  LockKind,
  { name: string; steps: LockStep[] }
> = {
  guidedAccess: {
    name: 'Guided Access',
    steps: [
      {
        title: 'Find Guided Access',
        text: 'Go back to the first page of Settings, and tap Accessibility, then Guided Access.',
        scene: { kind: 'menu', heading: 'Settings', row: 'Accessibility' },
      },
      {
        title: 'Turn it on',
        text: 'Switch it on and choose a code under Passcode Settings. You only do this once.',
        scene: {
          kind: 'switch',
          heading: 'Accessibility',
          row: 'Guided Access',
        },
      },
      {
        title: 'Triple-press to lock',
        text: 'Back here, press the side button three times (the Home button, if you have one). Tap Start if asked, then Check lock.',
        scene: { kind: 'sideButton' },
      },
      {
        title: 'To unlock afterwards',
        text: 'Triple-press again, enter your code and tap End.',
        scene: { kind: 'passcode' },
      },
    ],
  },
  appPinning: {
    name: 'App pinning',
    steps: [
      {
        title: 'Find app pinning',
        text: 'In Settings, open Security, then App pinning. If it is not there, search Settings for “pin”.',
        scene: { kind: 'menu', heading: 'Security', row: 'App pinning' },
      },
      {
        title: 'Turn it on',
        text: 'Switch it on, along with “Ask for PIN before unpinning”. You only do this once.',
        scene: { kind: 'switch', heading: 'Security', row: 'App pinning' },
      },
      {
        title: 'Pin Tuckaphone',
        text: 'Open your recent apps, tap the Tuckaphone icon above its card and choose Pin. Then tap Check lock.',
        scene: { kind: 'recents' },
      },
      {
        title: 'To unlock afterwards',
        text: 'Swipe up and hold (or hold Back and Recents together), then enter your PIN.',
        scene: { kind: 'swipeUp' },
      },
    ],
  },
};
