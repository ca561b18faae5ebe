import type { TextStyle } from 'react-native';

import type { FontFamily } from './fonts';

export type FontWeight = 'regular' | 'semibold' | 'bold';
export type Script = 'latin' | 'arabic';
export type TextVariant =
  'display' | 'title' | 'heading' | 'label' | 'body' | 'compact' | 'secondary' | 'caption' | 'tab';

interface VariantStyle {
  fontSize: number;
  lineHeight: Record<Script, number>;
  weight: FontWeight;
  /** Replaces the text font and tightens the letter spacing, in Latin script only. */
  headingFont?: FontFamily;
  /** Replaces `MAX_FONT_SCALE`. Text that is already large grows less, as the system's does. */
  maxFontScale?: number;
}

// An Arabic line below 1.6 em cuts off the dots of a final ي, which then reads as ى.
const variantStyles: Record<TextVariant, VariantStyle> = {
  display: {
    fontSize: 36,
    lineHeight: { latin: 42, arabic: 58 },
    maxFontScale: 1.3,
    weight: 'bold',
    headingFont: 'PlusJakartaSans_800ExtraBold',
  },
  title: {
    fontSize: 26,
    lineHeight: { latin: 34, arabic: 43 },
    maxFontScale: 1.5,
    weight: 'bold',
    headingFont: 'PlusJakartaSans_800ExtraBold',
  },
  heading: {
    fontSize: 18,
    lineHeight: { latin: 25, arabic: 30 },
    maxFontScale: 1.85,
    weight: 'bold',
    headingFont: 'PlusJakartaSans_700Bold',
  },
  label: { fontSize: 16, lineHeight: { latin: 24, arabic: 27 }, weight: 'bold' },
  body: { fontSize: 15, lineHeight: { latin: 22, arabic: 25 }, weight: 'regular' },
  compact: { fontSize: 14, lineHeight: { latin: 21, arabic: 24 }, weight: 'regular' },
  secondary: { fontSize: 13, lineHeight: { latin: 19, arabic: 22 }, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: { latin: 18, arabic: 20 }, weight: 'regular' },
  tab: { fontSize: 11, lineHeight: { latin: 16, arabic: 18 }, weight: 'semibold' },
};

export const textFonts: Record<Script, Record<FontWeight, FontFamily>> = {
  latin: {
    regular: 'InstrumentSans_400Regular',
    semibold: 'InstrumentSans_600SemiBold',
    bold: 'InstrumentSans_700Bold',
  },
  arabic: {
    regular: 'IBMPlexSansArabic_400Regular',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_700Bold',
  },
};

const HEADING_LETTER_SPACING_EM = -0.008;

export const MAX_FONT_SCALE = 2;

export function getMaxFontScale(variant: TextVariant): number {
  return variantStyles[variant].maxFontScale ?? MAX_FONT_SCALE;
}

export function getTextStyle(variant: TextVariant, script: Script, weight?: FontWeight): TextStyle {
  const { fontSize, lineHeight, weight: defaultWeight, headingFont } = variantStyles[variant];
  const metrics = { fontSize, lineHeight: lineHeight[script] };
  if (headingFont && script === 'latin') {
    const letterSpacing = fontSize * HEADING_LETTER_SPACING_EM;
    return { ...metrics, fontFamily: headingFont, letterSpacing };
  }
  return { ...metrics, fontFamily: textFonts[script][weight ?? defaultWeight] };
}
