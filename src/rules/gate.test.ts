import fc from 'fast-check';
import { anyRandom } from '../../test/unit/arbitraries';
import {
  afterWrongAnswer,
  answerTo,
  lockoutLeft,
  nextProblem,
  onOtherClock,
  OPEN_GATE,
} from './gate';

const DAY = 86_400_000;

test('every answer has two digits, and differs from the one before', () => {
  fc.assert(
    fc.property(anyRandom, random => {
      const first = nextProblem(null, random);
      const second = nextProblem(first, random);
      expect(String(answerTo(second))).toMatch(/^\d\d$/);
      expect(answerTo(second)).not.toBe(answerTo(first));
    }),
    { numRuns: 500 },
  );
});

test('the third wrong answer locks for 30 seconds', () => {
  const twice = afterWrongAnswer(afterWrongAnswer(OPEN_GATE, 0), 0);
  expect(twice.lockedUntil).toBeNull();
  expect(afterWrongAnswer(twice, 500).lockedUntil).toBe(30_500);
});

test('a restart carries over what is left of a lockout, and no clock makes that over 30 seconds', () => {
  const stored = onOtherClock(
    { failCount: 3, lockedUntil: 30_000 },
    0,
    10 * DAY,
  );
  const leftAt = (wallClock: number) =>
    lockoutLeft(onOtherClock(stored, wallClock, 7), 7);
  expect(leftAt(10 * DAY + 12_000)).toBe(18_000);
  expect(leftAt(9 * DAY)).toBe(30_000);
  expect(leftAt(11 * DAY)).toBe(0);
});
