import Hls from 'hls.js/light';
import { CHECK_INTERVAL_MS, liveEdgeJump, RESERVE_S, type VideoPictureProps } from './playback';

// hls.js would catch up only while it has over a second in hand, which is already too late.
const CATCH_UP_ABOVE_S = RESERVE_S + 0.1;
const CATCH_UP_RATE = 1.1;

/** Plays until the returned function is called. Loaded only once a video is shown. */
export function playHls(
  video: HTMLVideoElement,
  { url, onFrame, onFailure }: VideoPictureProps,
): () => void {
  const hls = new Hls({
    lowLatencyMode: true,
    liveSyncDuration: RESERVE_S,
    // By default each stall adds a second of delay for good.
    liveSyncOnStallIncrease: 0,
    backBufferLength: 10,
    // The parts need no repackaging, so a worker would have nothing to do.
    enableWorker: false,
  });
  hls.on(Hls.Events.ERROR, (_event, { fatal }) => {
    if (fatal) onFailure();
  });
  hls.loadSource(url);
  hls.attachMedia(video);

  const check = setInterval(() => {
    const { buffered, currentTime, readyState, HAVE_CURRENT_DATA } = video;
    if (buffered.length === 0) return;
    if (hls.playingDate && readyState >= HAVE_CURRENT_DATA) onFrame(hls.playingDate.getTime());
    const bufferedToS = buffered.end(buffered.length - 1);
    const jumpToS = liveEdgeJump(currentTime, bufferedToS);
    if (jumpToS !== null) video.currentTime = jumpToS;
    video.playbackRate = bufferedToS - currentTime > CATCH_UP_ABOVE_S ? CATCH_UP_RATE : 1;
  }, CHECK_INTERVAL_MS);

  return () => {
    clearInterval(check);
    hls.destroy();
  };
}
