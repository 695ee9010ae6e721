import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOY } from '../../constants/palette';
import { useStoreSelector } from '../../hooks/useStore';
import { useTimeout } from '../../hooks/useTimeout';
import { Bedtime } from './components/Bedtime';
import { FadeToBlack } from './components/FadeToBlack';

const FADE = { fromMs: 2400, untilMs: 4800 };

export function SleepScreen() {
  const reopened = useStoreSelector(
    ({ lifecycle, playtime }) =>
      lifecycle.sleptBeforeLaunch === playtime.session?.id,
  );
  const [black, setBlack] = useState(reopened);
  useTimeout(() => setBlack(true), FADE.untilMs);

  return (
    <View
      testID="sleep-screen"
      accessible
      role="img"
      aria-label="Tuckaphone is asleep"
      style={styles.night}
    >
      {!black && (
        <>
          <Bedtime />
          <FadeToBlack {...FADE} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  night: { flex: 1, backgroundColor: TOY.black, pointerEvents: 'box-only' },
});
