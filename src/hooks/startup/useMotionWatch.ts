import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reducedMotionChanged } from '../../redux/slices/lifecycleSlice';
import { ignore } from '../../utils/promises';
import { useStoreDispatch } from '../useStore';

export function useMotionWatch() {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    const follow = (reduced: boolean) =>
      dispatch(reducedMotionChanged(reduced));
    AccessibilityInfo.isReduceMotionEnabled().then(follow, ignore);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      follow,
    );
    return () => subscription.remove();
  }, [dispatch]);
}
