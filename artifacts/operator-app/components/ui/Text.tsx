import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  /** Digits of equal width, so that a changing reading does not jitter. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color, tabular, style, ...rest }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[styles[variant], { color: color ?? colors.text }, tabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
});
