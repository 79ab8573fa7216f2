import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { BORDER_WIDTH, radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const LEGEND = [
  { keys: ['W', 'S'], action: 'Climb, descend' },
  { keys: ['A', 'D'], action: 'Turn left, right' },
  { keys: ['↑', '↓'], action: 'Forward, back' },
  { keys: ['←', '→'], action: 'Slide left, right' },
  { keys: ['Space'], action: 'Hold' },
];

export function KeyLegend(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      testID="key-legend"
      role="list"
      aria-label="Keyboard"
      style={[styles.legend, { borderColor: colors.navyRaised }]}
    >
      {LEGEND.map(({ keys, action }) => (
        <View key={action} role="listitem" style={styles.row}>
          <View style={styles.keys}>
            {keys.map((key) => (
              <View key={key} style={[styles.key, { borderColor: colors.navyLight }]}>
                <Text variant="badge" color={colors.textOnDark}>
                  {key}
                </Text>
              </View>
            ))}
          </View>
          <Text color={colors.textOnDarkMuted}>{action}</Text>
        </View>
      ))}
    </View>
  );
}

/** The legend for a window too small for the list. */
export function KeyLegendLine(): ReactElement {
  const { colors } = useTheme();
  return (
    <Text testID="key-legend" variant="caption" color={colors.textOnDarkMuted} style={styles.line}>
      W S throttle · A D yaw · Arrows move · Space Hold
    </Text>
  );
}

const styles = StyleSheet.create({
  legend: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  keys: { width: 72, flexDirection: 'row', gap: space.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: 6,
    borderWidth: 1,
    borderBottomWidth: 3,
  },
  line: { textAlign: 'center', paddingVertical: 2 },
});
