import type { Session } from '../../src/types/session';

export const sessionOf = (durationSec: number): Session => ({
  id: 'a-session',
  startedAt: 0,
  durationSec,
  remainingMs: durationSec * 1000,
  state: 'running',
  lockActiveAtStart: false,
});
