import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type ColorName } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds the style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
