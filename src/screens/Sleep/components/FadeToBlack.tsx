import { Canvas, Fill } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TOY } from '../../../constants/palette';
import { useTimeout } from '../../../hooks/useTimeout';
import { clamp } from '../../../utils/clamp';
import { monotonicNow } from '../../../utils/clock';

const STEP_MS = 33;

export function FadeToBlack({
  fromMs,
  untilMs,
}: {
  fromMs: number;
  untilMs: number;
}) {
  const [start] = useState(monotonicNow);
  const [elapsed, setElapsed] = useState(0);
  useTimeout(
    () => setElapsed(monotonicNow() - start),
    elapsed === 0 ? fromMs : STEP_MS,
    elapsed,
  );
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Fill
        color={TOY.black}
        opacity={clamp((elapsed - fromMs) / (untilMs - fromMs), 0, 1)}
      />
    </Canvas>
  );
}
