import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

/** A message in place of the whole app. It needs no router and no session. */
export function FullPageNotice(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Screen>
      <View style={{ height: top, backgroundColor: colors.navy }} />
      <EmptyState {...props} />
    </Screen>
  );
}
