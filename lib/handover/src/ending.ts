import type { EndReason } from '@remote-drone/link-protocol';

/** How a session ended. `detail` is a sentence for a person. */
export interface Ending {
  state: 'ended' | 'lost' | 'denied';
  endReason: EndReason;
  detail?: string;
}

const FINAL_STATE = {
  released: 'ended',
  reclaimed: 'ended',
  timeout: 'ended',
  linkLost: 'lost',
  denied: 'denied',
} as const;

export function endedBy(endReason: EndReason, detail?: string): Ending {
  return { state: FINAL_STATE[endReason], endReason, ...(detail && { detail }) };
}

/** Reads another party's report of an ending, in which `endReason` is optional. */
export function reportedEnding(report: { state: string } & Partial<Omit<Ending, 'state'>>): Ending {
  if (report.state === 'denied') return endedBy('denied', report.detail);
  if (report.state === 'lost') return endedBy('linkLost', report.detail);
  return endedBy(report.endReason ?? 'released', report.detail);
}
