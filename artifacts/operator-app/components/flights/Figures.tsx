import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Flight } from '@remote-drone/rest-contract/client';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';
import { formatDuration } from '@/utils/format';

/** A row of values, each under its label. */
export function Figures({ values }: { values: Record<string, string> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {Object.entries(values).map(([label, value]) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption" color={colors.textMuted}>
            {label}
          </Text>
          <Text testID={`figure-${label}`} variant="strong" tabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function FlightTotals({ flight }: { flight: Flight }): ReactElement {
  const units = useUnits();
  return (
    <Figures
      values={{
        Duration: formatDuration(flight.durationS),
        'Max altitude': units.altitude(flight.maxAltM),
        Distance: units.distance(flight.distanceM),
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  figure: { flex: 1 },
});
