import type { TextStyle } from 'react-native';

// PostScript names. A style selects its weight by family: with fontWeight, Android uses Roboto.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  displayBold: 'PlusJakartaSans-Bold',
  displayExtraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const TEXT_STYLES = {
  largeTitle: {
    fontFamily: FONT_FAMILIES.displayExtraBold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.68,
  },
  headline: {
    fontFamily: FONT_FAMILIES.displayBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.56,
  },
  title: {
    fontFamily: FONT_FAMILIES.displayBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.24,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type FontName = keyof typeof FONT_FAMILIES;
export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
/** For text in a bar that cannot grow or wrap. */
export const MAX_BAR_FONT_SCALE = 1.3;

// Headings grow less than body text, as the platforms' own do, so that a word still fits a line.
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.15,
  headline: 1.35,
  title: 1.75,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}
