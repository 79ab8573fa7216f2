import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface ThumbPressableProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Given a value, it is a switch. */
  checked?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const LONGEST_PRESS_MS = 10_000;

/** Can be pressed while the other thumb is on a stick, which shuts out a plain `Pressable`. */
export function ThumbPressable({
  label,
  onPress,
  disabled = false,
  checked,
  style,
  children,
}: ThumbPressableProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const press = (): void => {
    if (disabled) return;
    onPress();
    void impactAsync(ImpactFeedbackStyle.Medium);
  };
  const tap = Gesture.Tap()
    .withTestId(label)
    .maxDuration(LONGEST_PRESS_MS)
    .runOnJS(true)
    .onBegin(() => setPressed(true))
    .onStart(press)
    .onFinalize(() => setPressed(false));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role={checked === undefined ? 'button' : 'switch'}
        aria-label={label}
        aria-checked={checked}
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={press}
        style={[style, pressed && !disabled && styles.pressed]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
});
