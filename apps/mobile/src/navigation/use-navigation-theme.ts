import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

import { palettes, usePaletteName } from '../ui/theme';

const LIGHT_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palettes.light.page },
};
const DARK_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palettes.dark.page },
};

export function useNavigationTheme(): Theme {
  return usePaletteName() === 'light' ? LIGHT_THEME : DARK_THEME;
}
