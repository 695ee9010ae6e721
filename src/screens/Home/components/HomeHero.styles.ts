import { StyleSheet } from 'react-native';
import type { Palette } from '../../../constants/palette';
import { CENTRED, disc } from '../../../utils/shapes';

export const heroSheet = (palette: Palette) =>
  StyleSheet.create({
    spread: {
      flexWrap: 'wrap',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 8,
    },
    gear: { ...disc(56, palette.heroVeil), ...CENTRED },
    mascotRow: {
      flexWrap: 'wrap',
      flexDirection: 'row',
      ...CENTRED,
      gap: 20,
      marginTop: -8,
      paddingHorizontal: 8,
    },
    figures: {
      paddingHorizontal: 16,
      paddingVertical: 12,
      borderRadius: 16,
      backgroundColor: palette.heroVeil,
    },
    plan: {
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: 20,
      backgroundColor: palette.tints.amber.fill,
    },
  });
