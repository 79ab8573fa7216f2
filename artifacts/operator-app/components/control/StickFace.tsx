import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { BORDER_WIDTH, radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { STICKS, type Side } from './sticks';

/** Square, like a transmitter's gimbal: each axis reaches its limit whatever the other does. */
export function StickFace({ side }: { side: Side }): ReactElement {
  const { colors } = useTheme();
  const line = { borderColor: colors.navyLight };
  const places = [styles.up, styles.right, styles.down, styles.left];
  return (
    <View style={[StyleSheet.absoluteFill, styles.face]}>
      <View
        style={[StyleSheet.absoluteFill, styles.well, line, { backgroundColor: colors.navyRaised }]}
      />
      <View style={[styles.ring, line]} />
      <View style={[styles.across, line]} />
      <View style={[styles.along, line]} />
      {STICKS[side].ways.map((icon, way) => (
        <View key={icon} style={[styles.way, places[way]]}>
          <Icon name={icon} size={16} color={colors.textOnDarkMuted} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  well: { borderRadius: radius.sheet, borderWidth: BORDER_WIDTH },
  ring: { width: '60%', height: '60%', borderRadius: radius.pill, borderWidth: 1 },
  across: { position: 'absolute', width: '60%', borderTopWidth: 1 },
  along: { position: 'absolute', height: '60%', borderLeftWidth: 1 },
  way: { position: 'absolute' },
  up: { top: space.sm },
  right: { right: space.sm },
  down: { bottom: space.sm },
  left: { left: space.sm },
});
