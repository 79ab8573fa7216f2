import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { Frame, Insets } from './viewport';

interface Props {
  insets?: Partial<Insets>;
  children: (frame: Frame) => ReactNode;
}

/** Fills its parent, and draws its children once its size is known. */
export function MapFrame({ insets = {}, children }: Props): ReactElement {
  const { colors } = useTheme();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // On the website, a screen that another one covers has no size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };

  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  // Memoised by value, so a caller's new object does not move the camera.
  const frame = useMemo(
    () => size && { ...size, insets: { top, right, bottom, left } },
    [size, top, right, bottom, left],
  );
  return (
    <View
      testID="map"
      onLayout={measure}
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: colors.well }]}
    >
      {frame && children(frame)}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
