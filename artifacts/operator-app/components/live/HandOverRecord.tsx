import {
  useListControlSessions,
  useListDrones,
  type ControlSession,
} from '@remote-drone/rest-contract/client';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryFallback } from '@/components/QueryFallback';
import { RefreshButton } from '@/components/RefreshButton';
import { SyncBanner } from '@/components/SyncBanner';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { usePageInsets } from '@/hooks/usePageInsets';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTheme } from '@/hooks/useTheme';
import { formatDuration } from '@/utils/format';
import { formatInstant } from './instants';

const LIST_WIDTH = 760;

const ENDINGS = {
  released: { label: 'Released', tone: 'success' },
  reclaimed: { label: 'Reclaimed by PIC', tone: 'warning' },
  linkLost: { label: 'Link lost', tone: 'danger' },
  denied: { label: 'Denied', tone: 'neutral' },
  timeout: { label: 'Timed out', tone: 'neutral' },
} as const;

function periodOf({ startedAt, endedAt }: ControlSession): string {
  const from = formatInstant(startedAt);
  if (!endedAt) return `Since ${from}`;
  const duration = formatDuration((Date.parse(endedAt) - Date.parse(startedAt)) / 1000);
  return `${from} – ${formatInstant(endedAt, startedAt)} · ${duration}`;
}

/** Who asked for one drone, when, and how it ended. */
export function HandOverRecord({ droneId }: { droneId: string }): ReactElement {
  const sessions = useListControlSessions(droneId, undefined, { query: { staleTime: 0 } });
  const drone = useListDrones().data?.find(({ id }) => id === droneId);
  const refreshControl = usePullToRefresh(sessions);
  const pageInsets = usePageInsets(LIST_WIDTH);
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;

  return (
    <Screen>
      <Header
        title="Hand-overs"
        subtitle={drone?.name}
        back={{ pathname: '/drones/[id]', params: { id: droneId } }}
        actions={<RefreshButton query={sessions} />}
      />
      <SyncBanner query={sessions} />
      {sessions.data ? (
        <FlatList
          data={sessions.data}
          renderItem={({ item }) => <SessionCard session={item} />}
          refreshControl={refreshControl}
          tabIndex={0}
          contentContainerStyle={[styles.list, pageInsets, { paddingBottom }]}
          ListEmptyComponent={
            <EmptyState
              icon="repeat"
              title="No hand-overs yet."
              message="Each request to take control of this drone will be listed here."
            />
          }
        />
      ) : (
        <QueryFallback query={sessions} what="hand-overs" />
      )}
    </Screen>
  );
}

function SessionCard({ session }: { session: ControlSession }): ReactElement {
  const { colors, tones } = useTheme();
  const openLabel = session.state === 'requesting' ? 'Asking' : 'In control';
  const { label, tone } = session.endReason
    ? ENDINGS[session.endReason]
    : ({ label: openLabel, tone: 'info' } as const);
  return (
    <Card accessible testID="hand-over" stripe={tones[tone].accent} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="strong" style={styles.name}>
          {session.userName}
        </Text>
        <Badge label={label} tone={tone} />
      </View>
      <Text variant="detail" color={colors.textMuted} tabular>
        {periodOf(session)}
      </Text>
      {session.detail ? <Text variant="detail">{session.detail}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md, paddingTop: space.lg },
  card: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
