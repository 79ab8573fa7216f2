// Each weight by its own path: the package's index would bundle all eighteen.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const inter = Object.fromEntries(
  Object.entries({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold }).map(
    ([name, uri]) => [name, Platform.OS === 'web' ? { uri, display: FontDisplay.SWAP } : uri],
  ),
);

/** Phones wait for Inter behind the splash screen. The website does not wait for a download. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(inter);
  return Platform.OS === 'web' || loaded || error !== null;
}
