import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface ScrubberProps {
  label: string;
  atS: number;
  lengthS: number;
  /** What a screen reader says in place of the number of seconds. */
  valueText: string;
  onScrub: (atS: number) => void;
}

export function Scrubber({ label, atS, lengthS, valueText, onScrub }: ScrubberProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={atS}
      maximumValue={lengthS}
      step={1}
      tapToSeek
      onValueChange={onScrub}
      minimumTrackTintColor={colors.navyLight}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.navyLight}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});
