import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import House from 'lucide-react-native/icons/house';
import { TOY } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStore';
import { selectRunning } from '../../redux/slices/playtimeSlice';
import { CENTRED } from '../../utils/shapes';
import { BatteryMeter } from '../Battery/BatteryMeter';
import { Measured } from '../Measured/Measured';
import { Mascot } from '../Picture/Picture';
import { touchGuard, TouchGuardContext } from '../Touch/touchGuard';
import { ToyIconButton } from '../ToyButton/ToyIconButton';
import { RoomContext } from './Stage';

interface Props {
  /** Null on Play Home itself. */
  onHome: (() => void) | null;
  children: ReactNode;
}

/** What every child screen shares: home, the battery, and room for the exit corner. */
export function ChildShell({ onHome, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const running = useStoreSelector(selectRunning);
  const { keepAwake } = useServices();
  useEffect(() => keepAwake.hold(), [keepAwake]);
  const [guard] = useState(touchGuard);
  // While the battery stands still, so does play.
  useLayoutEffect(() => guard.setShut(!running), [guard, running]);

  return (
    <TouchGuardContext value={guard}>
      <View
        style={[
          styles.shell,
          {
            paddingTop: Math.max(top, TOY_SIZE.gap),
            paddingBottom: Math.max(bottom, TOY_SIZE.wristRest),
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        <View style={styles.bar}>
          <View style={styles.end}>
            {onHome ? (
              <ToyIconButton
                testID="go-home"
                label="Home"
                icon={House}
                changesScreen
                onPress={onHome}
              />
            ) : (
              <Mascot mood="awake" height={72} />
            )}
          </View>
          <BatteryMeter />
          <View style={styles.end} />
        </View>
        <Measured style={styles.room}>
          {room => <RoomContext value={room}>{children}</RoomContext>}
        </Measured>
      </View>
    </TouchGuardContext>
  );
}

const styles = StyleSheet.create({
  shell: {
    flex: 1,
    gap: TOY_SIZE.gap,
    backgroundColor: TOY.ground,
    userSelect: 'none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: TOY_SIZE.gap,
  },
  end: { width: TOY_SIZE.main, height: TOY_SIZE.main, ...CENTRED },
  room: { flex: 1, overflow: 'hidden' },
});
