import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIM } from '../../constants/palette';
import { PaletteContext, usePalette } from '../../hooks/usePalette';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useTimeout } from '../../hooks/useTimeout';
import { playtimeEvent } from '../../redux/slices/playtimeSlice';
import { AppText } from '../AppText/AppText';
import { OptionCard } from '../Buttons/OptionCard';
import { GrownUpCheck } from '../GrownUpCheck/GrownUpCheck';

const IDLE_MS = 15_000;
const LONGEST_MS = 60_000;

const TARGETS = [
  { type: 'end', label: 'End playtime', testID: 'gate-end-playtime' },
  { type: 'sleepNow', label: 'Sleep now', testID: 'gate-sleep-now' },
] as const;

/** The Grown-up Check over play or Sleep. Left alone, it closes by itself. */
export function ExitCheck({ asleep }: { asleep: boolean }) {
  const dispatch = useStoreDispatch();
  const palette = usePalette();
  const lockedOut = useStoreSelector(
    state => state.gate.tries.lockedUntil !== null,
  );
  const [target, setTarget] = useState<(typeof TARGETS)[number]['type']>('end');
  const [touches, setTouches] = useState(0);

  const stir = () => setTouches(count => count + 1);
  const close = () =>
    dispatch(playtimeEvent({ type: 'resume', reason: 'gate' }));
  useTimeout(close, lockedOut ? null : IDLE_MS, touches);
  useTimeout(close, LONGEST_MS);

  return (
    <PaletteContext value={asleep ? DIM : palette}>
      <View style={StyleSheet.absoluteFill}>
        <GrownUpCheck
          onPass={() => dispatch(playtimeEvent({ type: target }))}
          onBack={close}
          onKey={stir}
        >
          {!asleep && (
            <View
              role="radiogroup"
              aria-label="After the check"
              style={styles.targets}
            >
              {TARGETS.map(({ type, label, testID }) => (
                <OptionCard
                  key={type}
                  testID={testID}
                  chosen={target === type}
                  style={styles.target}
                  onPress={() => {
                    setTarget(type);
                    stir();
                  }}
                >
                  <AppText variant="label">{label}</AppText>
                </OptionCard>
              ))}
            </View>
          )}
        </GrownUpCheck>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  targets: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  target: {
    flexGrow: 1,
    paddingVertical: 8,
    paddingHorizontal: 8,
    gap: 6,
    minHeight: 48,
  },
});
