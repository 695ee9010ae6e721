import type { Session } from '../types/session';

export type PauseReason = 'background' | 'unfocused' | 'gate';

export interface Playtime {
  session: Session | null;
  /** While running, the monotonic time at which `remainingMs` was true. */
  anchor: number | null;
  pauses: PauseReason[];
}

export type PlaytimeEvent =
  | { type: 'begin'; session: Session }
  | { type: 'tick' }
  | { type: 'pause' | 'resume'; reason: PauseReason }
  | { type: 'sleepNow' }
  | { type: 'end' };

export const NO_PLAYTIME: Playtime = {
  session: null,
  anchor: null,
  pauses: [],
};

const TICK_MS = 1000;

export const isAwake = (session: Session | null) =>
  session?.state === 'running' || session?.state === 'paused';

/** Every event first banks the time that has passed, so ticks may be late, doubled or missing. */
export function advancePlaytime(
  playtime: Playtime,
  event: PlaytimeEvent,
  now: number,
): Playtime {
  return settle(apply(settle(playtime, now), event), now);
}

function settle(playtime: Playtime, now: number): Playtime {
  const { session, anchor, pauses } = playtime;
  if (!session || !isAwake(session)) {
    return playtime;
  }
  const remainingMs = Math.max(
    0,
    session.remainingMs - (now - (anchor ?? now)),
  );
  const awake = pauses.length > 0 ? 'paused' : 'running';
  const state = remainingMs === 0 ? 'asleep' : awake;
  return {
    session: { ...session, remainingMs, state },
    anchor: state === 'running' ? now : null,
    pauses,
  };
}

function apply(playtime: Playtime, event: PlaytimeEvent): Playtime {
  const { session, pauses } = playtime;
  const current = session?.state === 'ended' ? null : session;
  const without = (reason: PauseReason) => pauses.filter(p => p !== reason);
  const leaveGate = (change: Partial<Session>) =>
    current && pauses.includes('gate')
      ? {
          ...playtime,
          session: { ...current, ...change },
          pauses: without('gate'),
        }
      : playtime;

  switch (event.type) {
    case 'begin':
      return current ? playtime : { ...playtime, session: event.session };
    case 'tick':
      return playtime;
    case 'pause':
      return { ...playtime, pauses: [...without(event.reason), event.reason] };
    case 'resume':
      return { ...playtime, pauses: without(event.reason) };
    case 'sleepNow':
      return leaveGate({ remainingMs: 0 });
    case 'end':
      return leaveGate({ state: 'ended' });
  }
}

export const tickIsOverdue = ({ anchor }: Playtime, now: number) =>
  anchor !== null && now - anchor > 2 * TICK_MS;

/** Ticks land on the battery's whole seconds, so the last one lands on zero. */
export const msToNextTick = ({ remainingMs }: Session) =>
  Math.ceil(remainingMs % TICK_MS) || TICK_MS;

/** A running session is saved as it will be at its next tick, so killing the app never wins time. */
export const asSaved = (session: Session): Session =>
  session.state === 'running'
    ? {
        ...session,
        remainingMs: Math.max(0, session.remainingMs - msToNextTick(session)),
      }
    : session;

/** From 1 down to 0. */
export const chargeOf = ({ remainingMs, durationSec }: Session) =>
  Math.ceil(remainingMs / 1000) / durationSec;

export function batteryLevel(charge: number) {
  if (charge <= 0.1) {
    return 'red';
  }
  return charge <= 0.2 ? 'amber' : 'green';
}
