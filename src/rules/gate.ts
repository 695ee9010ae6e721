import { clamp } from '../utils/clamp';
import { cycle } from '../utils/lists';
import type { Random } from '../utils/random';

export const TRIES = 3;
const LOCKOUT_MS = 30_000;
export const ANSWER_DIGITS = 2;

export interface Problem {
  left: number;
  right: number;
}

export interface Gate {
  failCount: number;
  /** Monotonic in memory, and milliseconds since 1970 in storage. */
  lockedUntil: number | null;
}

export const OPEN_GATE: Gate = { failCount: 0, lockedUntil: null };

export const answerTo = ({ left, right }: Problem) => left * right;

const FACTORS = [3, 4, 5, 6, 7, 8, 9];
const PROBLEMS = FACTORS.flatMap(left =>
  FACTORS.map(right => ({ left, right })),
).filter(problem => String(answerTo(problem)).length === ANSWER_DIGITS);

/** Never has the answer of the one before, so copying a parent's fingers fails. */
export function nextProblem(previous: Problem | null, random: Random) {
  const fresh = PROBLEMS.filter(
    problem => !previous || answerTo(problem) !== answerTo(previous),
  );
  return cycle(fresh, Math.floor(random() * fresh.length));
}

export function afterWrongAnswer(gate: Gate, now: number): Gate {
  const failCount = gate.failCount + 1;
  return {
    failCount,
    lockedUntil: failCount >= TRIES ? now + LOCKOUT_MS : null,
  };
}

export const lockoutLeft = ({ lockedUntil }: Gate, now: number) =>
  clamp((lockedUntil ?? now) - now, 0, LOCKOUT_MS);

/** Carries what is left of a lockout from one clock to another. */
export const onOtherClock = (
  gate: Gate,
  now: number,
  otherNow: number,
): Gate => ({
  failCount: gate.failCount,
  lockedUntil:
    gate.lockedUntil === null ? null : otherNow + lockoutLeft(gate, now),
});
