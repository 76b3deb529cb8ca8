import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import {
  DARK_COLOURS,
  LIGHT_COLOURS,
  MATERIAL_COLOURS,
  type Colours,
} from '@/lib/theme/colours';

export type ColorScheme = 'light' | 'dark';

const THEME_COLOURS = { light: LIGHT_COLOURS, dark: DARK_COLOURS };

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colours: Colours } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colours: THEME_COLOURS[colorScheme] };
}

export type ColourToken = keyof Colours | keyof typeof MATERIAL_COLOURS;

function isMaterialToken(
  token: ColourToken,
): token is keyof typeof MATERIAL_COLOURS {
  return token in MATERIAL_COLOURS;
}

export function useColour(token: ColourToken): string {
  const { colours } = useTheme();
  return isMaterialToken(token) ? MATERIAL_COLOURS[token] : colours[token];
}

/** Builds a style sheet for each theme once, and returns a hook for the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colours: Colours) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(LIGHT_COLOURS)),
    dark: StyleSheet.create(createStyles(DARK_COLOURS)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
