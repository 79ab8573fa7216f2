import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useOperator } from '@/hooks/useOperator';
import { useTheme } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';
import type { Reading } from './readings';

type Size = 'display' | 'heading' | 'title' | 'label';

/** Below this, "12.0 m/s" in large figures would wrap. */
const ROOMY_COLUMN_WIDTH = 82;

interface Props {
  readings: Reading[];
  columns: number;
  size: Size;
}

export function ReadingGrid({ readings, columns, size }: Props): ReactElement {
  const { colors } = useTheme();
  const [isCramped, setCramped] = useState(false);
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) =>
        setCramped(nativeEvent.layout.width / columns < ROOMY_COLUMN_WIDTH)
      }
    >
      {readings.map((reading) => (
        <View accessible key={reading.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Text variant="caption" color={colors.textMuted} maxFontSizeMultiplier={1.3}>
            {reading.label}
          </Text>
          <Value reading={reading} size={isCramped && size !== 'label' ? 'title' : size} />
        </View>
      ))}
    </View>
  );
}

/** A component of its own, so that a new sample renders only the values that it changes. */
function Value({ reading, size }: { reading: Reading; size: Size }): ReactElement {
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
  // Large figures have a small unit, so that four fit across a phone.
  const unitAt = size === 'label' ? -1 : text.search(/[ %]/);
  return (
    <Text
      testID={`reading-${reading.id}`}
      variant={size}
      color={color}
      tabular={!reading.isText}
      maxFontSizeMultiplier={1.3}
    >
      {unitAt < 0 ? text : text.slice(0, unitAt)}
      {unitAt >= 0 && (
        <Text variant="badge" color={color} style={styles.unit}>
          {text.slice(unitAt)}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { paddingVertical: space.xs },
  unit: { letterSpacing: 0 },
});
