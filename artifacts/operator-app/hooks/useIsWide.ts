import { useWindowDimensions } from 'react-native';

/** True in a desktop window or on a tablet on its side; never on a phone. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 900 && height >= 500;
}
