import { StyleSheet } from 'react-native';
import type { Palette } from '../../../constants/palette';
import { CENTRED, disc } from '../../../utils/shapes';

export const stepsSheet = (palette: Palette) =>
  StyleSheet.create({
    steps: { gap: 12, marginTop: -8 },
    trail: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 12,
    },
    stop: { padding: 6 },
    dot: { ...disc(32, palette.line), ...CENTRED },
    link: {
      flex: 1,
      height: 3,
      borderRadius: 2,
      backgroundColor: palette.line,
    },
    reached: { backgroundColor: palette.accent },
    sketch: {
      alignItems: 'center',
      overflow: 'hidden',
      borderRadius: 20,
      backgroundColor: palette.tints.violet.fill,
    },
    words: { gap: 4, marginTop: 4 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    button: { flexGrow: 1, maxWidth: '100%' },
  });
