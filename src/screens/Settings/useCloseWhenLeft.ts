import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import type { StoreState } from '../../redux/state';

/** Whoever picks the phone up next has not passed the Grown-up Check. */
export function useCloseWhenLeft(close: () => void) {
  // Read from the store, because the app can be gone before a trip's start has rendered.
  const store = useStore<StoreState>();
  const onLeft = useEffectEvent(close);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background' && !store.getState().lifecycle.onTrip) {
        onLeft();
      }
    });
    return () => subscription.remove();
  }, [store]);
}
