import type { Tone } from '@/constants/theme';
import type { Snapshot } from '@/services/operatorLink';
import { formatDuration, UNKNOWN } from '@/utils/format';
import { hasNoFix } from './readings';

const DAY_MS = 24 * 60 * 60 * 1000;

const FRESHNESS = {
  fresh: { word: 'Live', tone: 'success' },
  stale: { word: 'Stale', tone: 'warning' },
  lost: { word: 'Lost', tone: 'neutral' },
} as const;

/** What one of the panel's badges says. */
export interface Status {
  label: string;
  tone: Tone;
}

function formatAge(ageMs: number | null): string {
  if (ageMs === null) return UNKNOWN;
  if (ageMs >= DAY_MS) return `${Math.floor(ageMs / DAY_MS)} d`;
  if (ageMs >= 10_000) return formatDuration(ageMs / 1000);
  return `${(Math.max(1, Math.floor(ageMs / 100)) / 10).toFixed(1)} s`;
}

export function ageStatus({ freshness, telemetryAgeMs, telemetry }: Snapshot): Status {
  if (!telemetry) return { label: 'No telemetry', tone: 'neutral' };
  const { word, tone } = FRESHNESS[freshness];
  return { label: `${word} · ${formatAge(telemetryAgeMs)}`, tone };
}

export function remoteStatus({ drone, whoIsFlying }: Snapshot): Status | null {
  if (!drone?.online || whoIsFlying === 'you') return null;
  if (drone.remoteEnabled) return { label: 'Remote enabled', tone: 'info' };
  return drone.reclaimed
    ? { label: 'Reclaimed by PIC', tone: 'warning' }
    : { label: 'Remote off', tone: 'neutral' };
}

export function fixStatus(snapshot: Snapshot): Status | null {
  return hasNoFix(snapshot) ? { label: 'No GPS fix', tone: 'danger' } : null;
}
