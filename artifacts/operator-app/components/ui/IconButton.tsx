import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says in place of the icon. */
  label: string;
  /** `floating` goes over a map, `onNavy` in a header, `plain` on a card. */
  variant?: 'floating' | 'onNavy' | 'plain';
  selected?: boolean;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  selected = false,
  busy = false,
  style,
  ...rest
}: Props): ReactElement {
  const { colors, shadows } = useTheme();
  const looks = {
    floating: { fill: colors.card, ink: colors.text },
    onNavy: { fill: colors.navyRaised, ink: colors.textOnDark },
    plain: { fill: colors.page, ink: colors.text },
    selected: { fill: colors.golden, ink: colors.navy },
  };
  const { fill, ink } = looks[selected ? 'selected' : variant];

  return (
    <Touchable
      {...rest}
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: fill },
        variant === 'floating' && shadows.floating,
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name={icon} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.45 },
});
