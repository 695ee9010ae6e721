import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { TintName } from '../../constants/palette';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';

interface Props extends Pick<ViewProps, 'testID' | 'role'> {
  tint?: TintName;
  icon?: LucideIcon;
  title?: string;
  children?: string;
}

/** A pastel tile that tells a parent one thing. */
export function Notice({
  tint = 'amber',
  icon: Glyph = Info,
  title,
  children,
  ...view
}: Props) {
  const { fill, ink } = usePalette().tints[tint];
  return (
    <View
      accessible
      role="alert"
      {...view}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Glyph size={20} color={ink} />
      <View style={styles.words}>
        {title && (
          <AppText variant="label" tone={tint}>
            {title}
          </AppText>
        )}
        {children && (
          <AppText variant="note" tone={tint}>
            {children}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: 20 },
  words: { flex: 1, gap: 2 },
});
