import { StyleSheet } from 'react-native';
import type { Palette } from '../../constants/palette';
import { PAGE } from '../../constants/sizes';
import { CENTRED, disc } from '../../utils/shapes';

export const PAGE_COLUMN = {
  width: '100%',
  maxWidth: PAGE.widest,
  alignSelf: 'center',
  paddingHorizontal: PAGE.gutter,
} as const;

export const pageSheet = (palette: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    column: PAGE_COLUMN,
    grow: { flexGrow: 1 },
    titleBar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 12,
      paddingVertical: 12,
    },
    back: {
      ...disc(44, palette.card),
      ...CENTRED,
      borderWidth: 1,
      borderColor: palette.line,
    },
    sections: {
      flexGrow: 1,
      gap: PAGE.sectionGap,
      paddingTop: 8,
      paddingBottom: PAGE.gutter,
    },
    actions: { gap: 8, paddingTop: 8, paddingBottom: 16 },
    underStatusBar: { backgroundColor: palette.hero },
    hero: {
      backgroundColor: palette.hero,
      borderBottomLeftRadius: 32,
      borderBottomRightRadius: 32,
    },
    heroContent: { gap: 16, paddingTop: 16, paddingBottom: 32 },
    belowHero: { gap: 12, marginTop: -16, paddingBottom: 16 },
    risingCard: {
      gap: 16,
      padding: 20,
      borderRadius: 20,
      backgroundColor: palette.card,
      boxShadow: `0 8px 24px ${palette.shadow}`,
    },
  });
