import { useCallback, useEffect, useRef, useState } from 'react';
import type { VideoPictureProps } from './playback';

export type FeedHealth =
  { state: 'connecting' | 'frozen' | 'unavailable' } | { state: 'live'; delayMs: number | null };

// With the player's reserve and one check, a stall shows within 2 s.
const FROZEN_AFTER_MS = 800;
// A dead stream raises no error: players just go on loading.
const UNAVAILABLE_AFTER_MS = 8_000;

interface Frame {
  receivedAtMs: number;
  delayMs: number | null;
}

type Feed = { health: FeedHealth } & Pick<VideoPictureProps, 'onFrame' | 'onFailure'>;

/** Judges a feed by the frames that reach the screen, whatever its player claims. */
export function useFeedHealth(serviceNowMs: () => number | null): Feed {
  const [frame, setFrame] = useState<Frame | null>(null);
  const [stuckOn, setStuckOn] = useState<Frame | null>(null);
  const [failed, setFailed] = useState(false);

  // The callbacks must stay the same, or the player would start over.
  const clock = useRef(serviceNowMs);
  useEffect(() => {
    clock.current = serviceNowMs;
  }, [serviceNowMs]);

  const onFailure = useCallback((): void => setFailed(true), []);
  const onFrame = useCallback((receivedAtMs: number): void => {
    const nowMs = clock.current();
    const delayMs = nowMs === null ? null : nowMs - receivedAtMs;
    setFrame((shown) =>
      shown && receivedAtMs <= shown.receivedAtMs ? shown : { receivedAtMs, delayMs },
    );
  }, []);

  useEffect(() => {
    const timers = [
      setTimeout(() => setStuckOn(frame), FROZEN_AFTER_MS),
      setTimeout(onFailure, UNAVAILABLE_AFTER_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [frame, onFailure]);

  const judge = (): FeedHealth => {
    if (failed) return { state: 'unavailable' };
    if (!frame) return { state: 'connecting' };
    return stuckOn === frame ? { state: 'frozen' } : { state: 'live', delayMs: frame.delayMs };
  };
  return { health: judge(), onFrame, onFailure };
}
