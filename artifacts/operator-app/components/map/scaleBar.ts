import type { Units } from '@remote-drone/rest-contract/client';
import { METRES_PER_FOOT, METRES_PER_MILE } from '@/utils/units';

const MAX_WIDTH_PX = 100;

const SCALES = {
  metric: { short: { name: 'm', metres: 1 }, long: { name: 'km', metres: 1000 } },
  imperial: {
    short: { name: 'ft', metres: METRES_PER_FOOT },
    long: { name: 'mi', metres: METRES_PER_MILE },
  },
} as const;

/** The longest round distance that fits: 1, 2 or 5 times a power of ten. */
export function scaleBar(metresPerPixel: number, units: Units): { label: string; widthPx: number } {
  const { short, long } = SCALES[units];
  const maxM = MAX_WIDTH_PX * metresPerPixel;
  const unit = maxM >= long.metres ? long : short;
  const max = maxM / unit.metres;
  const power = 10 ** Math.floor(Math.log10(max));
  const length = power * ([5, 2].find((digit) => digit * power <= max) ?? 1);
  return { label: `${length} ${unit.name}`, widthPx: (length * unit.metres) / metresPerPixel };
}
