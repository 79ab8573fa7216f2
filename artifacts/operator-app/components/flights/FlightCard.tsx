import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Flight } from '@remote-drone/rest-contract/client';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatDateTime } from '@/utils/format';
import { FlightTotals } from './Figures';

interface Props {
  flight: Flight;
  droneName: string | undefined;
}

export function FlightCard({ flight, droneName }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card
      testID="flight"
      stripe={colors.sky}
      style={styles.card}
      onPress={() => router.push({ pathname: '/flights/[id]', params: { id: flight.id } })}
    >
      <View style={styles.content}>
        <View style={styles.part}>
          <Text variant="strong">{formatDateTime(flight.startedAt)}</Text>
          <Text variant="detail" color={colors.textMuted} numberOfLines={2}>
            {[flight.startPlaceName, droneName].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.part}>
          <FlightTotals flight={flight} />
        </View>
      </View>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    rowGap: space.sm,
  },
  part: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
