import Svg, { Circle, Rect } from 'react-native-svg';
import { BATTERY_COLOURS } from '../../../constants/palette';
import { usePalette } from '../../../hooks/usePalette';

const FRAME = { width: 56, height: 76 };

export function BatterySketch() {
  const { accent } = usePalette();
  return (
    <Svg {...FRAME}>
      <Rect
        x={2}
        y={23}
        width={47}
        height={30}
        rx={9}
        fill="none"
        stroke={accent}
        strokeWidth={3}
      />
      <Rect x={52} y={33} width={4} height={10} rx={2} fill={accent} />
      <Rect
        x={6.5}
        y={27.5}
        width={26}
        height={21}
        rx={5}
        fill={BATTERY_COLOURS.green}
      />
    </Svg>
  );
}

export function CornerSketch() {
  const { accent } = usePalette();
  return (
    <Svg {...FRAME}>
      <Rect
        x={6}
        y={6}
        width={42}
        height={68}
        rx={10}
        fill="none"
        stroke={accent}
        strokeWidth={3}
      />
      <Circle
        cx={38}
        cy={16}
        r={16}
        fill={BATTERY_COLOURS.amber}
        opacity={0.35}
      />
      <Circle cx={38} cy={16} r={7} fill={BATTERY_COLOURS.amber} />
    </Svg>
  );
}
