import type { Order } from '@remote-drone/handover';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { OrderButton, PrecisionSwitch, ReleaseButton } from './buttons';
import { KeyLegendLine } from './KeyLegend';
import { Stick } from './Stick';
import { STICK_SIZE, type Side } from './sticks';
import { HAS_KEYBOARD } from './useFlightKeys';

const MIN_WING_WIDTH = 176;
/** Of a phone on its side: the pilot bar, two rows of buttons, a stick's name, and the gaps. */
const HEIGHT_BESIDE_STICK = 200;

export function LeftWing({ seeThrough }: { seeThrough: boolean }): ReactElement {
  return (
    <Wing side="left" seeThrough={seeThrough}>
      <View style={styles.row}>
        <ReleaseButton />
      </View>
      <View style={styles.row}>
        <PrecisionSwitch />
      </View>
    </Wing>
  );
}

export function RightWing({
  seeThrough,
  onOrder,
}: {
  seeThrough: boolean;
  onOrder: (order: Order) => void;
}): ReactElement {
  return (
    <Wing side="right" seeThrough={seeThrough}>
      <View style={styles.row}>
        {' '}
        <OrderButton narrow order="rth" onOrder={onOrder} />{' '}
        <OrderButton narrow order="land" onOrder={onOrder} />
      </View>
      <View style={styles.row}>
        <OrderButton order="hold" onOrder={onOrder} />
      </View>
    </Wing>
  );
}

/** Between the wings: room for the home bar, and the keys in a browser. */
export function WingBridge(): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View style={{ backgroundColor: colors.navy, paddingBottom }}>
      {HAS_KEYBOARD && <KeyLegendLine />}
    </View>
  );
}

interface WingProps {
  side: Side;
  seeThrough: boolean;
  children: ReactNode;
}

/** One thumb's half of the controls, on a phone on its side. */
function Wing({ side, seeThrough, children }: WingProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const safe = useSafeAreaInsets();
  const wingWidth = Math.min(STICK_SIZE + 2 * space.lg, Math.max(MIN_WING_WIDTH, width / 4));
  const size = Math.min(
    STICK_SIZE,
    wingWidth - 2 * space.sm,
    height - safe.top - safe.bottom - HEIGHT_BESIDE_STICK,
  );
  return (
    <View
      style={[
        styles.wing,
        {
          width: wingWidth + safe[side],
          backgroundColor: seeThrough ? colors.scrim : colors.navy,
          paddingBottom: safe.bottom + space.sm,
          [side === 'left' ? 'paddingLeft' : 'paddingRight']: safe[side] + space.sm,
        },
      ]}
    >
      {children}
      <View style={styles.wingStick}>
        <Stick side={side} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wing: { justifyContent: 'flex-end', gap: space.sm, padding: space.sm },
  wingStick: { flex: 1, maxHeight: STICK_SIZE + 64, justifyContent: 'flex-end' },
  row: { flexDirection: 'row', gap: space.sm },
});
