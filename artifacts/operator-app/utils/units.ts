import type { Units } from '@remote-drone/rest-contract/client';
import { UNKNOWN } from './format';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;

type Format = (value: number | null | undefined) => string;

/** Each takes metres or metres a second, and gives the number with its unit. */
export interface UnitFormats {
  altitude: Format;
  distance: Format;
  speed: Format;
  /** With a sign: positive is upwards. */
  verticalSpeed: Format;
}

/** `perUnit` is the unit's size in metres or metres a second. */
function inUnit(unit: string, perUnit: number, decimals: number): Format {
  return (value) => {
    if (value == null) return UNKNOWN;
    // Rounding first keeps a hovering drone from reading "-0.0".
    const rounded = Number((value / perUnit).toFixed(decimals));
    return `${rounded.toFixed(decimals)} ${unit}`;
  };
}

function shortOrLong(short: Format, long: Format, longFromM: number): Format {
  return (metres) => (metres != null && metres >= longFromM ? long(metres) : short(metres));
}

function signed(format: Format): Format {
  return (value) => {
    const text = format(value);
    return parseFloat(text) > 0 ? `+${text}` : text;
  };
}

export const unitFormats: Record<Units, UnitFormats> = {
  metric: {
    altitude: inUnit('m', 1, 1),
    distance: shortOrLong(inUnit('m', 1, 0), inUnit('km', 1000, 2), 999.5),
    speed: inUnit('m/s', 1, 1),
    verticalSpeed: signed(inUnit('m/s', 1, 1)),
  },
  imperial: {
    altitude: inUnit('ft', METRES_PER_FOOT, 0),
    distance: shortOrLong(
      inUnit('ft', METRES_PER_FOOT, 0),
      inUnit('mi', METRES_PER_MILE, 2),
      METRES_PER_MILE,
    ),
    speed: inUnit('mph', METRES_PER_MILE / 3600, 1),
    verticalSpeed: signed(inUnit('ft/s', METRES_PER_FOOT, 1)),
  },
};
