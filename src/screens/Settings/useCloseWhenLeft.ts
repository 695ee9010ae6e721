import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useStoreSelector } from '../../hooks/useStore';

/** Whoever picks the phone up next has not passed the Grown-up Check. */
export function useCloseWhenLeft(close: () => void) {
  const onTrip = useStoreSelector(state => state.lifecycle.onTrip);
  const onLeft = useEffectEvent(() => onTrip || close());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background') {
        onLeft();
      }
    });
    return () => subscription.remove();
  }, []);
}
