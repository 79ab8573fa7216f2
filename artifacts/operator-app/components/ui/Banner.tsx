import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space, TOUCH_TARGET, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  detail,
  tone = 'warning',
  icon = 'alert-triangle',
  action,
  style,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View
      role="alert"
      aria-live="assertive"
      style={[styles.banner, { backgroundColor: tones[tone].solid }, style]}
    >
      <Icon name={icon} size={18} color={colors.textOnDark} />
      <View style={styles.words}>
        <Text variant="label" color={colors.textOnDark} tabular>
          {message}
        </Text>
        {detail ? (
          <Text variant="detail" color={colors.textOnDark} tabular>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={colors.textOnDark} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1, paddingVertical: space.sm },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
