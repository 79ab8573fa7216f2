import type { Order } from '@remote-drone/handover';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { OrderButton, PrecisionSwitch, ReleaseButton } from './buttons';
import { KeyLegend, KeyLegendLine } from './KeyLegend';
import { Stick } from './Stick';
import { STICK_SIZE } from './sticks';
import { HAS_KEYBOARD } from './useFlightKeys';

interface DeckProps {
  onOrder: (order: Order) => void;
}

const DESK_WIDTH = 2 * STICK_SIZE + 3 * space.lg;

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
        <View style={styles.widest}>
          <OrderButton order="hold" onOrder={onOrder} />
        </View>{' '}
        <OrderButton order="land" onOrder={onOrder} />
      </View>
      {HAS_KEYBOARD && <KeyLegendLine />}
    </View>
  );
}

/** Down the right of a desktop window. */
export function DeskDeck({
  onOrder,
  confirmation,
}: DeckProps & { confirmation: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.desk, { backgroundColor: colors.navy }]}>
      <View style={styles.row}>
        <PrecisionSwitch />
        <ReleaseButton />
      </View>
      <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.legend}>
        <KeyLegend />
      </ScrollView>
      {confirmation}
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
  widest: { flexGrow: 4, flexDirection: 'row' },
  row: { flexDirection: 'row', gap: space.sm },
  tall: { height: 52 },
  sticks: { flexDirection: 'row', justifyContent: 'space-between', marginTop: space.xs },
  fill: { flex: 1 },
  legend: { flexGrow: 1, justifyContent: 'center' },
});
