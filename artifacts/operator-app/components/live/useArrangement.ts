import { useWindowDimensions } from 'react-native';
import { HAS_KEYBOARD } from '@/components/control/useFlightKeys';
import { useIsWide } from '@/hooks/useIsWide';

/** A phone held upright, a phone on its side, or a desktop window. */
export type Arrangement = 'upright' | 'sideways' | 'desk';

/** Room for the whole column of controls with a confirmation open. */
const MIN_DESK_HEIGHT = 620;

export function useArrangement(): Arrangement {
  const { width, height } = useWindowDimensions();
  // A tablet is held in two hands, so it needs a stick at each side as a phone does.
  if (useIsWide() && HAS_KEYBOARD && height >= MIN_DESK_HEIGHT) return 'desk';
  return width > height ? 'sideways' : 'upright';
}
