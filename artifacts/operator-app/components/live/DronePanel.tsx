import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useOperator } from '@/hooks/useOperator';
import { useTheme } from '@/hooks/useTheme';
import type { Snapshot } from '@/services/operatorLink';
import { ReadingGrid } from './ReadingGrid';
import { DETAIL_READINGS, KEY_READINGS, OTHER_READINGS } from './readings';
import { ageStatus, fixStatus, remoteStatus, type Status } from './statuses';
import { Unfold } from './Unfold';
import { useArrangement } from './useArrangement';

interface Props {
  /** Shows only the key readings until it is expanded. */
  brief: boolean;
  videoShown: boolean;
  onToggleVideo: () => void;
  actions: ReactNode;
  style: StyleProp<ViewStyle>;
}

export function DronePanel({
  brief,
  videoShown,
  onToggleVideo,
  actions,
  style,
}: Props): ReactElement {
  const { colors, shadows } = useTheme();
  const isDesk = useArrangement() === 'desk';
  const [expanded, setExpanded] = useState(false);
  const isFresh = useOperator(({ freshness }) => freshness === 'fresh');
  const hasVideo = useOperator(({ drone }) => drone?.online && drone.videoAvailable);

  const others = <ReadingGrid readings={OTHER_READINGS} columns={isDesk ? 8 : 4} size="label" />;
  return (
    <View
      testID="drone-panel"
      style={[
        styles.panel,
        shadows.floating,
        { backgroundColor: isFresh ? colors.card : colors.stale },
        style,
      ]}
    >
      <View style={styles.header}>
        <View style={styles.badges}>
          <StatusBadge testID="reading-age" select={ageStatus} />
          <StatusBadge select={fixStatus} />
          <StatusBadge select={remoteStatus} />
        </View>
        <IconButton
          icon={expanded ? 'chevron-down' : 'chevron-up'}
          label={expanded ? 'Show less telemetry' : 'Show all telemetry'}
          onPress={() => setExpanded(!expanded)}
        />
        {hasVideo && (
          <IconButton
            testID="video-toggle"
            icon="video"
            label={videoShown ? 'Hide video' : 'Show video'}
            selected={videoShown}
            onPress={onToggleVideo}
          />
        )}
      </View>
      <View style={[styles.body, isDesk && styles.deskBody]}>
        <ScrollView
          role="group"
          aria-label="Telemetry"
          tabIndex={0}
          style={isDesk ? styles.deskReadings : styles.readings}
        >
          <ReadingGrid readings={KEY_READINGS} columns={4} size={isDesk ? 'display' : 'heading'} />
          {!brief && others}
          <Unfold open={expanded}>
            {brief && others}
            <ReadingGrid readings={DETAIL_READINGS} columns={isDesk ? 4 : 2} size="label" />
            <Text variant="caption" color={colors.textMuted} style={styles.footnote}>
              Alt AGL is the height above the take-off point, not above the ground below.
            </Text>
          </Unfold>
        </ScrollView>
        {actions}
      </View>
    </View>
  );
}

interface StatusBadgeProps {
  select: (snapshot: Snapshot) => Status | null;
  testID?: string;
}

function StatusBadge({ select, testID }: StatusBadgeProps): ReactElement | null {
  const status = useOperator(select);
  return (
    status && (
      <View testID={testID}>
        <Badge {...status} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  panel: {
    // Far more readily than the banners above it.
    flexShrink: 1000,
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  body: { flexGrow: 1, flexShrink: 1 },
  deskBody: { flexDirection: 'row', gap: space.xl },
  readings: { flexGrow: 1, flexShrink: 1 },
  deskReadings: { flex: 1 },
  footnote: { paddingVertical: space.xs },
});
