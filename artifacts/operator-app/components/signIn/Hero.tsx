import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const RING_RADII = [92, 250, 400, 550];
const RINGS_SIZE = 1120;

export function Hero(): ReactElement {
  const { colors } = useTheme();
  const { top, left } = useSafeAreaInsets();
  const short = useWindowDimensions().height < 500;

  return (
    <View style={[styles.hero, { marginTop: top, marginLeft: left }]}>
      <View style={styles.emblem}>
        <View aria-hidden style={styles.rings}>
          <Svg width={RINGS_SIZE} height={RINGS_SIZE}>
            {RING_RADII.map((ringRadius, index) => (
              <Circle
                key={ringRadius}
                cx="50%"
                cy="50%"
                r={ringRadius}
                fill={colors.navyRaised}
                fillOpacity={0.4 - index * 0.1}
                stroke={colors.navyLight}
                strokeOpacity={0.6 - index * 0.12}
              />
            ))}
          </Svg>
        </View>
        <Logo size={short ? 80 : 96} />
      </View>
      <Text role="heading" variant="display" color={colors.textOnDark} style={styles.centred}>
        Remote Drone
      </Text>
      <Text color={colors.textOnDarkMuted} style={[styles.centred, styles.tagline]}>
        Take over from the pilot on site, fly, and hand back.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  emblem: { height: 184, alignItems: 'center', justifyContent: 'center', marginBottom: space.sm },
  rings: { position: 'absolute', pointerEvents: 'none' },
  centred: { textAlign: 'center' },
  tagline: { maxWidth: 240 },
});
