import { StyleSheet } from 'react-native';
import type { Palette } from '../../constants/palette';
import { CENTRED, disc } from '../../utils/shapes';

export const buttonSheet = (palette: Palette) =>
  StyleSheet.create({
    pill: {
      minHeight: 52,
      flexDirection: 'row',
      ...CENTRED,
      gap: 8,
      paddingHorizontal: 20,
      paddingVertical: 8,
      borderRadius: 26,
    },
    filled: { backgroundColor: palette.accent },
    soft: { backgroundColor: palette.tints.violet.fill },
    bare: { minHeight: 44 },
    danger: { backgroundColor: palette.tints.red.fill },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      padding: 16,
      borderRadius: 16,
      borderWidth: 2,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    chosen: { borderColor: palette.accent },
    radio: {
      ...disc(20, palette.card),
      borderWidth: 2,
      borderColor: palette.switchOff,
    },
    radioOn: { borderWidth: 6, borderColor: palette.accent },
  });
