import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {colorSchemes, type Colors, type ColorSchemeName} from '../config/theme';

export const ColorSchemeContext = createContext<ColorSchemeName>('light');

export function useTheme(): {scheme: ColorSchemeName; colors: Colors} {
  const scheme = useContext(ColorSchemeContext);
  return {scheme, colors: colorSchemes[scheme]};
}

/** Builds one StyleSheet per colour scheme and returns the hook that selects it. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(colorSchemes.light)),
    dark: StyleSheet.create(defineStyles(colorSchemes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
