import fc from 'fast-check';
import {
  advancePlayback,
  meansToPlay,
  openPlayback,
  patience,
  playedFraction,
  type Playback,
  type PlaybackEvent,
} from './playback';

const LOADED = { type: 'loaded', durationSec: 100 } as const;
const TOGGLE = { type: 'toggle' } as const;
const RELEASE = { type: 'release' } as const;
const ENDED = { type: 'ended' } as const;
const TIMED_OUT = { type: 'timedOut' } as const;
const INTERRUPTED = { type: 'interrupted' } as const;
const scrub = (percent: number) =>
  ({ type: 'scrub', fraction: percent / 100 }) as const;
const seeked = (targetSec: number) => ({ type: 'seeked', targetSec }) as const;
const progress = (positionSec: number) =>
  ({ type: 'progress', positionSec }) as const;

const from = (state: Playback, ...events: PlaybackEvent[]) =>
  events.reduce(advancePlayback, state);
const loading = openPlayback(100);
const paused = from(loading, LOADED);
const playing = from(paused, TOGGLE, progress(10));
const ended = from(playing, ENDED);

const anyEvent = fc.oneof(
  fc.constantFrom<PlaybackEvent>(LOADED, TOGGLE, RELEASE),
  fc.constantFrom<PlaybackEvent>(LOADED, ENDED, TIMED_OUT, INTERRUPTED, {
    type: 'failed',
  }),
  ...[scrub, seeked, progress].map(make =>
    fc.constantFrom(0, 25, 50, 100).map(at => make(at)),
  ),
);
const anyEvents = fc.array(anyEvent, { maxLength: 60, size: 'max' });

test('it never plays without a tap that nothing has cancelled since', () => {
  fc.assert(
    fc.property(anyEvents, events => {
      let state = loading;
      let tapped = false;
      for (const event of events) {
        const next = advancePlayback(state, event);
        if (event.type === 'toggle') {
          tapped = !tapped;
        }
        if (
          event.type === 'interrupted' ||
          ['ended', 'failed'].includes(next.phase)
        ) {
          tapped = false;
        }
        state = next;
        expect(meansToPlay(state)).toBe(tapped);
        expect(
          state.phase === 'playing' && (state.scrubbing || state.seek !== null),
        ).toBe(false);
      }
    }),
    { numRuns: 300 },
  );
});

test('the last target wins, whatever answers come late or never', () => {
  const lateAnswers = fc.array(
    fc.oneof(fc.nat(100).map(seeked), fc.nat(100).map(progress)),
  );
  fc.assert(
    fc.property(anyEvents, fc.nat(99), lateAnswers, (before, target, late) => {
      const start = from(loading, ...before, LOADED, INTERRUPTED);
      fc.pre(start.phase !== 'failed');
      const state = from(start, scrub(target), RELEASE, ...late, TIMED_OUT);
      expect(state).toMatchObject({
        phase: 'paused',
        seek: null,
        scrubbing: false,
        landed: { exact: true },
      });
      expect(state.landed!.targetSec).toBeCloseTo(target);
      expect(state.positionSec).toBeCloseTo(target);
    }),
    { numRuns: 300 },
  );
});

test('a video opens paused on its poster', () => {
  expect(paused).toMatchObject({ phase: 'paused', onPoster: true, seek: null });
});

test.each([
  ['playing', playing, 'playing'],
  ['paused', paused, 'paused'],
  ['ended', ended, 'paused'],
])('seeking while %s', (_, state, phase) => {
  expect(from(state, scrub(40), RELEASE, seeked(40))).toMatchObject({
    phase,
    positionSec: 40,
  });
});

test('under a finger one loose seek is in flight, and the latest position follows it', () => {
  const dragged = from(paused, scrub(10), scrub(20), scrub(30));
  expect(dragged).toMatchObject({
    positionSec: 30,
    seek: { targetSec: 10, exact: false },
  });
  expect(from(dragged, seeked(10)).seek).toEqual({
    targetSec: 30,
    exact: false,
  });
});

test('release seeks exactly and at once, and the older answer does not complete it', () => {
  const released = from(
    playing,
    scrub(20),
    scrub(30),
    RELEASE,
    seeked(20),
    progress(11),
    ENDED,
  );
  expect(released).toMatchObject({
    phase: 'paused',
    positionSec: 30,
    seek: { targetSec: 30, exact: true },
  });
});

test('a seek to where the surface already stands is skipped', () => {
  expect(from(paused, scrub(0), RELEASE).seek).toBeNull();
});

test('pausing does not seek', () => {
  expect(from(playing, TOGGLE)).toMatchObject({ phase: 'paused', seek: null });
});

test('an interruption during a scrub clears the wish to resume', () => {
  expect(from(playing, scrub(40), INTERRUPTED, RELEASE, seeked(40)).phase).toBe(
    'paused',
  );
});

test.each([ENDED, TIMED_OUT])(
  'progress that stops short still ends on a full bar: $type',
  event => {
    const state = from(playing, progress(99.4), event);
    expect([state.phase, playedFraction(state), patience(state)]).toEqual([
      'ended',
      1,
      null,
    ]);
  },
);

test('play at the end seeks to the start, and only then plays', () => {
  const again = from(ended, TOGGLE);
  expect(again).toMatchObject({
    phase: 'paused',
    seek: { targetSec: 0, exact: true },
  });
  expect(from(again, seeked(0)).phase).toBe('playing');
});

test('letting go at the very end holds there', () => {
  expect(from(playing, scrub(140), RELEASE, seeked(100)).phase).toBe('ended');
  expect(from(loading, scrub(100), RELEASE, LOADED, seeked(100)).phase).toBe(
    'ended',
  );
});

test('`ended` alone answers a seek to the very end, so dragging back does not wait', () => {
  expect(from(paused, scrub(100), ENDED, scrub(80)).seek).toEqual({
    targetSec: 80,
    exact: false,
  });
});

test('a length that the surface does not know leaves the stored one', () => {
  expect(
    from(loading, { type: 'loaded', durationSec: Infinity }).durationSec,
  ).toBe(100);
});

test('after a failure, play tries again on a new surface', () => {
  expect(from(loading, TIMED_OUT).phase).toBe('failed');
  expect(from(loading, TIMED_OUT, TOGGLE, LOADED)).toMatchObject({
    phase: 'playing',
    attempt: 1,
  });
});
