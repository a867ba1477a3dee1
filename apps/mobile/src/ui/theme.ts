import { createContext, use } from 'react';
import { Platform, useColorScheme, type TextStyle } from 'react-native';

const lightColors = {
  page: '#F4F2EE',
  card: '#FFFFFF',
  sheet: '#F4F2EE',
  sheetCard: '#FFFFFF',
  fill: '#E9E5DE',
  selectedSegment: '#FFFFFF',
  divider: '#EEEBE5',
  border: '#E4E0D8',
  controlOutline: '#8E897F',
  primary: '#1C1B19',
  body: '#4A4741',
  secondary: '#6F6B64',
  control: '#141414',
  onControl: '#FDFDFC',
  brand: '#087990',
  brandFill: '#087990',
  brandTint: '#EBF4F6',
  danger: '#B52F26',
  dangerTint: '#FDEDEB',
  warning: '#874300',
  warningTint: '#FFF0D6',
  success: '#2B7B51',
  successTint: '#E8F2EC',
  slateFill: '#434B57',
  neutralFill: '#6F6B64',
  onFill: '#FFFFFF',
  highlight: '#FFE9A3',
  pageHighlight: 'rgba(255, 200, 0, 0.4)',
  pageOutline: '#30C6E6',
  paper: '#FFFFFF',
  backdrop: '#000000',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Readonly<Record<ColorName, string>>;

const darkColors: Colors = {
  ...lightColors,
  page: '#0E0D0C',
  card: '#1F1E1C',
  sheet: '#1A1918',
  sheetCard: '#2B2927',
  fill: '#2A2826',
  selectedSegment: '#4A4641',
  divider: '#2C2A27',
  border: '#3A3733',
  controlOutline: '#77726A',
  primary: '#F2EFEA',
  body: '#C9C4BA',
  secondary: '#A39E95',
  control: '#EDEDEC',
  onControl: '#0E0E0E',
  brand: '#30A9C6',
  brandFill: '#01819B',
  brandTint: '#163136',
  danger: '#F27A6D',
  dangerTint: '#44221D',
  warning: '#F2A64F',
  warningTint: '#44351D',
  success: '#62D092',
  successTint: '#1B3A29',
  slateFill: '#525C6B',
  highlight: '#5A4A14',
};

export const palettes = {
  light: lightColors,
  dark: darkColors,
  darkSheet: {
    ...darkColors,
    page: darkColors.sheet,
    card: darkColors.sheetCard,
    divider: darkColors.border,
    fill: darkColors.border,
  },
} satisfies Record<string, Colors>;

export type PaletteName = keyof typeof palettes;

/** A semantic color that has a matching tint. */
export type Tone = 'brand' | 'danger' | 'warning' | 'success';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = {
  thumbnail: 6,
  tile: 10,
  control: 12,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;
export const durationsMs = { stateChange: 140, sheet: 280 } as const;

export const sizes = {
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  row: 52,
  iconTile: 32,
  floatingBar: 56,
  maxContentWidth: 720,
} as const;

export const FLOATING_SHADOW = '0 6px 20px rgba(20, 18, 14, 0.14)';
export const DISABLED_OPACITY = 0.4;

export const fontFamilies = {
  regular: 'InstrumentSans_400Regular',
  semibold: 'InstrumentSans_600SemiBold',
} as const;

const { regular, semibold } = fontFamilies;

export const typography = {
  screenTitle: { fontFamily: semibold, fontSize: 34, lineHeight: 40, letterSpacing: -0.7 },
  itemTitle: { fontFamily: semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  stateTitle: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  sheetTitle: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: regular, fontSize: 16, lineHeight: 21 },
  action: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 17 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
  activeTab: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

/** Overrides the system color scheme for a subtree, such as the camera or a sheet. */
export const PaletteContext = createContext<PaletteName | null>(null);

export function usePaletteName(): PaletteName {
  const colorScheme = useColorScheme();
  return use(PaletteContext) ?? (colorScheme === 'dark' ? 'dark' : 'light');
}

export function useColors(): Colors {
  return palettes[usePaletteName()];
}
