import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { memo } from 'react';
import { Animated } from 'react-native';
import { BATTERY_COLOURS, TOY } from '../../constants/palette';
import { through, useSway } from '../../hooks/useMotion';
import { useStoreSelector } from '../../hooks/useStore';
import { selectCharge } from '../../redux/slices/playtimeSlice';
import { batteryLevel } from '../../rules/playtime';

const SIZE = { width: 104, height: 48 };
const BODY = { x: 2, y: 2, width: 93, height: 44, r: 13 };
const FULL_WIDTH = 81;

/** The only component that follows the charge, so a tick renders nothing else. */
export const BatteryMeter = memo(function Meter() {
  const charge = useStoreSelector(selectCharge);
  const level = batteryLevel(charge);
  const pulse = useSway(level !== 'green', 2400);
  const colour = BATTERY_COLOURS[level];
  const casing = level === 'green' ? TOY.ink : colour;

  return (
    <Animated.View
      testID="battery"
      accessible
      role="progressbar"
      aria-label="Playtime battery"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(charge * 100)}
      style={{ transform: [{ scale: through(pulse, [1, 1.06]) }] }}
    >
      <Canvas style={SIZE}>
        <RoundedRect {...BODY} color={TOY.paper} />
        <RoundedRect {...BODY} color={casing} style="stroke" strokeWidth={4} />
        <RoundedRect
          x={99}
          y={16}
          width={5}
          height={16}
          r={2.5}
          color={casing}
        />
        <RoundedRect
          x={8}
          y={8}
          width={FULL_WIDTH * charge}
          height={32}
          r={7}
          color={colour}
        />
      </Canvas>
    </Animated.View>
  );
});
