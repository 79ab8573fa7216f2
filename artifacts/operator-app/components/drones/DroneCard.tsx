import type { Drone } from '@remote-drone/rest-contract/client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatAgo } from '@/utils/format';
import { BatteryGauge } from './BatteryGauge';
import { droneBadges } from './droneBadges';

interface Props {
  drone: Drone;
  current: boolean;
  nowMs: number;
}

export function DroneCard({ drone, current, nowMs }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const live = current && drone.online;
  const open = (): void => router.navigate({ pathname: '/drones/[id]', params: { id: drone.id } });

  return (
    <Card
      testID="drone-card"
      stripe={tones[live ? 'success' : 'neutral'].accent}
      onPress={open}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={[styles.tile, { backgroundColor: live ? colors.navy : colors.well }]}>
          <Icon name="drone" size={26} color={live ? colors.golden : colors.textMuted} />
        </View>
        <View style={styles.grow}>
          <Text variant="strong" numberOfLines={2}>
            {drone.name}
          </Text>
          <Text variant="detail" color={colors.textMuted} numberOfLines={1}>
            {`${drone.make} · ${drone.model}`}
          </Text>
        </View>
        <Icon name="chevron-right" color={colors.textMuted} />
      </View>
      <View style={styles.badges}>
        {droneBadges(drone, current).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
      <View style={[styles.row, styles.foot, { borderColor: colors.well }]}>
        <BatteryGauge percent={drone.lastTelemetry?.batteryPct ?? null} live={live} />
        <Text variant="detail" color={colors.textMuted} style={styles.seen}>
          {`Last seen ${live ? 'just now' : formatAgo(drone.lastSeenAt, nowMs)}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.md, paddingLeft: space.lg + 2, paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  tile: {
    alignSelf: 'flex-start',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  foot: { marginTop: 'auto', paddingTop: space.md, borderTopWidth: 1 },
  seen: { flex: 1, textAlign: 'right' },
});
