import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

export function Screen({ style, ...rest }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="main" {...rest} style={[styles.screen, { backgroundColor: colors.page }, style]} />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
