import type { Order } from '@remote-drone/handover';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { OrderButton, PrecisionSwitch, ReleaseButton } from './buttons';
import { KeyLegend, KeyLegendLine } from './KeyLegend';
import { Stick } from './Stick';
import type { Side } from './sticks';
import { HAS_KEYBOARD } from './useFlightKeys';

interface DeckProps {
  onOrder: (order: Order) => void;
}

// Sticks are sized by the window alone, so nothing that happens in flight can move them.
const STICK_SIZE = 168;
const DESK_WIDTH = 2 * STICK_SIZE + 3 * space.lg;
/** Of a phone on its side: the pilot bar, two rows of buttons, a stick's name, and the gaps. */
const HEIGHT_BESIDE_STICK = 200;

/** Under the panel, on a phone held upright. */
export function BottomDeck({ onOrder }: DeckProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const safe = useSafeAreaInsets();
  const size = Math.min(STICK_SIZE, (width - 4 * space.md) / 2, height / 5);
  return (
    <View
      style={[styles.deck, { backgroundColor: colors.navy, paddingBottom: safe.bottom + space.md }]}
    >
      <View style={styles.row}>
        <PrecisionSwitch />
        <ReleaseButton />
      </View>
      <Sticks size={size} />
      <View style={[styles.row, styles.tall]}>
        <OrderButton order="rth" onOrder={onOrder} />
        <OrderButton order="hold" onOrder={onOrder} />
        <OrderButton order="land" onOrder={onOrder} />
      </View>
      {HAS_KEYBOARD && <KeyLegendLine />}
    </View>
  );
}

/** Down the right of a desktop window. */
export function DeskDeck({ onOrder }: DeckProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.desk, { backgroundColor: colors.navy }]}>
      <View style={styles.row}>
        <PrecisionSwitch />
        <ReleaseButton />
      </View>
      <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.legend}>
        {HAS_KEYBOARD && <KeyLegend />}
      </ScrollView>
      <Sticks size={STICK_SIZE} />
      <View style={[styles.row, styles.tall]}>
        <OrderButton order="rth" onOrder={onOrder} />
        <OrderButton order="land" onOrder={onOrder} />
      </View>
      <View style={[styles.row, styles.tall]}>
        <OrderButton order="hold" onOrder={onOrder} />
      </View>
    </View>
  );
}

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
}: DeckProps & { seeThrough: boolean }): ReactElement {
  return (
    <Wing side="right" seeThrough={seeThrough}>
      <View style={styles.row}>
        <OrderButton order="rth" onOrder={onOrder} />
        <OrderButton order="land" onOrder={onOrder} />
      </View>
      <View style={styles.row}>
        <OrderButton order="hold" onOrder={onOrder} />
      </View>
    </Wing>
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
  const size = Math.min(STICK_SIZE, height - safe.top - safe.bottom - HEIGHT_BESIDE_STICK);
  return (
    <View
      style={[
        styles.wing,
        {
          width: Math.min(STICK_SIZE + 2 * space.lg, width / 4) + safe[side],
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

function Sticks({ size }: { size: number }): ReactElement {
  return (
    <View style={styles.sticks}>
      <Stick side="left" size={size} />
      <Stick side="right" size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.md },
  desk: { width: DESK_WIDTH, gap: space.md, padding: space.lg },
  wing: { gap: space.sm, padding: space.sm },
  wingStick: { flex: 1, justifyContent: 'flex-end' },
  row: { flexDirection: 'row', gap: space.sm },
  tall: { height: 52 },
  sticks: { flexDirection: 'row', justifyContent: 'space-between' },
  fill: { flex: 1 },
  legend: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
