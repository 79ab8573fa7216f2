import { useWindowDimensions } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';

/** A phone held upright, a phone on its side, or a desktop window. */
export type Arrangement = 'upright' | 'sideways' | 'desk';

export function useArrangement(): Arrangement {
  const { width, height } = useWindowDimensions();
  if (useIsWide()) return 'desk';
  return width > height ? 'sideways' : 'upright';
}
