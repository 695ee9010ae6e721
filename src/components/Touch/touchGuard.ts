import { createContext, use } from 'react';
import { monotonicNow } from '../../utils/clock';

export const SETTLE_MS = 400;

/** Keeps the taps that changed a screen from landing on the next one. */
export function touchGuard() {
  let openAt = -Infinity;
  let shut = false;
  const settle = () => {
    openAt = monotonicNow() + SETTLE_MS;
  };
  return {
    /** Disowns the fingers that are down, and ignores new ones for a moment. */
    settle,
    setShut(next: boolean) {
      shut = next;
      settle();
    },
    admits: (downAt: number) => !shut && downAt >= openAt,
  };
}

/** Outside the child shell nothing settles the guard, so it admits every touch. */
export const TouchGuardContext = createContext(touchGuard());
export const useTouchGuard = () => use(TouchGuardContext);
