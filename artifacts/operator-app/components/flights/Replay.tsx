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

const timeOfDay = new Intl.DateTimeFormat(undefined, { timeStyle: 'medium', hourCycle: 'h23' });

interface Props {
  points: Trajectory;
  /** Goes under the replay's controls. */
  summary: ReactNode;
}

/** The map, with the panel under it on an upright phone and beside it otherwise. */
export function Replay({ points, summary }: Props): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const { left, right, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isBeside = width > height;
  const isWide = useIsWide();

  const timeline = useMemo(() => timelineOf(points), [points]);
  const [atS, setAtS] = useState(0);
  const point = pointAt(timeline, atS);
  const altitude = units.altitude(point.altAgl);

  return (
    <View style={[styles.replay, isBeside && styles.beside]}>
      <View style={styles.map}>
        <TrajectoryMap
          path={points}
          current={point}
          insets={isBeside ? { left, bottom } : undefined}
        />
      </View>
      <ScrollView
        style={[
          isBeside
            ? { ...styles.panelBeside, width: (isWide ? 440 : 350) + right }
            : styles.panelUnder,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
        contentContainerStyle={[
          styles.content,
          { paddingRight: right + space.lg, paddingBottom: bottom + space.lg },
        ]}
      >
        <Figures
          values={{
            Time: timeOfDay.format(new Date(point.ts)),
            Altitude: altitude,
            Speed: units.speed(point.hSpeed),
            Battery: formatPercent(point.batteryPct),
          }}
        />
        {points.length > 1 && (
          <View>
            <View style={styles.profile}>
              <AltitudeProfile
                timeline={timeline}
                atS={atS}
                height={isWide ? 160 : 72}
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
          </View>
        )}
        <View style={[styles.summary, { borderColor: colors.border }]}>{summary}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  replay: { flex: 1 },
  beside: { flexDirection: 'row' },
  map: { flex: 1 },
  panelUnder: { flexGrow: 0, maxHeight: '60%', borderTopWidth: 1 },
  panelBeside: { flexGrow: 0, maxWidth: '60%', borderLeftWidth: 1 },
  content: { gap: space.md, padding: space.lg },
  // By half a slider's thumb, so that the thumb stays under the cursor.
  profile: { paddingHorizontal: space.sm },
  summary: { paddingTop: space.md, borderTopWidth: 1 },
});
