import type { TextStyle } from 'react-native';

// Android selects a custom font's weight by family name, so no style sets `fontWeight`.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

function createFigureStyle(fontSize: number): TextStyle {
  return {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    letterSpacing: fontSize * -0.03,
    fontVariant: ['tabular-nums'],
  };
}

export const TYPOGRAPHY = {
  liveSpeed: createFigureStyle(96),
  headlineFigure: createFigureStyle(44),
  largeFigure: createFigureStyle(24),
  figure: createFigureStyle(20),
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headline: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  header: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  secondaryStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
