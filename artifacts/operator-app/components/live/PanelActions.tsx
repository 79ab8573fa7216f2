import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLink } from '@/context/LinkContext';
import { useOperator } from '@/hooks/useOperator';
import { useTheme } from '@/hooks/useTheme';
import { useArrangement } from './useArrangement';

interface Props {
  droneId: string;
  /** Leaves out the links to other screens. */
  brief: boolean;
}

export function PanelActions({ droneId, brief }: Props): ReactElement {
  const { colors } = useTheme();
  const link = useLink();
  const arrangement = useArrangement();
  const blocker = useOperator(({ takeControlBlocker }) => takeControlBlocker);

  return (
    <View style={[styles.actions, arrangement === 'desk' && styles.beside]}>
      {!brief && (
        <View style={styles.links}>
          <Button
            compact
            variant="secondary"
            icon="map"
            label="Flights"
            style={styles.link}
            onPress={() => router.push({ pathname: '/flights', params: { droneId } })}
          />
          <Button
            compact
            variant="secondary"
            icon="repeat"
            label="Hand-overs"
            style={styles.link}
            onPress={() =>
              router.push({ pathname: '/drones/[id]/hand-overs', params: { id: droneId } })
            }
          />
        </View>
      )}
      {blocker && (
        <Text
          testID="take-control-reason"
          variant="detail"
          color={colors.text}
          style={styles.reason}
        >
          {blocker}
        </Text>
      )}
      <Button
        compact={brief || arrangement === 'sideways'}
        icon="navigation"
        label="Take control"
        accessibilityHint={blocker ?? undefined}
        disabled={blocker !== null}
        onPress={() => link.dispatch({ type: 'takeControlTapped', requestId: randomUUID() })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', gap: space.sm, paddingVertical: space.xs },
  beside: { width: 300 },
  links: { flexDirection: 'row', gap: space.sm },
  link: { flex: 1 },
  reason: { textAlign: 'center' },
});
