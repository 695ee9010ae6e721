declare const performance: { now(): number };

/** Milliseconds on a clock that changing the date or time cannot move. */
export const monotonicNow = () => performance.now();
