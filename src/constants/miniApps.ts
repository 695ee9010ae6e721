/** In the order of Play Home. */
export const MINI_APP_IDS = [
  'camera',
  'photos',
  'calls',
  'doodle',
  'music',
  'matching',
  'puzzles',
  'letters',
  'numbers',
  'shapes',
  'colours',
  'animals',
] as const;

export type MiniAppId = (typeof MINI_APP_IDS)[number];
