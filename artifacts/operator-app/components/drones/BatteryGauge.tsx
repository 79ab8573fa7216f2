import { batteryLevel } from '@remote-drone/handover';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { formatPercent } from '@/utils/format';

const LEVEL_TONES = {
  ok: 'success',
  low: 'warning',
  critical: 'danger',
  unknown: 'neutral',
} as const;

interface Props {
  percent: number | null;
  /** An old reading is drawn in grey, whatever it was. */
  live: boolean;
}

export function BatteryGauge({ percent, live }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const level = live ? batteryLevel(percent) : 'unknown';
  const { accent, text } = tones[LEVEL_TONES[level]];
  const reading =
    formatPercent(percent) + (level === 'low' || level === 'critical' ? ` · ${level}` : '');

  return (
    <View role="img" aria-label={`Battery ${reading}`} style={styles.gauge}>
      <Svg width={26} height={14} fill="none">
        <Rect x={0.75} y={0.75} width={22} height={12.5} rx={3.5} stroke={colors.textMuted} />
        <Rect x={24} y={4.5} width={2} height={5} rx={1} fill={colors.textMuted} />
        <Rect
          x={2.75}
          y={2.75}
          width={(18 * (percent ?? 0)) / 100}
          height={8.5}
          rx={1.75}
          fill={accent}
        />
      </Svg>
      <Text variant="label" tabular color={level === 'ok' ? colors.text : text}>
        {reading}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
