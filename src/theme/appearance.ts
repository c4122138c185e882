import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  DARK_THEME_COLORS,
  LIGHT_THEME_COLORS,
  type ThemeColors,
} from './colors';
import { TEXT_VARIANTS, type TextVariant } from './tokens';

export interface Appearance {
  colorScheme: 'light' | 'dark';
  /** The system font scale. */
  fontScale: number;
  /** The student's own scale for passages, stems, choices and rationales. */
  readingScale: number;
}

export const AppearanceContext = createContext<Appearance>({
  colorScheme: 'light',
  fontScale: 1,
  readingScale: 1,
});

const COLORS_BY_SCHEME = { light: LIGHT_THEME_COLORS, dark: DARK_THEME_COLORS };

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function useThemeColors(): ThemeColors {
  return COLORS_BY_SCHEME[useAppearance().colorScheme];
}

/** Returns the font size and line height of `variant` after scaling, so that SVG math can match its text. */
export function useTextMetrics(
  variant: TextVariant,
  maxScale: number = TEXT_VARIANTS[variant].maxScale,
) {
  const { fontScale, readingScale } = useAppearance();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scale = Math.min(
    fontScale * (variant === 'reading' ? readingScale : 1),
    maxScale,
  );
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** Builds a style sheet once per color scheme and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: ThemeColors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_THEME_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_THEME_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useAppearance().colorScheme];
  };
}
