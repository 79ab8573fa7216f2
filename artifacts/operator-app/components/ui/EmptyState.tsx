import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.empty}>
      <View style={[styles.tile, { backgroundColor: colors.well }]}>
        <Icon name={icon} size={32} color={colors.navyLight} />
      </View>
      {/* One paragraph, so that a screen reader says both parts together. */}
      <Text color={colors.textMuted} style={styles.words}>
        <Text variant="title" style={styles.title}>
          {title}
        </Text>
        {message ? `\n${message}` : null}
      </Text>
      {action && (
        <Button compact label={action.label} onPress={action.onPress} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  tile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  words: { maxWidth: 320, textAlign: 'center' },
  title: { lineHeight: 30 },
  action: { minWidth: 128, marginTop: space.xs },
});
