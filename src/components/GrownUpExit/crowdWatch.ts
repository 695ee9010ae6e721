import type { GestureResponderEvent } from 'react-native';

/**
 * Whether the last finger to land, anywhere on the screen, had company. Each
 * touch event lists every finger, so there is no count to drift.
 */
export function crowdWatch() {
  let crowded = false;
  let notify = () => {};
  return {
    onTouchStart({ nativeEvent }: GestureResponderEvent) {
      crowded = nativeEvent.touches.length > 1;
      notify();
    },
    isCrowded: () => crowded,
    watch(watcher: () => void) {
      notify = watcher;
      return () => {
        notify = () => {};
      };
    },
  };
}

export type CrowdWatch = ReturnType<typeof crowdWatch>;
