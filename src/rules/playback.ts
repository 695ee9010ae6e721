import type { Seek, SurfaceEvent } from '../types/playback';
import { clamp } from '../utils/clamp';

export interface Playback {
  phase: 'loading' | 'paused' | 'playing' | 'ended' | 'failed';
  durationSec: number;
  /** Where the handle is. */
  positionSec: number;
  /** A tap asked for play, and it is waiting for a load, a finger or a seek. */
  wish: boolean;
  scrubbing: boolean;
  /** The seek in flight. A new object is the command to seek. */
  seek: Seek | null;
  /** Where the surface is known to stand, so that a seek to it can be skipped. */
  landed: Seek | null;
  onPoster: boolean;
  /** Counts surfaces: trying again after a failure mounts a new one. */
  attempt: number;
}

export type PlaybackEvent =
  | SurfaceEvent
  | { type: 'toggle' }
  | { type: 'scrub'; fraction: number }
  | { type: 'release' }
  | { type: 'timedOut' };

const LOAD_MS = 10_000;
const SEEK_MS = 1000;
const LAST_FRAME_MS = 1500;
const SAME_SEC = 0.005;
const AT_END_SEC = 0.05;

export const openPlayback = (durationSec: number): Playback => ({
  phase: 'loading',
  durationSec,
  positionSec: 0,
  wish: false,
  scrubbing: false,
  seek: null,
  landed: { targetSec: 0, exact: true },
  onPoster: true,
  attempt: 0,
});

/** Whether the button offers pause. */
export const meansToPlay = (state: Playback) =>
  state.phase === 'playing' || state.wish;

export const playedFraction = ({ positionSec, durationSec }: Playback) =>
  durationSec > 0 ? positionSec / durationSec : 0;

const inLastSecond = (state: Playback) =>
  state.durationSec - state.positionSec < 1;

/** How long the surface may stay silent. The wait starts again when `awaited` changes. */
export function patience(
  state: Playback,
): { awaited: unknown; ms: number } | null {
  if (state.seek) {
    return { awaited: state.seek, ms: SEEK_MS };
  }
  if (state.phase === 'loading') {
    return { awaited: state.phase, ms: LOAD_MS };
  }
  if (state.phase === 'playing') {
    return {
      awaited: state.positionSec,
      ms: inLastSecond(state) ? LAST_FRAME_MS : LOAD_MS,
    };
  }
  return null;
}

export const advancePlayback = (state: Playback, event: PlaybackEvent) =>
  catchUp(apply(state, event));

const halted = (state: Playback, wish: boolean): Playback => ({
  ...state,
  phase: state.phase === 'playing' ? 'paused' : state.phase,
  wish,
});

const ended = (state: Playback): Playback => ({
  ...state,
  phase: 'ended',
  positionSec: state.durationSec,
  wish: false,
});

/** A handle that was left at the very end is an ending like any other. */
function restingAtHandle(state: Playback) {
  const { phase, scrubbing, positionSec, durationSec } = state;
  const atEnd = positionSec > Math.max(0, durationSec - AT_END_SEC);
  return phase === 'paused' && !scrubbing && atEnd ? ended(state) : state;
}

/** The surface reached the end by itself, so it needs no seek to get there. */
const playedOut = (state: Playback): Playback => ({
  ...ended(state),
  landed: { targetSec: state.durationSec, exact: true },
});

const failed = ({ durationSec, attempt }: Playback): Playback => ({
  ...openPlayback(durationSec),
  phase: 'failed',
  attempt,
});

const landed = (state: Playback): Playback => ({
  ...state,
  seek: null,
  landed: state.seek,
});

const same = (a: number, b: number) => Math.abs(a - b) < SAME_SEC;

function apply(state: Playback, event: PlaybackEvent): Playback {
  const { phase, seek, scrubbing, durationSec } = state;
  if (phase === 'failed') {
    return event.type === 'toggle'
      ? { ...openPlayback(durationSec), wish: true, attempt: state.attempt + 1 }
      : state;
  }

  switch (event.type) {
    case 'toggle':
      return phase === 'ended'
        ? { ...state, phase: 'paused', positionSec: 0, wish: true }
        : halted(state, !meansToPlay(state));
    case 'scrub':
      return {
        ...state,
        phase: phase === 'loading' ? phase : 'paused',
        wish: meansToPlay(state),
        scrubbing: true,
        positionSec: clamp(event.fraction, 0, 1) * durationSec,
      };
    case 'release':
      return scrubbing
        ? restingAtHandle({ ...state, scrubbing: false })
        : state;
    case 'interrupted':
      return halted(state, false);
    case 'loaded': {
      if (phase !== 'loading') {
        return state;
      }
      const known = Number.isFinite(event.durationSec) && event.durationSec > 0;
      const length = known ? event.durationSec : durationSec;
      return restingAtHandle({
        ...state,
        phase: 'paused',
        durationSec: length,
        positionSec: playedFraction(state) * length,
      });
    }
    case 'progress':
      return phase === 'playing'
        ? { ...state, positionSec: clamp(event.positionSec, 0, durationSec) }
        : state;
    case 'seeked':
      return seek && same(seek.targetSec, event.targetSec)
        ? landed(state)
        : state;
    case 'ended':
      // Android answers a seek to the very end with this alone.
      if (seek && same(seek.targetSec, durationSec)) {
        return landed(state);
      }
      return seek || scrubbing || phase === 'loading'
        ? state
        : playedOut(state);
    case 'failed':
      return failed(state);
    case 'timedOut':
      if (seek) {
        return landed(state);
      }
      if (phase === 'playing' && inLastSecond(state)) {
        return playedOut(state);
      }
      return patience(state) ? failed(state) : state;
  }
}

/** Brings the surface to the handle, and only then grants a wish to play. */
function catchUp(state: Playback): Playback {
  const { phase, seek, scrubbing, positionSec } = state;
  if (phase !== 'paused' && phase !== 'ended') {
    return state;
  }
  // Under a finger, one seek is in flight and the handle's position is the one that waits.
  if (seek && scrubbing) {
    return state;
  }
  const heading = seek ?? state.landed;
  const onCourse =
    heading &&
    same(heading.targetSec, positionSec) &&
    (heading.exact || scrubbing);
  // After plain playing the surface is already at the handle, though not on a known spot.
  const movedByHand = heading !== null || scrubbing;
  if (movedByHand && !onCourse) {
    return {
      ...state,
      seek: { targetSec: positionSec, exact: !scrubbing },
      onPoster: false,
    };
  }
  return state.wish && !seek && !scrubbing
    ? { ...state, phase: 'playing', wish: false, landed: null, onPoster: false }
    : state;
}
