import { useState } from 'react';
import type { Position } from '@remote-drone/link-protocol';
import { centreOn, CLOSE_ZOOM, isWellInView, type Camera, type Frame } from './viewport';

interface Aim {
  target: Position;
  frame: Frame;
  camera: Camera;
}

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
  const aimAt = (zoom: number): Aim => ({ target, frame, camera: centreOn(target, zoom, frame) });
  const [aim, setAim] = useState(() => aimAt(CLOSE_ZOOM));
  const [pausedAtZoom, setPausedAtZoom] = useState<number | null>(null);

  const { camera } = aim;
  const isFollowing = pausedAtZoom === null;
  // Each target is aimed at once at most: one beyond the map's polar edge is never in view.
  const hasStrayed = target !== aim.target && !isWellInView(target, camera, frame);
  if (isFollowing && (hasStrayed || frame !== aim.frame)) setAim(aimAt(camera.zoom));

  return {
    camera,
    isFollowing,
    pause: setPausedAtZoom,
    resume: () => {
      setAim(aimAt(pausedAtZoom ?? camera.zoom));
      setPausedAtZoom(null);
    },
  };
}
