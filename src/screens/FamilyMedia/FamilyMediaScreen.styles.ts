import { StyleSheet } from 'react-native';
import { PAGE_COLUMN } from '../../components/ParentPage/ParentPage.styles';
import type { Palette } from '../../constants/palette';
import { CENTRED, disc } from '../../utils/shapes';

export const TILE_GAP = 10;

export const familySheet = (palette: Palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    list: { ...PAGE_COLUMN, flexGrow: 1, gap: TILE_GAP, paddingVertical: 8 },
    tiles: { gap: TILE_GAP },
    figures: {
      gap: 10,
      padding: 16,
      borderRadius: 16,
      backgroundColor: palette.tints.violet.fill,
    },
    spread: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 12,
    },
    gauge: {
      height: 8,
      overflow: 'hidden',
      borderRadius: 4,
      backgroundColor: palette.card,
    },
    gaugeFill: { height: 8, borderRadius: 4, backgroundColor: palette.accent },
    length: {
      position: 'absolute',
      left: 8,
      bottom: 8,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      paddingHorizontal: 8,
      paddingVertical: 2,
      borderRadius: 12,
      backgroundColor: palette.card,
    },
    binReach: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: 44,
      height: 44,
      ...CENTRED,
    },
    bin: { ...disc(30, palette.card), ...CENTRED },
    empty: { flexGrow: 1, ...CENTRED, gap: 10, paddingVertical: 12 },
    halo: { ...disc(128, palette.tints.amber.fill), ...CENTRED },
  });
