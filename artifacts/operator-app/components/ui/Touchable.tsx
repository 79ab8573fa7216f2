import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** What everything that can be pressed shares: it dims, and on a phone it is felt. */
export function Touchable({ onPress, style, ...rest }: TouchableProps): ReactElement {
  const press = (): void => {
    onPress();
    if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
  };
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.75 },
});
