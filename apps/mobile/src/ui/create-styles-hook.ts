import { StyleSheet } from 'react-native';

import { palettes, usePaletteName, type Colors, type PaletteName } from './theme';

/** Returns a hook that yields the style sheet for the current palette. Each sheet is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByPalette: Partial<Record<PaletteName, Styles>> = {};

  function getStyles(paletteName: PaletteName): Styles {
    return (stylesByPalette[paletteName] ??= StyleSheet.create(
      createStyles(palettes[paletteName]),
    ));
  }

  return function useStyles() {
    return getStyles(usePaletteName());
  };
}
