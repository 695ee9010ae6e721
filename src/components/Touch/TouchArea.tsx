import { useLayoutEffect, useMemo, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useManualGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import type { Point } from '../../types/geometry';
import { monotonicNow } from '../../utils/clock';
import { useTouchGuard } from './touchGuard';

/** `x` and `y` are within the area. */
export interface Finger extends Point {
  id: number;
  /** How far it is from where it landed. */
  travel: Point;
}

export interface FingerHandlers {
  onDown?(finger: Finger): void;
  onMove?(finger: Finger): void;
  /** Follows every `onDown`. `lifted` is false if the touch was cancelled or disowned. */
  onEnd?(finger: Finger, lifted: boolean): void;
}

/**
 * Reports every finger by its id. Its gesture never activates, so it never
 * cancels another, and a resting thumb blocks nothing.
 */
export function TouchArea({
  onDown,
  onMove,
  onEnd,
  ...view
}: FingerHandlers & ViewProps) {
  const guard = useTouchGuard();
  const handlers = useRef<FingerHandlers>({});
  useLayoutEffect(() => {
    handlers.current = { onDown, onMove, onEnd };
    return () => {
      handlers.current = {};
    };
  });

  const callbacks = useMemo(() => {
    const landings = new Map<number, Point & { at: number }>();

    const follow =
      (change: 'moved' | 'lifted' | 'cancelled') =>
      ({ changedTouches }: GestureTouchEvent) => {
        for (const { id, x, y, absoluteX, absoluteY } of changedTouches ?? []) {
          const landing = landings.get(id);
          if (!landing) {
            continue;
          }
          const travel = { x: absoluteX - landing.x, y: absoluteY - landing.y };
          const admitted = guard.admits(landing.at);
          if (admitted && change === 'moved') {
            handlers.current.onMove?.({ id, x, y, travel });
          } else {
            landings.delete(id);
            handlers.current.onEnd?.(
              { id, x, y, travel },
              admitted && change === 'lifted',
            );
          }
        }
      };

    return {
      onTouchesDown({ changedTouches }: GestureTouchEvent) {
        for (const { id, x, y, absoluteX, absoluteY } of changedTouches) {
          const at = monotonicNow();
          if (guard.admits(at)) {
            landings.set(id, { x: absoluteX, y: absoluteY, at });
            handlers.current.onDown?.({ id, x, y, travel: { x: 0, y: 0 } });
          }
        }
      },
      onTouchesMove: follow('moved'),
      onTouchesUp: follow('lifted'),
      onTouchesCancel: follow('cancelled'),
    };
  }, [guard]);

  return (
    <GestureDetector gesture={useManualGesture(callbacks)}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
