import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { altitudeProfile, type Timeline } from './timeline';

const STROKE = 2;

interface Props {
  timeline: Timeline;
  atS: number;
  height: number;
  /** The chart can be dragged as well as the scrubber under it. */
  onScrub: (atS: number) => void;
}

export function AltitudeProfile({ timeline, atS, height, onScrub }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const scrub = ({ nativeEvent }: GestureResponderEvent): void => {
    const share = Math.min(1, Math.max(0, nativeEvent.locationX / width));
    onScrub(Math.round(share * timeline.lengthS));
  };

  return (
    <View
      accessible
      role="img"
      aria-label="Altitude profile"
      style={[styles.chart, { height, borderColor: colors.border }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => width > 0}
      onResponderGrant={scrub}
      onResponderMove={scrub}
    >
      <Curve timeline={timeline} width={width} height={height} />
      <View
        style={[
          styles.cursor,
          { left: (atS / timeline.lengthS) * width - 1, backgroundColor: colors.navy },
        ]}
      />
    </View>
  );
}

/** Apart from the cursor, so that scrubbing does not draw it again. */
function Curve({
  timeline,
  width,
  height,
}: Pick<Props, 'timeline' | 'height'> & { width: number }): ReactElement | null {
  const { colors, tones } = useTheme();
  const profile = altitudeProfile(timeline).map(({ x, y }) => ({
    x: (x * width).toFixed(1),
    y: (STROKE + (1 - y) * (height - 2 * STROKE)).toFixed(1),
  }));
  const [first, last] = [profile[0], profile.at(-1)];
  if (!first || !last) return null;
  const line = `M${profile.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return (
    <Svg width={width} height={height}>
      <Path d={`${line}L${last.x} ${height}H${first.x}Z`} fill={tones.info.tint} />
      <Path
        d={line}
        fill="none"
        stroke={colors.navyLight}
        strokeWidth={STROKE}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { borderBottomWidth: 1, pointerEvents: 'box-only', userSelect: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 2 },
});
