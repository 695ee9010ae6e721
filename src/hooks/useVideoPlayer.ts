import { useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { selectInterrupted } from '../redux/slices/playtimeSlice';
import type { Playback } from '../rules/playback';
import { videoPlayer, type VideoPlayer } from '../services/videoPlayer';
import type { MediaItem } from '../types/media';
import { useStoreSelector } from './useStore';

/** A new player for each video, so that one page's late events never reach the next. Null for a photo. */
export function useVideoPlayer(item: MediaItem | undefined) {
  const player = useMemo(
    () => (item?.type === 'video' ? videoPlayer(item.durationSec ?? 0) : null),
    [item],
  );
  const interrupted = useStoreSelector(selectInterrupted);
  useLayoutEffect(() => {
    if (interrupted) {
      player?.send({ type: 'interrupted' });
    }
  }, [player, interrupted]);
  return player;
}

/** Renders only when the picked value changes. */
export const usePlayback = <T>(
  player: VideoPlayer,
  pick: (state: Playback) => T,
) => useSyncExternalStore(player.watch, () => pick(player.current()));
