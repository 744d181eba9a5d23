/** PostScript names, which serve as fontFamily on every platform. */
export const fonts = {
  medium: 'BeVietnamPro-Medium',
  italic: 'BeVietnamPro-MediumItalic',
  semibold: 'BeVietnamPro-SemiBold',
  bold: 'BeVietnamPro-Bold',
  extrabold: 'BeVietnamPro-ExtraBold',
} as const;

/** Line heights leave room for stacked Vietnamese diacritics. */
export const textVariants = {
  tab: { fontSize: 11, lineHeight: 16, letterSpacing: -0.3, fontFamily: fonts.semibold },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fonts.medium },
  small: { fontSize: 13, lineHeight: 18, fontFamily: fonts.medium },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fonts.medium },
  label: { fontSize: 15, lineHeight: 22, fontFamily: fonts.semibold },
  subtitle: { fontSize: 16, lineHeight: 24, fontFamily: fonts.bold },
  title: { fontSize: 18, lineHeight: 26, fontFamily: fonts.extrabold },
  heading: { fontSize: 20, lineHeight: 28, fontFamily: fonts.extrabold },
  amount: { fontSize: 26, lineHeight: 36, fontFamily: fonts.extrabold },
  display: { fontSize: 38, lineHeight: 50, fontFamily: fonts.extrabold },
} as const;

/** Text that is already large grows less with the system's font scale, as on Android 14. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  title: 1.8,
  heading: 1.7,
  amount: 1.4,
  display: 1.2,
};

export type FontWeight = keyof typeof fonts;
export type TextVariant = keyof typeof textVariants;
