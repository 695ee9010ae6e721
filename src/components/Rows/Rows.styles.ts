import { StyleSheet } from 'react-native';
import type { Palette } from '../../constants/palette';
import { CENTRED, disc } from '../../utils/shapes';

export const rowSheet = (palette: Palette) =>
  StyleSheet.create({
    titled: { gap: 8 },
    groupTitle: { paddingLeft: 4 },
    // The group's own colour shows through the gaps as dividing lines.
    group: {
      gap: 1,
      overflow: 'hidden',
      borderRadius: 16,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.line,
    },
    slot: { backgroundColor: palette.card },
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 16,
      paddingVertical: 12,
    },
    glyph: { width: 36, height: 36, borderRadius: 11, ...CENTRED },
    words: { flex: 1, gap: 2 },
    track: {
      width: 50,
      padding: 3,
      borderRadius: 15,
      backgroundColor: palette.switchOff,
    },
    trackOn: { backgroundColor: palette.accent },
    knob: disc(24, palette.knob),
    knobOn: { backgroundColor: palette.onAccent },
  });
