import { StyleSheet, useColorScheme, View } from 'react-native';
import { GrownUpExit } from '../components/GrownUpExit/GrownUpExit';
import { DAY, NIGHT, TOY } from '../constants/palette';
import { useConnectionWatch } from '../hooks/startup/useConnectionWatch';
import { useForegroundWatch } from '../hooks/startup/useForegroundWatch';
import { useMotionWatch } from '../hooks/startup/useMotionWatch';
import { useRestore } from '../hooks/startup/useRestore';
import { PaletteContext } from '../hooks/usePalette';
import { useStoreSelector } from '../hooks/useStore';
import { selectSide } from '../redux/slices/playtimeSlice';
import { ChildStack, SleepStack } from './ChildStack';
import { ParentStack } from './ParentStack';

/** Mounts one side only, so that during play there is no parent route to go back to. */
export function RootSwitch() {
  useForegroundWatch();
  useConnectionWatch();
  useMotionWatch();
  const restored = useRestore();
  const side = useStoreSelector(selectSide);
  const palette = useColorScheme() === 'dark' ? NIGHT : DAY;

  return (
    <PaletteContext value={palette}>
      <View style={styles.root}>
        {restored && side === 'parent' && <ParentStack />}
        {restored && side !== 'parent' && (
          <GrownUpExit asleep={side === 'sleep'}>
            {side === 'sleep' ? <SleepStack /> : <ChildStack />}
          </GrownUpExit>
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  // Black until restored, because the app may turn out to be asleep.
  root: { flex: 1, backgroundColor: TOY.black },
});
