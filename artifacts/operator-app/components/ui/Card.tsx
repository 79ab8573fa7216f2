import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BORDER_WIDTH, radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** The colour of the status stripe along the left edge. */
  stripe?: string;
  onPress?: () => void;
}

export function Card({ stripe, onPress, style, children, ...rest }: Props): ReactElement {
  const { colors, shadows } = useTheme();
  const frame = [
    styles.card,
    shadows.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  const content = (
    <>
      {stripe ? <View style={[styles.stripe, { backgroundColor: stripe }]} /> : null}
      {children}
    </>
  );

  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={frame}>
      {content}
    </Touchable>
  ) : (
    <View {...rest} style={frame}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
