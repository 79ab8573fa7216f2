import type { ReactElement } from 'react';
import type { Position } from '@remote-drone/link-protocol';
import type { Camera, Frame } from './viewport';

/** The strip along the bottom of the uncovered area that scale and attribution take up. */
export const CREDITS_HEIGHT = 60;

export interface Marker {
  id: string;
  position: Position;
  /** Drawn with its middle on the position. Later markers cover earlier ones. */
  icon: ReactElement;
}

/** What the phone's map and the website's both draw. They hold no rule of their own. */
export interface MapSurfaceProps {
  frame: Frame;
  /** The map jumps whenever this is a new object. In between, the user may move it. */
  camera: Camera;
  line: readonly Position[];
  markers: readonly Marker[];
  onUserMove: (zoom: number) => void;
}
