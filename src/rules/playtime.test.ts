import fc from 'fast-check';
import { sessionOf } from '../../test/unit/sessions';
import {
  advancePlaytime,
  asSaved,
  batteryLevel,
  chargeOf,
  msToNextTick,
  NO_PLAYTIME,
  type PauseReason,
  type PlaytimeEvent,
} from './playtime';

const begun = (seconds: number) =>
  advancePlaytime(
    NO_PLAYTIME,
    { type: 'begin', session: sessionOf(seconds) },
    0,
  );
const after = (seconds: number, ...events: [number, PlaytimeEvent][]) =>
  events.reduce(
    (state, [now, event]) => advancePlaytime(state, event, now),
    begun(seconds),
  );

const OPEN_GATE = { type: 'pause', reason: 'gate' } as const;
const anyMs = (most: number) =>
  fc.noBias(fc.nat(most * 7)).map(sevenths => sevenths / 7);

test('over an hour with 100 interruptions the battery stays within 100 ms of the truth, and never rises', () => {
  const interruption = fc.record({
    ticksBefore: fc.array(anyMs(12_000), { maxLength: 8 }),
    reasons: fc.shuffledSubarray<PauseReason>(
      ['background', 'unfocused', 'gate'],
      { minLength: 1 },
    ),
    gap: anyMs(8000),
  });
  fc.assert(
    fc.property(
      fc.array(interruption, { minLength: 100, maxLength: 100 }),
      interruptions => {
        let state = begun(3600);
        let now = 0;
        let ran = 0;
        let worst = 0;
        let rose = false;
        const held = new Set<PauseReason>();
        const step = (ms: number, event: PlaytimeEvent) => {
          const before = state.session!.remainingMs;
          now += ms;
          ran += held.size === 0 ? ms : 0;
          if ('reason' in event) {
            held[event.type === 'pause' ? 'add' : 'delete'](event.reason);
          }
          state = advancePlaytime(state, event, now);
          worst = Math.max(
            worst,
            Math.abs(state.session!.remainingMs - Math.max(0, 3_600_000 - ran)),
          );
          rose ||= state.session!.remainingMs > before;
        };

        for (const { ticksBefore, reasons, gap } of interruptions) {
          ticksBefore.forEach(ms => step(ms, { type: 'tick' }));
          [...reasons, reasons[0]].forEach(reason =>
            step(gap, { type: 'pause', reason }),
          );
          step(gap, { type: 'tick' });
          reasons.forEach(reason => step(gap, { type: 'resume', reason }));
        }
        step(Math.max(0, 3_600_001 - ran), { type: 'tick' });

        expect(worst).toBeLessThan(100);
        expect(rose).toBe(false);
        expect(state.session!.state).toBe('asleep');
      },
    ),
    { numRuns: 30 },
  );
});

test('any event that arrives after the time is up finds the phone asleep', () => {
  expect(after(60, [61_000, OPEN_GATE]).session).toMatchObject({
    state: 'asleep',
    remainingMs: 0,
  });
});

test.each([
  ['end', 'ended'],
  ['sleepNow', 'asleep'],
] as const)('%s works only through the gate, and closes it', (type, state) => {
  expect(after(60, [1000, { type }]).session!.state).toBe('running');
  expect(after(60, [1000, OPEN_GATE], [2000, { type }])).toMatchObject({
    session: { state },
    pauses: [],
  });
});

test('a second start does not refill a live or sleeping battery', () => {
  const again = { type: 'begin', session: sessionOf(300) } as const;
  expect(after(60, [10_000, again]).session!.remainingMs).toBe(50_000);
  expect(after(60, [70_000, again]).session!.state).toBe('asleep');
});

test('a kill at any moment before the next tick wins no time, and loses at most a second', () => {
  fc.assert(
    fc.property(anyMs(59_000), fc.nat(100), (savedAt, percent) => {
      const session = after(60, [savedAt, { type: 'tick' }]).session!;
      const truth = Math.max(
        0,
        session.remainingMs - (msToNextTick(session) * percent) / 100,
      );
      expect(asSaved(session).remainingMs).toBeLessThanOrEqual(truth);
      expect(asSaved(session).remainingMs).toBeGreaterThanOrEqual(truth - 1000);
    }),
  );
});

test.each([
  [47_999, 'green'],
  [48_000, 'amber'],
  [53_999, 'amber'],
  [54_000, 'red'],
])('%i ms into a minute the battery is %s', (ms, level) => {
  expect(
    batteryLevel(chargeOf(after(60, [ms, { type: 'tick' }]).session!)),
  ).toBe(level);
});
