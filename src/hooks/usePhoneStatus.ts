import { useCallback, useEffect, useState } from 'react';
import { selectInterrupted } from '../redux/slices/playtimeSlice';
import { readLock } from '../redux/thunks/playtime';
import type { CameraAccess } from '../services/CameraService';
import { useServices } from './useServices';
import { useStoreDispatch, useStoreSelector } from './useStore';

/** Something that can be changed outside the app, read again on every return to it. */
function usePhoneStatus<T>(read: () => Promise<T>) {
  const [status, setStatus] = useState<T | null>(null);
  const interrupted = useStoreSelector(selectInterrupted);
  const refresh = useCallback(() => read().then(setStatus), [read]);
  useEffect(() => {
    if (!interrupted) {
      refresh();
    }
  }, [refresh, interrupted]);
  return [status, refresh] as const;
}

export function useCameraAccess() {
  const { camera } = useServices();
  return usePhoneStatus(
    useCallback(
      () => camera.access().catch((): CameraAccess => 'noCamera'),
      [camera],
    ),
  );
}

export function useLockStatus() {
  const dispatch = useStoreDispatch();
  return usePhoneStatus(useCallback(() => dispatch(readLock()), [dispatch]))[0];
}
