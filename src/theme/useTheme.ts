import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(DARK_THEME)),
    light: StyleSheet.create(createStyles(LIGHT_THEME)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
