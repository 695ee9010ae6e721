import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Mascot, Picture } from '../../../components/Picture/Picture';
import { TOY } from '../../../constants/palette';
import { through, useGlide, useSway } from '../../../hooks/useMotion';
import { useTimeout } from '../../../hooks/useTimeout';
import { CENTRED } from '../../../utils/shapes';

const YAWN_MS = 1600;

const SKY = [
  { name: 'moon', size: 72, left: '12%', top: '11%' },
  { name: 'star', size: 24, left: '52%', top: '9%' },
  { name: 'star', size: 30, left: '76%', top: '20%' },
  { name: 'star', size: 20, left: '8%', top: '58%' },
  { name: 'star', size: 26, left: '80%', top: '74%' },
  { name: 'star', size: 18, left: '30%', top: '84%' },
] as const;

/** The mascot yawns, and then dozes. */
export function Bedtime() {
  const [dozing, setDozing] = useState(false);
  useTimeout(() => setDozing(true), YAWN_MS);
  const breath = useSway(true, 2 * YAWN_MS);
  const asleep = useGlide(dozing, 1200);

  return (
    <View testID="bedtime" style={styles.sky}>
      {SKY.map(({ name, size, ...place }) => (
        <View key={place.left} style={[styles.inSky, place]}>
          <Picture name={name} size={size} />
        </View>
      ))}
      <Animated.View
        style={{
          transform: [
            { scale: through(breath, [1, 1.06]) },
            { rotate: through(asleep, ['0deg', '-7deg']) },
          ],
        }}
      >
        <Mascot mood={dozing ? 'dozing' : 'yawning'} height={240} />
        <Animated.View style={[styles.snore, { opacity: asleep }]}>
          <Svg width={56} height={64}>
            <Path
              d="M4 44h14L4 60h14M28 6h24L28 32h24"
              fill="none"
              stroke={TOY.moon}
              strokeWidth={5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, ...CENTRED, backgroundColor: TOY.screen },
  inSky: { position: 'absolute' },
  snore: { position: 'absolute', top: -44, right: -36 },
});
