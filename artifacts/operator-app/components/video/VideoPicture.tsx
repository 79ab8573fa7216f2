import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CHECK_INTERVAL_MS, liveEdgeJump, RESERVE_S, type VideoPictureProps } from './playback';

export function VideoPicture({ url, onFrame, onFailure }: VideoPictureProps): ReactElement {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (created) => {
    created.muted = true;
    // A silent picture must not take the speaker from the alarms.
    created.audioMixingMode = 'mixWithOthers';
    created.bufferOptions = { minBufferForPlayback: RESERVE_S };
    created.play();
  });

  useEffect(() => {
    const check = setInterval(() => {
      const { status, playing, currentTime, bufferedPosition, currentLiveTimestamp } = player;
      if (status === 'error') return onFailure();
      // The system pauses the player when the app leaves the screen.
      if (!playing) return player.play();
      if (currentLiveTimestamp !== null) onFrame(currentLiveTimestamp);
      const jumpToS = liveEdgeJump(currentTime, bufferedPosition);
      if (jumpToS !== null) player.seekBy(jumpToS - currentTime);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(check);
  }, [player, onFrame, onFailure]);

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners and fights the map's for the top.
      surfaceType="textureView"
      accessibilityLabel="Live video"
    />
  );
}
