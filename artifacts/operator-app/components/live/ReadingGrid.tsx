import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useOperator } from '@/hooks/useOperator';
import { useTheme } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';
import type { Reading } from './readings';

interface Props {
  readings: Reading[];
  columns: number;
  size: 'heading' | 'title' | 'label';
}

export function ReadingGrid({ readings, columns, size }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {readings.map((reading) => (
        <View accessible key={reading.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Text variant="caption" color={colors.textMuted} maxFontSizeMultiplier={1.3}>
            {reading.label}
          </Text>
          <Value reading={reading} size={size} />
        </View>
      ))}
    </View>
  );
}

/** A component of its own, so that a new sample renders only the values that it changes. */
function Value({ reading, size }: { reading: Reading; size: Props['size'] }): ReactElement {
  const { colors, tones } = useTheme();
  const units = useUnits();
  const { text, color } = useOperator((snapshot) => {
    const concern = reading.concern?.(snapshot);
    const freshColor = concern ? tones[concern].text : colors.text;
    return {
      text: reading.value(snapshot, units),
      color: snapshot.freshness === 'fresh' ? freshColor : tones.neutral.text,
    };
  });
  return (
    <Text
      testID={`reading-${reading.id}`}
      variant={size}
      color={color}
      tabular
      maxFontSizeMultiplier={1.3}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { paddingVertical: space.xs, paddingRight: space.xs },
});
