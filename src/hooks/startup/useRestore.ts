import { useEffect } from 'react';
import { restoreApp } from '../../redux/thunks/restore';
import { useStoreDispatch, useStoreSelector } from '../useStore';

/** Reads the stored records, and says when that is done. */
export function useRestore() {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    dispatch(restoreApp());
  }, [dispatch]);
  return useStoreSelector(state => state.lifecycle.restored);
}
