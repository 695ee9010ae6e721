import fc from 'fast-check';
import type { Random } from '../../src/utils/random';

export const anyRandom = fc.infiniteStream(fc.noBias(fc.nat(9999))).map(
  (numbers): Random =>
    () =>
      numbers.next().value / 10_000,
);

/** From the smallest phone with a notch to a large tablet. */
export const anyStage = fc.record({
  width: fc.integer({ min: 304, max: 950 }),
  height: fc.integer({ min: 420, max: 1200 }),
});
