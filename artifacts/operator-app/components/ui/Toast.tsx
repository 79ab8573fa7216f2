import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

const ABOVE_TAB_BAR = 84;

/** The live region stays mounted while empty, or screen readers would miss what appears in it. */
export function Toast({ message }: { message: string | null }): ReactElement {
  const { colors, shadows } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View aria-live="polite" style={[styles.region, { bottom: bottom + ABOVE_TAB_BAR }]}>
      {message ? (
        <View style={[styles.pill, shadows.floating, { backgroundColor: colors.navy }]}>
          <Text variant="label" color={colors.textOnDark}>
            {message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: { paddingHorizontal: space.xl, paddingVertical: space.md, borderRadius: radius.tile },
});
