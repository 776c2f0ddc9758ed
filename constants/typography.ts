import type { TextStyle } from 'react-native';

/** One family per weight: Android ignores a custom font that is combined with `fontWeight`. */
export const FONTS = {
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifSemiBold: 'Literata_600SemiBold',
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansSemiBold: 'Inter_600SemiBold',
} as const;

export const TEXT_VARIANTS = {
  appTitle: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: FONTS.serifSemiBold, fontSize: 24, lineHeight: 31 },
  title: { fontFamily: FONTS.serifSemiBold, fontSize: 21, lineHeight: 28 },
  lead: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 29 },
  cardTitle: { fontFamily: FONTS.serifSemiBold, fontSize: 16, lineHeight: 21 },
  note: { fontFamily: FONTS.serifItalic, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: FONTS.sans, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.sansMedium, fontSize: 15, lineHeight: 20 },
  labelSmall: { fontFamily: FONTS.sansMedium, fontSize: 13, lineHeight: 18 },
  button: { fontFamily: FONTS.sansSemiBold, fontSize: 15, lineHeight: 20 },
  buttonSmall: { fontFamily: FONTS.sansSemiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.sans, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.sansSemiBold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
