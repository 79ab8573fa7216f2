import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TrajectoryMap } from '@/components/map/TrajectoryMap';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useTheme } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';
import { formatDuration, formatPercent } from '@/utils/format';
import { AltitudeProfile } from './AltitudeProfile';
import { Figures } from './Figures';
import { Scrubber } from './Scrubber';
import { pointAt, timelineOf, type Trajectory } from './timeline';

const PANEL_WIDTH = 370;
const timeOfDay = new Intl.DateTimeFormat(undefined, { timeStyle: 'medium', hourCycle: 'h23' });

interface Props {
  points: Trajectory;
  /** Goes next to the replay's controls. */
  summary: ReactNode;
}

/** The map, with the panel beside it on a phone on its side, and under it otherwise. */
export function Replay({ points, summary }: Props): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const { left, right, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide();
  const isBeside = !isWide && width > height;

  const timeline = useMemo(() => timelineOf(points), [points]);
  const [atS, setAtS] = useState(0);
  const point = pointAt(timeline, atS);
  const altitude = units.altitude(point.altAgl);
  const rule = { borderColor: colors.border };

  return (
    <View style={[styles.fill, isBeside && styles.row]}>
      <View style={styles.fill}>
        <TrajectoryMap
          path={points}
          current={point}
          insets={isBeside ? { left, bottom } : undefined}
        />
      </View>
      <ScrollView
        style={[
          isBeside ? [styles.panelBeside, { width: PANEL_WIDTH + right }] : styles.panelUnder,
          { backgroundColor: colors.card },
          rule,
        ]}
        contentContainerStyle={[
          styles.content,
          isWide && styles.wideContent,
          { paddingRight: right + space.lg, paddingBottom: bottom + space.lg },
        ]}
      >
        <View style={isWide && styles.fill}>
          <Figures
            values={{
              Time: timeOfDay.format(new Date(point.ts)),
              Altitude: altitude,
              Speed: units.speed(point.hSpeed),
              Battery: formatPercent(point.batteryPct),
            }}
          />
          {points.length > 1 && (
            <>
              <View style={styles.profile}>
                <AltitudeProfile
                  timeline={timeline}
                  atS={atS}
                  height={isWide ? 104 : 72}
                  onScrub={setAtS}
                />
              </View>
              <Scrubber
                label="Time in the flight"
                atS={atS}
                lengthS={timeline.lengthS}
                valueText={`${formatDuration(atS)}, altitude ${altitude}`}
                onScrub={setAtS}
              />
            </>
          )}
        </View>
        <View style={[isWide ? styles.summaryBeside : styles.summaryUnder, rule]}>{summary}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panelUnder: { flexGrow: 0, maxHeight: '60%', borderTopWidth: 1 },
  panelBeside: { flexGrow: 0, maxWidth: '60%', borderLeftWidth: 1 },
  content: { gap: space.sm, padding: space.lg },
  wideContent: { flexDirection: 'row', gap: space.xl, paddingLeft: space.xl },
  // Inset by half a slider's thumb, so that the thumb stays under the cursor.
  profile: { marginTop: space.md, paddingHorizontal: space.sm },
  summaryUnder: { paddingTop: space.md, borderTopWidth: 1 },
  summaryBeside: { width: PANEL_WIDTH, paddingLeft: space.xl, borderLeftWidth: 1 },
});
