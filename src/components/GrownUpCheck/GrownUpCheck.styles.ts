import { StyleSheet } from 'react-native';
import type { Palette } from '../../constants/palette';
import { CENTRED } from '../../utils/shapes';

export const checkSheet = (palette: Palette) =>
  StyleSheet.create({
    check: { flexGrow: 1, gap: 12 },
    question: { flexGrow: 2, justifyContent: 'center', gap: 12 },
    sum: { flexDirection: 'row', flexWrap: 'wrap', ...CENTRED, columnGap: 14 },
    answer: {
      minWidth: 84,
      paddingVertical: 6,
      paddingHorizontal: 12,
      alignItems: 'center',
      borderRadius: 16,
      borderWidth: 2,
      borderColor: palette.accent,
      backgroundColor: palette.card,
    },
    pad: { flexGrow: 1, gap: 8 },
    keys: { flexGrow: 1, flexDirection: 'row', gap: 8 },
    key: {
      flex: 1,
      minHeight: 52,
      ...CENTRED,
      borderRadius: 20,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    submit: { backgroundColor: palette.accent, borderColor: palette.accent },
  });
