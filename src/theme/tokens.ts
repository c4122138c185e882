export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const RADIUS = { control: 12, card: 16, panel: 20, pill: 999 } as const;

export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
const MAX_FONT_SCALE = 2;
export const MOTION_DURATION_MS = 220;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** PostScript names. Android ignores a custom font when fontWeight or fontStyle is set. */
export const FONTS = {
  regular: 'Metropolis-Regular',
  medium: 'Metropolis-Medium',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
  serif: 'SourceSerif4-Regular',
  serifItalic: 'SourceSerif4-It',
  serifSemiBold: 'SourceSerif4-Semibold',
  serifBold: 'SourceSerif4-Bold',
} as const;

/** `maxScale` limits the system font scale for text that is already large or has a fixed container. */
export const TEXT_VARIANTS = {
  score: {
    fontFamily: FONTS.bold,
    fontSize: 56,
    lineHeight: 62,
    maxScale: 1.2,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 28,
    lineHeight: 34,
    maxScale: 1.4,
  },
  heading: {
    fontFamily: FONTS.bold,
    fontSize: 18,
    lineHeight: 24,
    maxScale: 1.7,
  },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 15,
    lineHeight: 20,
    maxScale: MAX_FONT_SCALE,
  },
  body: {
    fontFamily: FONTS.medium,
    fontSize: 15,
    lineHeight: 21,
    maxScale: MAX_FONT_SCALE,
  },
  caption: {
    fontFamily: FONTS.medium,
    fontSize: 13,
    lineHeight: 18,
    maxScale: MAX_FONT_SCALE,
  },
  captionStrong: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 18,
    maxScale: MAX_FONT_SCALE,
  },
  footnote: {
    fontFamily: FONTS.medium,
    fontSize: 11,
    lineHeight: 15,
    maxScale: MAX_FONT_SCALE,
  },
  reading: {
    fontFamily: FONTS.serif,
    fontSize: 17,
    lineHeight: 26,
    maxScale: MAX_FONT_SCALE,
  },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
