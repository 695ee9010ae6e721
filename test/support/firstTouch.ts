import type { MiniAppId } from '../../src/constants/miniApps';

/** The main thing to touch in each mini-app. */
export const FIRST_TOUCH: Record<MiniAppId, string> = {
  camera: 'shutter',
  photos: 'gallery-tile',
  calls: 'call-bear',
  doodle: 'tool-red',
  music: 'pad-0',
  matching: 'card',
  puzzles: 'piece-0',
  letters: 'letter-b',
  numbers: 'countable',
  shapes: 'piece-0',
  colours: 'colour-wanted',
  animals: 'animal-cow',
};
