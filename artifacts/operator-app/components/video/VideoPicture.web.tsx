import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { VideoPictureProps } from './playback';

/** A browser's own HLS player has no low-latency mode, so the website plays through hls.js. */
export function VideoPicture({ url, onFrame, onFailure }: VideoPictureProps): ReactElement {
  const element = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const playing = import('./playHls').then(
      ({ playHls }) => element.current && playHls(element.current, { url, onFrame, onFailure }),
      onFailure,
    );
    return () => void playing.then((stop) => stop?.());
  }, [url, onFrame, onFailure]);

  return <video ref={element} aria-label="Live video" style={FILL} autoPlay muted playsInline />;
}

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
