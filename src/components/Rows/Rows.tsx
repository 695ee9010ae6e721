import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import type { TintName } from '../../constants/palette';
import { through, useGlide } from '../../hooks/useMotion';
import { usePalette, useSheet } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Buttons/Tappable';
import { rowSheet } from './Rows.styles';

interface RowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  tint?: TintName;
  /** In place of an icon. */
  picture?: ReactNode;
  testID?: string;
}

export function InfoRow({
  label,
  detail,
  icon: Glyph,
  tint = 'violet',
  picture,
  testID,
  children,
}: RowProps & { children?: ReactNode }) {
  const styles = useSheet(rowSheet);
  const { fill, ink } = usePalette().tints[tint];
  return (
    <View testID={testID} style={styles.row}>
      {picture}
      {Glyph && (
        <View style={[styles.glyph, { backgroundColor: fill }]}>
          <Glyph size={20} color={ink} />
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="label">{label}</AppText>
        {detail && (
          <AppText variant="note" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

/** With nothing to press, it only informs. */
export function LinkRow({
  onPress,
  testID,
  ...row
}: RowProps & { onPress?: () => void }) {
  const palette = usePalette();
  return onPress ? (
    <Tappable testID={testID} onPress={onPress}>
      <InfoRow {...row}>
        <ChevronRight size={20} color={palette.muted} />
      </InfoRow>
    </Tappable>
  ) : (
    <InfoRow testID={testID} {...row} />
  );
}

export function SwitchRow({
  on,
  onChange,
  testID,
  ...row
}: RowProps & { on: boolean; onChange(on: boolean): void }) {
  const styles = useSheet(rowSheet);
  const translateX = through(useGlide(on, 140), [0, 20]);
  return (
    <Tappable
      testID={testID}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
    >
      <InfoRow {...row}>
        <View style={[styles.track, on && styles.trackOn]}>
          <Animated.View
            style={[
              styles.knob,
              on && styles.knobOn,
              { transform: [{ translateX }] },
            ]}
          />
        </View>
      </InfoRow>
    </Tappable>
  );
}
