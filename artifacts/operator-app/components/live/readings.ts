import { distanceToHomeM, homeOf, positionOf, type Position } from '@remote-drone/link-protocol';
import type { Snapshot } from '@/services/operatorLink';
import { formatDuration, formatPercent, UNKNOWN } from '@/utils/format';
import type { UnitFormats } from '@/utils/units';

export interface Reading {
  id: string;
  label: string;
  value: (snapshot: Snapshot, units: UnitFormats) => string;
  /** The tone of a value that needs attention. */
  concern?: (snapshot: Snapshot) => 'warning' | 'danger' | null;
}

const DAY_MS = 24 * 60 * 60 * 1000;

const OWNERS = {
  you: 'You',
  youElsewhere: 'You',
  anotherOperator: 'Remote',
  pic: 'PIC',
  unknown: UNKNOWN,
};

function formatAge(ageMs: number | null): string {
  if (ageMs === null) return UNKNOWN;
  if (ageMs >= DAY_MS) return `${Math.floor(ageMs / DAY_MS)} d`;
  if (ageMs >= 10_000) return formatDuration(ageMs / 1000);
  return `${(Math.floor(ageMs / 100) / 10).toFixed(1)} s`;
}

function formatPosition(position: Position | null): string {
  return position ? `${position.lat.toFixed(6)}, ${position.lon.toFixed(6)}` : UNKNOWN;
}

const hasNoFix = ({ telemetry }: Snapshot): boolean => telemetry !== null && !positionOf(telemetry);

/** What a pilot watches most. A phone shows only these beside the sticks. */
export const KEY_READINGS: Reading[] = [
  {
    id: 'altAgl',
    label: 'Altitude AGL',
    value: ({ telemetry }, units) => units.altitude(telemetry?.altAgl),
  },
  {
    id: 'hSpeed',
    label: 'Speed',
    value: ({ telemetry }, units) => units.speed(telemetry?.hSpeed),
  },
  {
    id: 'toHome',
    label: 'To home',
    value: (snapshot, units) =>
      units.distance(snapshot.telemetry && distanceToHomeM(snapshot.telemetry)),
  },
  {
    id: 'battery',
    label: 'Battery',
    value: ({ telemetry }) => formatPercent(telemetry?.batteryPct),
    concern: ({ battery }) => {
      if (battery === 'critical') return 'danger';
      return battery === 'low' ? 'warning' : null;
    },
  },
];

export const OTHER_READINGS: Reading[] = [
  {
    id: 'altMsl',
    label: 'Altitude MSL',
    value: ({ telemetry }, units) => units.altitude(telemetry?.altMsl),
  },
  {
    id: 'vSpeed',
    label: 'Vertical',
    value: ({ telemetry }, units) => units.verticalSpeed(telemetry?.vSpeed),
  },
  {
    id: 'heading',
    label: 'Heading',
    value: ({ telemetry }) =>
      telemetry?.heading == null ? UNKNOWN : `${Math.round(telemetry.heading) % 360}°`,
  },
  {
    id: 'voltage',
    label: 'Voltage',
    value: ({ telemetry }) =>
      telemetry?.batteryV == null ? UNKNOWN : `${telemetry.batteryV.toFixed(1)} V`,
  },
  {
    id: 'gps',
    label: 'Satellites',
    value: (snapshot) => {
      if (!snapshot.telemetry) return UNKNOWN;
      return `${snapshot.telemetry.gpsSats ?? UNKNOWN} · ${hasNoFix(snapshot) ? 'no fix' : 'fix'}`;
    },
    concern: (snapshot) => (hasNoFix(snapshot) ? 'danger' : null),
  },
  { id: 'signal', label: 'Signal', value: ({ telemetry }) => formatPercent(telemetry?.signalPct) },
  { id: 'mode', label: 'Flight mode', value: ({ telemetry }) => telemetry?.flightMode ?? UNKNOWN },
  { id: 'owner', label: 'Control', value: ({ whoIsFlying }) => OWNERS[whoIsFlying] },
];

/** The rest of the telemetry, for the expanded panel. */
export const DETAIL_READINGS: Reading[] = [
  {
    id: 'position',
    label: 'Position',
    value: ({ telemetry }) => formatPosition(telemetry && positionOf(telemetry)),
  },
  {
    id: 'home',
    label: 'Home point',
    value: ({ telemetry }) => formatPosition(telemetry && homeOf(telemetry)),
  },
  {
    id: 'flying',
    label: 'Flying',
    value: ({ telemetry }) => {
      if (!telemetry) return UNKNOWN;
      return telemetry.isFlying ? 'Yes' : 'No';
    },
  },
  {
    id: 'sampled',
    label: 'Sampled (UTC)',
    value: ({ telemetry }) => telemetry?.ts.slice(0, 19).replace('T', ' ') ?? UNKNOWN,
  },
  {
    id: 'aircraft',
    label: 'Aircraft',
    value: ({ drone }) => (drone ? `${drone.make} ${drone.model}` : UNKNOWN),
  },
  { id: 'serial', label: 'Serial', value: ({ drone }) => drone?.serial ?? UNKNOWN },
];

const FRESHNESS = {
  fresh: { word: 'Live', tone: 'success' },
  stale: { word: 'Stale', tone: 'warning' },
  lost: { word: 'Lost', tone: 'neutral' },
} as const;

interface Status {
  label: string;
  tone: 'success' | 'warning' | 'danger' | 'info' | 'neutral';
}

export function ageStatus({ freshness, telemetryAgeMs, telemetry }: Snapshot): Status {
  if (!telemetry) return { label: 'No telemetry', tone: 'neutral' };
  const { word, tone } = FRESHNESS[freshness];
  return { label: `${word} · ${formatAge(telemetryAgeMs)}`, tone };
}

export function remoteStatus({ drone }: Snapshot): Status | null {
  if (!drone?.online) return null;
  if (drone.remoteEnabled) return { label: 'Remote enabled', tone: 'info' };
  return drone.reclaimed
    ? { label: 'Reclaimed by PIC', tone: 'warning' }
    : { label: 'Remote off', tone: 'neutral' };
}

export function fixStatus(snapshot: Snapshot): Status | null {
  return hasNoFix(snapshot) ? { label: 'No GPS fix', tone: 'danger' } : null;
}
