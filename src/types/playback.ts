export interface Seek {
  targetSec: number;
  /** Otherwise a nearby frame that is quicker to reach will do. */
  exact: boolean;
}

export type SurfaceEvent =
  | { type: 'loaded'; durationSec: number }
  | { type: 'progress'; positionSec: number }
  /** `targetSec` is what was asked for, not where the surface landed. */
  | { type: 'seeked'; targetSec: number }
  | { type: 'ended' }
  /** Audio focus was lost, or headphones were unplugged. */
  | { type: 'interrupted' }
  | { type: 'failed' };
