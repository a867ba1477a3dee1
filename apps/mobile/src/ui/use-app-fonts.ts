import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './theme';

/** Loads the bundled fonts, and returns `true` once loading has succeeded or failed. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: InstrumentSans_400Regular,
    [fontFamilies.semibold]: InstrumentSans_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
