import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const UNFOLD_MS = 180;

/** Grows to fit its children while it is open. Closed, it does not render them. */
export function Unfold({ open, children }: { open: boolean; children: ReactNode }): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  const height = open ? contentHeight : 0;
  const unfolding = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: UNFOLD_MS }),
  }));

  return (
    <Animated.View style={[styles.window, unfolding]}>
      {open && (
        <View
          style={styles.content}
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        >
          {children}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, right: 0, left: 0 },
});
