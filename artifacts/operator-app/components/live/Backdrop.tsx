import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveMap } from '@/components/map/LiveMap';
import type { Insets } from '@/components/map/viewport';
import { VideoOverlay } from '@/components/video/VideoOverlay';
import { radius, space } from '@/constants/theme';
import { useLink } from '@/context/LinkContext';
import { useOperator } from '@/hooks/useOperator';
import { useTheme } from '@/hooks/useTheme';
import { useArrangement } from './useArrangement';

export type VideoSize = 'off' | 'tile' | 'full';

interface Props {
  droneId: string;
  covered: Insets;
  video: VideoSize;
  onResizeVideo: (size: VideoSize) => void;
}

const MIN_TILE_WIDTH = 176;
const TILE_SHARE_OF_WIDTH = 0.46;

/** The map, and the video over it. */
export function Backdrop({ droneId, covered, video, onResizeVideo }: Props): ReactElement {
  const { shadows } = useTheme();
  const link = useLink();
  const window = useWindowDimensions();
  const safe = useSafeAreaInsets();
  const arrangement = useArrangement();
  const free = {
    top: covered.top,
    bottom: Math.max(covered.bottom, safe.bottom),
    left: Math.max(covered.left, safe.left),
    right: Math.max(covered.right, safe.right),
  };

  const isFull = video === 'full';
  const freeWidth = window.width - free.left - free.right;
  const tileWidth = Math.max(MIN_TILE_WIDTH, freeWidth * TILE_SHARE_OF_WIDTH);
  const tile: ViewStyle = {
    top: free.top + space.sm,
    right: free.right + space.sm,
    width: tileWidth,
  };
  const besideTile = { ...free, right: free.right + tileWidth };
  // Only a phone on its side has no room for the picture but under the sticks.
  const full: ViewStyle = {
    top: 0,
    left: 0,
    right: arrangement === 'desk' ? covered.right : 0,
    bottom: arrangement === 'upright' ? covered.bottom : 0,
  };
  const controlsInset = {
    top: free.top,
    left: free.left,
    right: arrangement === 'desk' ? 0 : free.right,
  };

  return (
    <>
      <DroneMap droneId={droneId} insets={video === 'tile' ? besideTile : free} />
      {video !== 'off' && (
        <View style={[styles.video, isFull ? full : [styles.tile, shadows.floating, tile]]}>
          <VideoOverlay
            droneId={droneId}
            serviceNowMs={link.serviceNowMs}
            fullScreen={isFull}
            onToggleFullScreen={() => onResizeVideo(isFull ? 'tile' : 'full')}
            controlsInset={isFull ? controlsInset : undefined}
          />
        </View>
      )}
    </>
  );
}

function DroneMap({ droneId, insets }: { droneId: string; insets: Insets }): ReactElement {
  // Another drone's screen may be open on top of this one.
  const telemetry = useOperator((snapshot) =>
    snapshot.telemetry?.droneId === droneId ? snapshot.telemetry : null,
  );
  const stale = useOperator(({ freshness }) => freshness !== 'fresh');
  return <LiveMap telemetry={telemetry} stale={stale} insets={insets} />;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', overflow: 'hidden' },
  tile: { aspectRatio: 16 / 9, borderRadius: radius.card },
});
