import type { ReactElement } from 'react';
import { radius, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ScrubberProps } from './Scrubber';

const SLIDER = {
  height: TOUCH_TARGET,
  margin: 0,
  borderRadius: radius.control,
  outlineOffset: -2,
  cursor: 'pointer',
};

/** The browser's own slider, which answers the keyboard and screen readers. */
export function Scrubber({ label, atS, lengthS, valueText, onScrub }: ScrubberProps): ReactElement {
  const { colors } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      max={lengthS}
      value={atS}
      onChange={({ target }) => onScrub(target.valueAsNumber)}
      style={{ ...SLIDER, accentColor: colors.navyLight }}
    />
  );
}
