import type { Sticks } from '@remote-drone/link-protocol';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useLink } from '@/context/LinkContext';
import { useOperator } from '@/hooks/useOperator';
import { useTheme } from '@/hooks/useTheme';
import { StickFace } from './StickFace';
import { STICKS, type Side } from './sticks';
import { ThumbPad } from './ThumbPad';

const KNOB_SHARE = 1 / 3;
const RECENTRE_MS = 120;

/** The knob shows what counts, not where the thumb is: it follows keys, and ignores a latched thumb. */
export function Stick({ side, size }: { side: Side; size: number }): ReactElement {
  const { colors, shadows } = useTheme();
  const link = useLink();
  const isLive = useOperator(({ phase }) => phase === 'active');
  const { across, along, name } = STICKS[side];
  const knobSize = size * KNOB_SHARE;
  const travel = (size - knobSize) / 2;
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    let shown = { right: 0, up: 0 };
    const follow = (sticks: Sticks): void => {
      const pushed = { right: sticks[across], up: sticks[along] };
      if (pushed.right === shown.right && pushed.up === shown.up) return;
      const isCentred = pushed.right === 0 && pushed.up === 0;
      x.set(isCentred ? withTiming(0, { duration: RECENTRE_MS }) : pushed.right);
      y.set(isCentred ? withTiming(0, { duration: RECENTRE_MS }) : -pushed.up);
      const reachedLimit = (axis: 'right' | 'up'): boolean =>
        Math.abs(pushed[axis]) >= 1 && pushed[axis] !== shown[axis];
      if (reachedLimit('right') || reachedLimit('up')) void impactAsync(ImpactFeedbackStyle.Rigid);
      shown = pushed;
    };
    const stopFollowing = link.watchSticks(follow);
    return () => {
      stopFollowing();
      // A stick that vanishes under a thumb gets no event for the end of the touch.
      link.steer({ type: 'inputReleased', source: side });
    };
  }, [link, side, across, along, x, y]);

  const deflection = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() * travel }, { translateY: y.get() * travel }],
  }));

  return (
    <View style={styles.stick}>
      <ThumbPad
        testID={`stick-${side}`}
        accessible
        role="group"
        aria-label={`${name} stick`}
        aria-disabled={!isLive}
        style={[styles.pad, { width: size, height: size }, !isLive && styles.disabled]}
        onThumbDown={() => link.steer({ type: 'inputPressed', source: side, axes: {} })}
        onThumbMove={(dx, dy) => {
          const axes = { [across]: dx / travel, [along]: -dy / travel };
          link.steer({ type: 'inputMoved', source: side, axes });
        }}
        onThumbUp={() => link.steer({ type: 'inputReleased', source: side })}
      >
        <StickFace side={side} />
        <Animated.View
          testID={`knob-${side}`}
          style={[
            styles.knob,
            shadows.floating,
            { width: knobSize, height: knobSize },
            { backgroundColor: isLive ? colors.golden : colors.textMuted },
            deflection,
          ]}
        />
      </ThumbPad>
      <Text variant="badge" color={colors.textOnDarkMuted} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stick: { alignItems: 'center', gap: space.xs, userSelect: 'none' },
  pad: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  knob: { borderRadius: radius.pill, pointerEvents: 'none' },
});
