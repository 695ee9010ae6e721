import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useStoreSelector } from './useStore';

export const useReducedMotion = () =>
  useStoreSelector(state => state.lifecycle.reducedMotion);

export const glide = (
  value: Animated.Value,
  toValue: number,
  duration: number,
) =>
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.quad),
    useNativeDriver: true,
  });

/** Maps a value that runs from 0 to 1 evenly onto `outputs`. */
export const through = (value: Animated.Value, outputs: number[] | string[]) =>
  value.interpolate({
    inputRange: outputs.map((_, index) => index / (outputs.length - 1)),
    outputRange: outputs,
  });

/** Glides between 0 and 1 as `on` changes. */
export function useGlide(on: boolean, ms: number) {
  const [value] = useState(() => new Animated.Value(Number(on)));
  const still = useReducedMotion();
  useEffect(() => {
    const motion = glide(value, Number(on), still ? 0 : ms);
    motion.start();
    return motion.stop;
  }, [value, on, ms, still]);
  return value;
}

/** Swings from 0 to 1 and back every `ms`, for as long as it is `on`. */
export function useSway(on: boolean, ms: number, times = -1) {
  const [value] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  useEffect(() => {
    if (!on || still) {
      return;
    }
    const swing = Animated.timing(value, {
      toValue: 1,
      duration: ms / 2,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
    });
    const motion = Animated.loop(
      Animated.sequence([swing, glide(value, 0, ms / 2)]),
      {
        iterations: times,
      },
    );
    motion.start();
    return () => {
      motion.stop();
      value.setValue(0);
    };
  }, [value, on, ms, times, still]);
  return value;
}
