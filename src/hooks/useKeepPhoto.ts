import { useState } from 'react';
import { keepChildPhoto } from '../redux/thunks/media';
import type { Addition } from '../services/media/mediaLibrary';
import type { Incoming } from '../services/media/staging';
import { useOneAtATime } from './useOneAtATime';
import { useStoreDispatch } from './useStore';
import { useTimeout } from './useTimeout';

const GLIMPSE_MS = 1400;

/** Saves a child's picture, and holds the result for a glimpse. Until that is over, `keep` does nothing. */
export function useKeepPhoto(source: 'child_camera' | 'doodle') {
  const dispatch = useStoreDispatch();
  const { run, busy } = useOneAtATime();
  const [glimpse, setGlimpse] = useState<Addition | null>(null);
  useTimeout(() => setGlimpse(null), glimpse ? GLIMPSE_MS : null);

  function keep(make: () => Promise<Incoming>, onKept?: () => void) {
    if (!glimpse) {
      run(async () => {
        const addition = await dispatch(keepChildPhoto(source, await make()));
        setGlimpse(addition);
        if ('item' in addition) {
          onKept?.();
        }
      });
    }
  }

  return { keep, busy, glimpse };
}
