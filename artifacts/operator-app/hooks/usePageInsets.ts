import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_WIDTH, space } from '@/constants/theme';
import { useIsWide } from './useIsWide';

/** A style for a page's content: centred in a wide window, and clear of a notch at either side. */
export function usePageInsets(maxWidth: number = PAGE_WIDTH): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  const gutter = useIsWide() ? space.xxl : space.lg;
  return {
    width: '100%',
    maxWidth,
    marginHorizontal: 'auto',
    paddingLeft: left + gutter,
    paddingRight: right + gutter,
  };
}
