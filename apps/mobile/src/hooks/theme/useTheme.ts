import { COLORS, type ThemeColors, type ThemeName } from '@virage/theme';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeNameContext = createContext<ThemeName>('day');

export function useTheme(): { name: ThemeName; colors: ThemeColors } {
  const name = useContext(ThemeNameContext);
  return { name, colors: COLORS[name] };
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = {
    day: StyleSheet.create(getStyles(COLORS.day)),
    night: StyleSheet.create(getStyles(COLORS.night)),
  };
  return function useStyles() {
    return stylesByTheme[useContext(ThemeNameContext)];
  };
}
