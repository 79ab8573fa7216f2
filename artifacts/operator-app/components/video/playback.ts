/** What the phone's and the website's players have in common. */

export interface VideoPictureProps {
  url: string;
  /** Reports, at each check, when the service received the frame that is now on screen. */
  onFrame: (receivedAtMs: number) => void;
  onFailure: () => void;
}

export const CHECK_INTERVAL_MS = 250;

/** How much video a player keeps in hand, to ride out the gaps between parts. */
export const RESERVE_S = 0.5;
const MAX_RESERVE_S = 1.5;

/** Where to jump to once a stall has left the player behind. A pilot has no use for old frames. */
export function liveEdgeJump(positionS: number, bufferedToS: number): number | null {
  return bufferedToS - positionS > MAX_RESERVE_S ? bufferedToS - RESERVE_S : null;
}
