import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import type { Insets } from '@/components/map/viewport';

interface Props {
  /** Lies under all the rest, and is told how much of each edge that covers. */
  backdrop: (covered: Insets) => ReactNode;
  left: ReactNode;
  right: ReactNode;
  top: ReactNode;
  /** Gives way when there is too little room. */
  panel: ReactNode;
  bottom: ReactNode;
}

/** What is at the sides and the bottom stays where it is, whatever comes and goes between. */
export function LiveLayout({ backdrop, left, right, top, panel, bottom }: Props): ReactElement {
  const window = useWindowDimensions();
  const [middle, setMiddle] = useState<LayoutRectangle>();
  const [gap, setGap] = useState<LayoutRectangle>();
  const covered =
    middle && gap
      ? {
          top: gap.y,
          right: Math.max(0, window.width - middle.x - middle.width),
          bottom: Math.max(0, middle.height - gap.y - gap.height),
          left: middle.x,
        }
      : { top: 0, right: 0, bottom: 0, left: 0 };

  return (
    <View style={styles.body}>
      {backdrop(covered)}
      {left}
      <View style={styles.middle} onLayout={({ nativeEvent }) => setMiddle(nativeEvent.layout)}>
        <View style={styles.upper}>
          {top}
          <View style={styles.gap} onLayout={({ nativeEvent }) => setGap(nativeEvent.layout)} />
          {panel}
        </View>
        {bottom}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  middle: { flex: 1, pointerEvents: 'box-none' },
  upper: { flex: 1, pointerEvents: 'box-none' },
  gap: { flex: 1, pointerEvents: 'none' },
});
