import {
  advancePlayback,
  openPlayback,
  patience,
  type PlaybackEvent,
} from '../rules/playback';
import type { SurfaceHandle } from './VideoSurface';

/** Runs the playback rules for one video: sends their seeks and keeps their time-outs. */
export function videoPlayer(durationSec: number) {
  const watchers = new Set<() => void>();
  let state = openPlayback(durationSec);
  let surface: SurfaceHandle | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer() {
    const wait = patience(state);
    clearTimeout(timer);
    if (wait && surface) {
      timer = setTimeout(() => send({ type: 'timedOut' }), wait.ms);
    }
  }

  function send(event: PlaybackEvent) {
    const before = state;
    state = advancePlayback(before, event);
    if (patience(state)?.awaited !== patience(before)?.awaited) {
      restartTimer();
    }
    if (state.seek && state.seek !== before.seek) {
      surface?.seek(state.seek);
    }
    watchers.forEach(watcher => watcher());
  }

  return {
    send,
    current: () => state,
    /** The surface's ref. Without a surface, no timer runs. */
    attach(handle: SurfaceHandle | null) {
      surface = handle;
      restartTimer();
    },
    watch(watcher: () => void) {
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
  };
}

export type VideoPlayer = ReturnType<typeof videoPlayer>;
