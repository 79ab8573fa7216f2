import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DayRange } from './days';
import type { DroneFieldProps } from './fields';
import { DayField, DroneField } from './FilterFields';

interface Props {
  drone: DroneFieldProps;
  days: DayRange;
  onDaysChange: (days: DayRange) => void;
  /** Given only while a filter is set. */
  onClear?: () => void;
}

export function FlightFilters({ drone, days, onDaysChange, onClear }: Props): ReactElement {
  const { tones } = useTheme();
  const isReversed = !!days.first && !!days.last && days.last < days.first;
  return (
    <View style={styles.filters}>
      <View style={styles.group}>
        <Labelled label="Drone">
          <DroneField {...drone} />
        </Labelled>
        {onClear && (
          <Button
            compact
            variant="secondary"
            label="Clear"
            aria-label="Clear filters"
            onPress={onClear}
          />
        )}
      </View>
      <View style={styles.group}>
        <Labelled label="From">
          <DayField
            label="From"
            value={days.first}
            onChange={(first) => onDaysChange({ ...days, first })}
          />
        </Labelled>
        <Labelled label="To">
          <DayField
            label="To"
            value={days.last}
            onChange={(last) => onDaysChange({ ...days, last })}
          />
        </Labelled>
      </View>
      {isReversed && (
        <Text role="alert" variant="detail" color={tones.danger.text} style={styles.error}>
          The To date is before the From date.
        </Text>
      )}
    </View>
  );
}

/** The field carries its own accessible name, so this one is for the eye only. */
function Labelled({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.labelled}>
      <Text aria-hidden variant="badge" color={colors.textMuted}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, marginBottom: space.xs },
  group: {
    flexGrow: 1,
    flexBasis: 280,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.md,
  },
  labelled: { flex: 1, gap: space.xs },
  error: { width: '100%' },
});
