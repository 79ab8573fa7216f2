import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  /** Without one, the badge has a dot. */
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { tint, border, text, accent } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint, borderColor: border }]}>
      {icon ? (
        <Icon name={icon} size={12} color={text} />
      ) : (
        <View style={[styles.dot, { backgroundColor: accent }]} />
      )}
      <Text variant="badge" color={text} tabular numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
