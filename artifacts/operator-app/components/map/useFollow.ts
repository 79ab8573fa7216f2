import { useState } from 'react';
import type { Position } from '@remote-drone/link-protocol';
import { centreOn, CLOSE_ZOOM, isWellInView, type Camera, type Frame } from './viewport';

interface Follow {
  camera: Camera;
  isFollowing: boolean;
  /** The user has moved the map, to this zoom. */
  pause: (zoom: number) => void;
  resume: () => void;
}

/**
 * A camera that keeps the target in view. It moves only when the target strays from the middle,
 * because every move redraws the whole map on the thread that sends the sticks.
 */
export function useFollow(target: Position, frame: Frame): Follow {
  const [aim, setAim] = useState(() => ({ frame, camera: centreOn(target, CLOSE_ZOOM, frame) }));
  const [pausedAtZoom, setPausedAtZoom] = useState<number | null>(null);
  const aimAt = (zoom: number): void => setAim({ frame, camera: centreOn(target, zoom, frame) });

  const { camera } = aim;
  const isFollowing = pausedAtZoom === null;
  if (isFollowing && (frame !== aim.frame || !isWellInView(target, camera, frame))) {
    aimAt(camera.zoom);
  }

  return {
    camera,
    isFollowing,
    pause: setPausedAtZoom,
    resume: () => {
      aimAt(pausedAtZoom ?? camera.zoom);
      setPausedAtZoom(null);
    },
  };
}
