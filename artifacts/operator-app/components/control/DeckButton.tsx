import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { BORDER_WIDTH, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { ThumbPressable } from './ThumbPressable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A second line, such as why the button is disabled. */
  note?: string;
  look?: 'raised' | 'outlined' | 'white' | 'golden';
  disabled?: boolean;
}

/** A button on navy, for a row, whose width it shares. */
export function DeckButton({
  label,
  onPress,
  icon,
  note,
  look = 'raised',
  disabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  const looks = {
    raised: { fill: colors.navyRaised, edge: colors.navyLight, ink: colors.textOnDark },
    outlined: { fill: colors.navy, edge: colors.golden, ink: colors.golden },
    white: { fill: colors.card, edge: colors.card, ink: colors.navy },
    golden: { fill: colors.golden, edge: colors.golden, ink: colors.navy },
    disabled: { fill: colors.navy, edge: colors.navyRaised, ink: colors.textOnDarkMuted },
  };
  const { fill, edge, ink } = looks[disabled ? 'disabled' : look];

  return (
    <ThumbPressable
      label={note ? `${label}, ${note}` : label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <View style={styles.words}>
        <Text variant="label" color={ink} maxFontSizeMultiplier={1.2} style={styles.line}>
          {label}
        </Text>
        {note && (
          <Text variant="caption" color={ink} maxFontSizeMultiplier={1.2} style={styles.line}>
            {note}
          </Text>
        )}
      </View>
    </ThumbPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: BORDER_WIDTH,
  },
  words: { flexShrink: 1 },
  line: { textAlign: 'center', lineHeight: 16, userSelect: 'none' },
});
