import { useGetDroneVideo } from '@remote-drone/rest-contract/client';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { UNKNOWN } from '@/utils/format';
import { useFeedHealth } from './useFeedHealth';
import { VideoPicture } from './VideoPicture';

interface Props {
  droneId: string;
  serviceNowMs: () => number | null;
  fullScreen: boolean;
  onToggleFullScreen: () => void;
  /** How far other things reach over the overlay's edges. Its own controls keep clear of them. */
  controlsInset?: { top?: number; right?: number; left?: number };
}

/** Steering by a picture later than this leads to overshooting. */
const LONG_DELAY_MS = 2_000;

/**
 * A drone's live video, filling its parent. The parent makes it full screen by growing, because a
 * system's own full-screen player would cover the sticks.
 */
export function VideoOverlay(props: Props): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return (
    <Attempt
      key={`${props.droneId}/${attempt}`}
      {...props}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}

function Attempt({
  droneId,
  serviceNowMs,
  fullScreen,
  onToggleFullScreen,
  controlsInset,
  onRetry,
}: Props & { onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  const address = useGetDroneVideo(droneId, { query: { staleTime: 0, gcTime: 0, retry: false } });
  // An address from an earlier attempt may have lapsed.
  const url = address.isFetchedAfterMount ? address.data?.url : undefined;
  const { health, onFrame, onFailure } = useFeedHealth(serviceNowMs);
  const state = address.isError && !url ? 'unavailable' : health.state;

  return (
    <View testID="video" style={[StyleSheet.absoluteFill, { backgroundColor: colors.navy }]}>
      {url && state !== 'unavailable' && (
        <VideoPicture url={url} onFrame={onFrame} onFailure={onFailure} />
      )}
      {state === 'frozen' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
      )}
      <View style={styles.notice}>
        {state === 'connecting' && (
          <ActivityIndicator aria-label="Loading video" color={colors.textOnDark} />
        )}
        {state === 'unavailable' && (
          <Button compact variant="secondary" label="Video unavailable – retry" onPress={onRetry} />
        )}
      </View>
      <View style={[styles.controls, controlsInset]}>
        <View testID="video-status" style={styles.status}>
          {health.state === 'live' && <DelayBadge delayMs={health.delayMs} />}
          {state === 'frozen' && (
            <View accessible role="alert" aria-live="assertive">
              <Badge tone="danger" icon="pause" label="Video frozen" />
            </View>
          )}
        </View>
        {/* In a small tile it would cover the retry button. */}
        {(fullScreen || state !== 'unavailable') && (
          <IconButton
            variant="onNavy"
            icon={fullScreen ? 'minimize' : 'maximize'}
            label={fullScreen ? 'Exit full screen' : 'Full screen'}
            onPress={onToggleFullScreen}
          />
        )}
      </View>
    </View>
  );
}

function DelayBadge({ delayMs }: { delayMs: number | null }): ReactElement {
  if (delayMs === null) return <Badge label={`Delay ${UNKNOWN}`} />;
  // Rounded up, so that the picture never seems more current than it is.
  const seconds = Math.max(1, Math.ceil(delayMs / 100)) / 10;
  const tone = delayMs > LONG_DELAY_MS ? 'warning' : 'success';
  return <Badge tone={tone} label={`Delay ${seconds.toFixed(1)} s`} />;
}

const styles = StyleSheet.create({
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xs },
  controls: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.xs,
    pointerEvents: 'box-none',
  },
  status: { flex: 1, padding: space.xs, pointerEvents: 'none' },
});
