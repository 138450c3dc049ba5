import { use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette, type Scheme } from '../constants/theme';
import { SchemeContext } from '../contexts/ThemeContext';

export function useTheme(): { scheme: Scheme; colors: Palette } {
  const scheme = use(SchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}

/** Makes a hook that gives a style sheet in the current theme, built once for each theme. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Palette) => Sheet,
) {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles(): Sheet {
    return sheets[use(SchemeContext)];
  };
}
