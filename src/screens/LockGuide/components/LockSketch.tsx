import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import {
  BATTERY_COLOURS,
  DAY,
  HUES,
  type Palette,
} from '../../../constants/palette';
import { FONT } from '../../../constants/typography';
import { usePalette } from '../../../hooks/usePalette';
import { range } from '../../../utils/lists';
import type { LockScene } from '../lockGuides';

const { amber, green } = BATTERY_COLOURS;
const PEN = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const caption = (
  words: string,
  x: number,
  y: number,
  size: number,
  fill: string,
) => (
  <Text x={x} y={y} fontFamily={FONT.semiBold} fontSize={size} fill={fill}>
    {words}
  </Text>
);

const sleepyFace = (y: number, palette: Palette) => (
  <Path
    d={`M92 ${y}q10 10 20 0m16 0q10 10 20 0m-37 22q9 9 18 0`}
    {...PEN}
    stroke={palette.accent}
    strokeWidth={4}
  />
);

const triplePress = (
  <>
    <Rect x={186} y={56} width={8} height={40} rx={3} fill={amber} />
    <Circle cx={217} cy={76} r={18} fill={amber} />
    {caption('×3', 208, 82, 17, DAY.ink)}
  </>
);

function onScreen(scene: LockScene, palette: Palette) {
  switch (scene.kind) {
    case 'menu':
    case 'switch':
      return (
        <>
          {caption(scene.heading, 66, 52, 14, palette.ink)}
          {[62, 128, 156].map(y => (
            <Rect
              key={y}
              x={63}
              y={y}
              width={114}
              height={22}
              rx={7}
              fill={palette.line}
            />
          ))}
          <Rect
            x={63}
            y={91}
            width={114}
            height={30}
            rx={8}
            {...PEN}
            stroke={amber}
            strokeWidth={3}
          />
          {caption(scene.row, 70, 110, 10.5, palette.ink)}
          {scene.kind === 'menu' ? (
            <Path
              d="M163 101l5 5-5 5"
              {...PEN}
              stroke={palette.ink}
              strokeWidth={2}
            />
          ) : (
            <>
              <Rect x={147} y={99} width={25} height={14} rx={7} fill={green} />
              <Circle cx={165} cy={106} r={5.5} fill={palette.knob} />
            </>
          )}
        </>
      );
    case 'sideButton':
      return (
        <>
          {sleepyFace(92, palette)}
          {triplePress}
        </>
      );
    case 'passcode':
      return (
        <>
          {range(4).map(dot => (
            <Circle
              key={dot}
              cx={96 + dot * 16}
              cy={56}
              r={4.5}
              fill={palette.accent}
            />
          ))}
          {range(9).map(key => (
            <Circle
              key={key}
              cx={88 + (key % 3) * 32}
              cy={90 + Math.floor(key / 3) * 32}
              r={13}
              fill={palette.line}
            />
          ))}
          {triplePress}
        </>
      );
    case 'recents':
      return (
        <>
          <Rect
            x={74}
            y={56}
            width={92}
            height={140}
            rx={12}
            fill={palette.tints.violet.fill}
          />
          {sleepyFace(132, palette)}
          <Circle
            cx={120}
            cy={54}
            r={13}
            fill={palette.hero}
            stroke={amber}
            strokeWidth={3}
          />
          <Rect
            x={115}
            y={46}
            width={10}
            height={16}
            rx={3}
            fill={HUES.purple.pastel}
          />
          <Rect x={90} y={76} width={60} height={28} rx={14} fill={amber} />
          {caption('Pin', 109, 95, 15, DAY.ink)}
        </>
      );
    case 'swipeUp':
      return (
        <>
          <Path
            d="M120 156V76m-16 16l16-16 16 16"
            {...PEN}
            stroke={amber}
            strokeWidth={6}
          />
          <Circle cx={120} cy={156} r={13} fill={amber} />
          {caption('and hold', 93, 60, 14, palette.ink)}
        </>
      );
  }
}

/** The top of a phone, with what to touch picked out in amber. */
export function LockSketch({
  scene,
  height,
}: {
  scene: LockScene;
  height: number;
}) {
  const palette = usePalette();
  return (
    <Svg viewBox="0 0 240 180" width={(height * 4) / 3} height={height}>
      <Rect
        x={54}
        y={16}
        width={132}
        height={200}
        rx={22}
        fill={palette.card}
        stroke={palette.accent}
        strokeWidth={4}
      />
      <Rect x={106} y={24} width={28} height={6} rx={3} fill={palette.line} />
      <G key={scene.kind}>{onScreen(scene, palette)}</G>
    </Svg>
  );
}
