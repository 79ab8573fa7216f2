import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { compassDegrees } from '@remote-drone/link-protocol';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const DRONE_SIZE = 44;
const ARROW = 'M22 5 35 36 22 29 9 36Z';

interface DroneMarkerProps {
  /** Without one, the drone is a dot. */
  heading: number | null;
  /** Greyed, for a position that may no longer be true. */
  stale?: boolean;
}

/** Its turns are not animated, so it never swings the long way round and costs no extra frame. */
export function DroneMarker({ heading, stale = false }: DroneMarkerProps): ReactElement {
  const { colors, tones } = useTheme();
  const name = stale ? 'Drone, last known position' : 'Drone';
  const degrees = heading === null ? null : compassDegrees(Math.round(heading));
  return (
    <View
      testID="drone-marker"
      accessible
      role="img"
      aria-label={degrees === null ? name : `${name}, heading ${degrees}°`}
      style={{ transform: [{ rotate: `${degrees ?? 0}deg` }] }}
    >
      <Svg
        width={DRONE_SIZE}
        height={DRONE_SIZE}
        fill={stale ? tones.neutral.accent : colors.golden}
        stroke={stale ? tones.neutral.solid : colors.navy}
        strokeWidth={2.5}
        strokeLinejoin="round"
      >
        {degrees === null ? <Circle cx={22} cy={22} r={8} /> : <Path d={ARROW} />}
      </Svg>
    </View>
  );
}

export function HomeMarker(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      testID="home-marker"
      accessible
      role="img"
      aria-label="Home point"
      style={[styles.home, { backgroundColor: colors.navy, borderColor: colors.card }]}
    >
      <Icon name="home" size={15} color={colors.textOnDark} />
    </View>
  );
}

const ENDS = {
  start: { word: 'Start', tone: 'success', flexDirection: 'column' },
  end: { word: 'End', tone: 'danger', flexDirection: 'column-reverse' },
} as const;

/** Most flights end where they began, so one word goes above its dot and the other below. */
export function EndpointMarker({ which }: { which: keyof typeof ENDS }): ReactElement {
  const { colors, tones } = useTheme();
  const { word, tone, flexDirection } = ENDS[which];
  const paint = { backgroundColor: tones[tone].solid, borderColor: colors.card };
  return (
    <View testID={`${which}-marker`} style={[styles.endpoint, { flexDirection }]}>
      <View style={[styles.tag, paint]}>
        <Text variant="badge" color={colors.textOnDark} allowFontScaling={false}>
          {word}
        </Text>
      </View>
      <View style={[styles.dot, paint]} />
      <View style={styles.counterweight} />
    </View>
  );
}

const TAG_HEIGHT = 22;
const ROUND = { borderWidth: 2, borderRadius: radius.pill } as const;
const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  home: { ...ROUND, ...CENTRED, width: 30, height: 30 },
  endpoint: { ...CENTRED, gap: 5 },
  tag: { ...ROUND, ...CENTRED, width: 52, height: TAG_HEIGHT },
  dot: { ...ROUND, width: 14, height: 14 },
  counterweight: { height: TAG_HEIGHT },
});
