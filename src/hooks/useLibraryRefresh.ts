import { useEffect } from 'react';
import { refreshLibrary } from '../redux/thunks/media';
import { useStoreDispatch } from './useStore';

/** Free space changes outside the app, so a screen that depends on it asks again. */
export function useLibraryRefresh() {
  const dispatch = useStoreDispatch();
  useEffect(() => dispatch(refreshLibrary()), [dispatch]);
}
