import { useEffect } from 'react';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { tripChanged } from '../../redux/slices/lifecycleSlice';
import { playtimeEvent } from '../../redux/slices/playtimeSlice';
import { verifyEntitlement } from '../../redux/thunks/purchases';
import type { PauseReason } from '../../rules/playtime';
import { useStoreDispatch } from '../useStore';

/** Pauses the battery whenever the app is not what is in front. */
export function useForegroundWatch() {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    const hold = (reason: PauseReason, held: boolean) =>
      dispatch(playtimeEvent({ type: held ? 'pause' : 'resume', reason }));
    let wasAway = false;

    function follow(status: AppStateStatus) {
      hold('background', status !== 'active');
      if (status === 'active' && wasAway) {
        dispatch(tripChanged(false));
        dispatch(verifyEntitlement());
      }
      wasAway = status === 'background' || (wasAway && status !== 'active');
    }

    // At launch the state can still be unknown, with no change to follow.
    if (['background', 'inactive'].includes(AppState.currentState)) {
      follow(AppState.currentState);
    }
    const subscriptions = [AppState.addEventListener('change', follow)];
    if (Platform.OS === 'android') {
      // The notification shade covers the app without leaving the active state.
      subscriptions.push(
        AppState.addEventListener('blur', () => hold('unfocused', true)),
        AppState.addEventListener('focus', () => hold('unfocused', false)),
      );
    }
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [dispatch]);
}
