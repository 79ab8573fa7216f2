import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { BORDER_WIDTH, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'dark' | 'danger' | 'quiet';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  compact?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  compact = false,
  busy = false,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const looks = {
    primary: { fill: colors.golden, edge: colors.golden, ink: colors.navy },
    secondary: { fill: colors.card, edge: colors.border, ink: colors.text },
    dark: { fill: colors.navy, edge: colors.navy, ink: colors.textOnDark },
    danger: { fill: tones.danger.solid, edge: tones.danger.solid, ink: colors.textOnDark },
    quiet: { fill: 'transparent', edge: 'transparent', ink: colors.navyLight },
    disabled: { fill: colors.well, edge: colors.well, ink: colors.textMuted },
  };
  const { fill, edge, ink } = looks[disabled ? 'disabled' : variant];

  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && icon && <Icon name={icon} size={compact ? 16 : 20} color={ink} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, borderRadius: radius.control },
  label: { flexShrink: 1, textAlign: 'center' },
});
