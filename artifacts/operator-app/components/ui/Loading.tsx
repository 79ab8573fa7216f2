import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.navyLight}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: space.xxl },
});
