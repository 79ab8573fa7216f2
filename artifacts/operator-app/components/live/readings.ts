import { distanceToHomeM, homeOf, positionOf, type Position } from '@remote-drone/link-protocol';
import type { Snapshot } from '@/services/operatorLink';
import { formatPercent, UNKNOWN } from '@/utils/format';
import type { UnitFormats } from '@/utils/units';
import { formatInstant } from './instants';

export interface Reading {
  id: string;
  label: string;
  value: (snapshot: Snapshot, units: UnitFormats) => string;
  /** Words, in which tabular hyphens would leave gaps. */
  isText?: boolean;
  /** The tone of a value that needs attention. */
  concern?: (snapshot: Snapshot) => 'warning' | 'danger' | null;
}

const OWNERS = {
  you: 'You',
  youElsewhere: 'You',
  anotherOperator: 'Remote',
  pic: 'PIC',
  unknown: UNKNOWN,
};

function formatPosition(position: Position | null): string {
  return position ? `${position.lat.toFixed(6)}, ${position.lon.toFixed(6)}` : UNKNOWN;
}

export const hasNoFix = ({ telemetry }: Snapshot): boolean =>
  telemetry !== null && !positionOf(telemetry);

/** What a pilot watches most. A phone shows only these beside the sticks. */
export const KEY_READINGS: Reading[] = [
  {
    id: 'altAgl',
    label: 'Alt AGL',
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
    label: 'Alt MSL',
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
  {
    id: 'mode',
    label: 'Mode',
    isText: true,
    value: ({ telemetry }) => telemetry?.flightMode ?? UNKNOWN,
  },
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
      if (telemetry?.isFlying == null) return UNKNOWN;
      return telemetry.isFlying ? 'Yes' : 'No';
    },
  },
  {
    id: 'sampled',
    label: 'Sampled at',
    value: ({ telemetry }) => (telemetry ? formatInstant(telemetry.ts) : UNKNOWN),
  },
  {
    id: 'aircraft',
    label: 'Aircraft',
    isText: true,
    value: ({ drone }) => (drone ? `${drone.make} ${drone.model}` : UNKNOWN),
  },
  { id: 'serial', label: 'Serial', isText: true, value: ({ drone }) => drone?.serial ?? UNKNOWN },
];
