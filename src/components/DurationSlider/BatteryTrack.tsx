import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DAY } from '../../constants/palette';
import { usePalette, useSheet } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { sliderSheet } from './DurationSlider.styles';

const LANDMARKS = [1, 5, 10, 30, 60];

interface Props {
  /** Minutes, with null for the locked stop. */
  stops: (number | null)[];
  index: number;
  children: ReactNode;
}

export function BatteryTrack({ stops, index, children }: Props) {
  const styles = useSheet(sliderSheet);
  const palette = usePalette();
  const locked = stops.includes(null);
  const along = (position: number) =>
    `${(position / (stops.length - 1)) * 100}%` as const;

  return (
    <View style={styles.battery}>
      <View style={styles.casing}>
        <View style={styles.terminal} />
        <View style={styles.run}>
          {locked && (
            <View style={[styles.mark, styles.lock]}>
              <Lock size={20} color={palette.muted} />
            </View>
          )}
          <View style={[styles.reach, { width: along(index) }]}>
            <View style={styles.charge} />
            <View style={styles.knob}>
              <ChevronsLeftRight
                size={20}
                strokeWidth={2.5}
                color={DAY.tints.green.ink}
              />
            </View>
          </View>
        </View>
        {children}
      </View>
      <View aria-hidden style={styles.scale}>
        {stops.map(
          (stop, position) =>
            (locked || LANDMARKS.includes(stop ?? 0)) && (
              <View
                key={position}
                style={[styles.mark, { left: along(position) }]}
              >
                <AppText variant="note" tone="muted" allowFontScaling={false}>
                  {stop ?? 'Pro'}
                </AppText>
              </View>
            ),
        )}
      </View>
    </View>
  );
}
