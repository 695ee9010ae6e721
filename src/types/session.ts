export interface Session {
  id: string;
  /** Milliseconds since 1970. For the record only: it never moves the battery. */
  startedAt: number;
  durationSec: number;
  remainingMs: number;
  state: 'running' | 'paused' | 'asleep' | 'ended';
  lockActiveAtStart: boolean;
}
