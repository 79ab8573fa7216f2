import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { BottomDeck, DeskDeck } from '@/components/control/decks';
import { OrderConfirmation } from '@/components/control/OrderConfirmation';
import { useOrders } from '@/components/control/useOrders';
import { LeftWing, RightWing, WingBridge } from '@/components/control/wings';
import { radius, space } from '@/constants/theme';
import { useOperator } from '@/hooks/useOperator';
import type { Snapshot } from '@/services/operatorLink';
import { Backdrop, type VideoSize } from './Backdrop';
import { DronePanel } from './DronePanel';
import { LiveLayout } from './LiveLayout';
import { NoticeStack } from './NoticeStack';
import { PanelActions } from './PanelActions';
import { ReadingStrip } from './ReadingStrip';
import { useArrangement, type Arrangement } from './useArrangement';

/** Controls that were taken away stay, disabled, so that no thumb lands on something else. */
function showsControls({ phase, outcome }: Snapshot): boolean {
  return phase !== 'idle' || Boolean(outcome?.hadControl && outcome.endReason !== 'released');
}

function panelStyle(
  arrangement: Arrangement,
  hasControls: boolean,
  safe: EdgeInsets,
): StyleProp<ViewStyle> {
  if (arrangement === 'desk') return styles.card;
  const paddingBottom = safe.bottom + space.sm;
  if (arrangement === 'upright') return [styles.sheet, !hasControls && { paddingBottom }];
  if (hasControls) return null;
  return [styles.side, { paddingBottom, paddingRight: safe.right + space.lg }];
}

/** Everything under the pilot bar, arranged for the window and for watching or flying. */
export function Cockpit({
  droneId,
  isFocused,
}: {
  droneId: string;
  isFocused: boolean;
}): ReactElement {
  const arrangement = useArrangement();
  const safe = useSafeAreaInsets();
  const hasControls = useOperator(showsControls) && isFocused;
  const isIdle = useOperator(({ phase }) => phase === 'idle');
  const hasVideo = useOperator(({ drone }) => drone?.online && drone.videoAvailable);
  const [wantedVideo, setVideo] = useState<VideoSize>('off');
  const { toConfirm, ask, confirm, cancel } = useOrders();

  const video = hasVideo && isFocused ? wantedVideo : 'off';
  const has = (deck: Arrangement): boolean => hasControls && arrangement === deck;
  const isPanelBeside = arrangement === 'sideways' && !hasControls && video !== 'full';
  const panel =
    video === 'full' ? (
      <ReadingStrip atBottomEdge={!hasControls || arrangement === 'desk'} />
    ) : (
      <DronePanel
        brief={hasControls && arrangement !== 'desk'}
        videoShown={video === 'tile'}
        onToggleVideo={() => setVideo(video === 'off' ? 'tile' : 'off')}
        actions={isIdle && <PanelActions droneId={droneId} brief={hasControls} />}
        style={panelStyle(arrangement, hasControls, safe)}
      />
    );

  const confirmation = toConfirm && (
    <OrderConfirmation key={toConfirm} order={toConfirm} onConfirm={confirm} onCancel={cancel} />
  );

  return (
    <LiveLayout
      backdrop={(covered) => (
        <Backdrop droneId={droneId} covered={covered} video={video} onResizeVideo={setVideo} />
      )}
      top={isFocused && <NoticeStack />}
      panel={
        <>
          {!isPanelBeside && panel}
          {arrangement !== 'desk' && confirmation}
        </>
      }
      bottom={
        <>
          {has('upright') && <BottomDeck onOrder={ask} />}
          {has('sideways') && <WingBridge />}
        </>
      }
      left={has('sideways') && <LeftWing seeThrough={video === 'full'} />}
      right={
        <>
          {isPanelBeside && panel}
          {has('sideways') && <RightWing seeThrough={video === 'full'} onOrder={ask} />}
          {has('desk') && <DeskDeck onOrder={ask} confirmation={confirmation} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.tile, borderTopRightRadius: radius.tile },
  side: { width: '50%', maxWidth: 440 },
  card: {
    width: '96%',
    maxWidth: 1200,
    alignSelf: 'center',
    marginBottom: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.tile,
  },
});
