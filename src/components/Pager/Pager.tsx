import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { glide, useReducedMotion } from '../../hooks/useMotion';
import type { Size } from '../../types/geometry';
import { clamp } from '../../utils/clamp';
import { TouchArea, type Finger } from '../Touch/TouchArea';

/** A drag this long turns the page, at any speed. */
export const SWIPE_DISTANCE = 60;
const SWIPE_STARTS = 16;
const PALM_FINGERS = 3;
const PAGE_GAP = 24;

export interface Pages {
  count: number;
  index: number;
  onTurn(index: number): void;
}

interface Props extends Pages {
  size: Size;
  children(index: number): ReactNode;
}

/** Pages side by side. The neighbours exist only while it moves. */
export function Pager({ count, index, onTurn, size, children }: Props) {
  const [position] = useState(() => new Animated.Value(index));
  const [dragging, setDragging] = useState(false);
  const [restingOn, setRestingOn] = useState<number | null>(index);
  const hand = useRef({
    down: new Set<number>(),
    swiper: null as number | null,
    palm: false,
  }).current;
  const still = useReducedMotion();
  const stride = size.width + PAGE_GAP;

  useEffect(() => {
    if (!dragging && restingOn !== index) {
      setRestingOn(null);
      const motion = glide(position, index, still ? 0 : 220);
      motion.start(({ finished }) => finished && setRestingOn(index));
      return motion.stop;
    }
  }, [position, index, dragging, restingOn, still]);

  function letGo() {
    hand.swiper = null;
    setDragging(false);
  }

  function onDown({ id }: Finger) {
    hand.down.add(id);
    hand.palm = hand.down.size >= PALM_FINGERS;
    if (hand.palm) {
      letGo();
    }
  }

  function onMove({ id, travel }: Finger) {
    // The first finger to travel swipes, so a resting thumb is no hindrance.
    if (
      hand.swiper === null &&
      !hand.palm &&
      Math.abs(travel.x) > SWIPE_STARTS
    ) {
      hand.swiper = id;
      setDragging(true);
      setRestingOn(null);
    }
    if (hand.swiper === id) {
      position.setValue(
        clamp(index - clamp(travel.x / stride, -1, 1), -0.1, count - 0.9),
      );
    }
  }

  function onEnd({ id, travel }: Finger, lifted: boolean) {
    hand.down.delete(id);
    if (hand.swiper === id) {
      letGo();
      if (lifted && Math.abs(travel.x) >= SWIPE_DISTANCE) {
        onTurn(clamp(index - Math.sign(travel.x), 0, count - 1));
      }
    }
  }

  const mounted = restingOn === index ? [index] : [index - 1, index, index + 1];
  return (
    <TouchArea
      style={[styles.window, size]}
      onDown={onDown}
      onMove={onMove}
      onEnd={onEnd}
    >
      {mounted
        .filter(page => page >= 0 && page < count)
        .map(page => {
          const translateX = position.interpolate({
            inputRange: [page, page + 1],
            outputRange: [0, -stride],
          });
          return (
            <Animated.View
              key={page}
              aria-hidden={page !== index}
              style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}
            >
              {children(page)}
            </Animated.View>
          );
        })}
    </TouchArea>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
