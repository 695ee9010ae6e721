import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The newest listener is asked first, so call this above the navigator that it overrules. */
export function useSwallowBack() {
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => true,
      );
      return () => subscription.remove();
    }
  }, []);
}
