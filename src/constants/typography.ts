/** PostScript names, which are also the file names: both platforms then find them. */
export const FONT = {
  regular: 'Fredoka-Regular',
  medium: 'Fredoka-Medium',
  semiBold: 'Fredoka-SemiBold',
};

export const TYPE = {
  figure: { fontFamily: FONT.semiBold, fontSize: 40 },
  title: { fontFamily: FONT.semiBold, fontSize: 28 },
  heading: { fontFamily: FONT.semiBold, fontSize: 20 },
  strong: { fontFamily: FONT.semiBold, fontSize: 17 },
  label: { fontFamily: FONT.medium, fontSize: 16 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  note: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 19 },
  capitals: {
    fontFamily: FONT.semiBold,
    fontSize: 13,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

/** The phone's text size doubles text at most, and grows none past this. */
export const LARGEST_GROWN_TEXT = 34;
