import Lock from 'lucide-react-native/icons/lock';
import { useState, useSyncExternalStore } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DIM, HUES, TOY } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { useGlide } from '../../hooks/useMotion';
import { useTimeout } from '../../hooks/useTimeout';
import { CENTRED, disc } from '../../utils/shapes';
import { spokenButton } from '../Touch/spokenButton';
import { TouchArea, type Finger } from '../Touch/TouchArea';
import type { CrowdWatch } from './crowdWatch';

const HOLD_MS = 3000;
const MOST_DRIFT = 80;

interface Props {
  /** On Sleep the corner shows nothing until it is held. */
  dark: boolean;
  crowd: CrowdWatch;
  onHeld(): void;
}

export function ExitCorner({ dark, crowd, onHeld }: Props) {
  const { top, right } = useSafeAreaInsets();
  const crowded = useSyncExternalStore(crowd.watch, crowd.isCrowded);
  const [finger, setFinger] = useState<Finger | null>(null);
  const holding = finger !== null && !crowded;
  const progress = useGlide(holding, holding ? HOLD_MS : 0);
  useTimeout(onHeld, holding ? HOLD_MS : null, finger);

  return (
    <TouchArea
      style={[
        styles.corner,
        { paddingTop: Math.max(top, TOY_SIZE.gap), paddingRight: right },
      ]}
      onDown={setFinger}
      onMove={({ travel }) => {
        if (Math.hypot(travel.x, travel.y) > MOST_DRIFT) {
          setFinger(null);
        }
      }}
      onEnd={() => setFinger(null)}
    >
      <View
        {...spokenButton('Grown-ups: hold for three seconds to leave', onHeld)}
        testID="exit-corner"
        style={styles.target}
      >
        <Animated.View
          style={[
            styles.progress,
            disc(80, dark ? DIM.line : HUES.purple.pastel),
            { opacity: progress, transform: [{ scale: progress }] },
          ]}
        />
        <View>{!dark && <Lock size={22} color={TOY.faint} />}</View>
      </View>
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0 },
  target: {
    width: TOY_SIZE.main,
    height: TOY_SIZE.main,
    ...CENTRED,
    pointerEvents: 'box-only',
  },
  progress: { position: 'absolute' },
});
