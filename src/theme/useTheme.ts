import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { schemes, type Colors, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('dark');

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const scheme = use(SchemeContext);
  return { scheme, colors: schemes[scheme] };
}

/** Builds a style sheet for each scheme, and gives the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(build(schemes.dark)),
    light: StyleSheet.create(build(schemes.light)),
  };
  return function useStyles(): Styles {
    return sheets[use(SchemeContext)];
  };
}
