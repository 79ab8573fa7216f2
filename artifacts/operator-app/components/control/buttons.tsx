import { PRECISION_SCALE, type Order } from '@remote-drone/handover';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useLink } from '@/context/LinkContext';
import { useOperator } from '@/hooks/useOperator';
import { useTheme } from '@/hooks/useTheme';
import { formatPercent } from '@/utils/format';
import { DeckButton } from './DeckButton';
import { ORDER_NAMES } from './orders';
import { ThumbPressable } from './ThumbPressable';

const ORDER_ICONS = { hold: 'pause', rth: 'home', land: 'download' } as const;

interface OrderButtonProps {
  order: Order;
  onOrder: (order: Order) => void;
  /** Leaves out the icon. */
  narrow?: boolean;
}

/** Return Home and Land turn golden while the aircraft reports doing them. */
export function OrderButton({ order, onOrder, narrow }: OrderButtonProps): ReactElement {
  const isLive = useOperator(({ phase }) => phase === 'active');
  const isUnderWay = useOperator(({ session }) => session?.doing === order);
  const hasNoHome = useOperator(
    ({ returnHome }) => order === 'rth' && returnHome === 'noHomePoint',
  );
  const look = isUnderWay ? 'golden' : 'raised';
  return (
    <DeckButton
      label={ORDER_NAMES[order]}
      icon={narrow || hasNoHome ? undefined : ORDER_ICONS[order]}
      note={hasNoHome ? 'No home point' : undefined}
      look={order === 'hold' ? 'white' : look}
      disabled={!isLive || hasNoHome}
      onPress={() => onOrder(order)}
    />
  );
}

/** Hands the aircraft back. Once control has ended, it puts the dead controls away. */
export function ReleaseButton(): ReactElement {
  const link = useLink();
  const phase = useOperator((snapshot) => snapshot.phase);
  const unconfirmed = useOperator((snapshot) => snapshot.unconfirmed);
  if (phase === 'idle') {
    return (
      <DeckButton
        label="Close controls"
        icon="x"
        disabled={unconfirmed}
        onPress={() => link.dispatch({ type: 'outcomeDismissed' })}
      />
    );
  }
  return (
    <DeckButton
      label={phase === 'requesting' ? 'Cancel request' : 'Release control'}
      icon="log-out"
      look="outlined"
      disabled={phase === 'releasing'}
      onPress={() => link.dispatch({ type: 'controlLeft' })}
    />
  );
}

export function PrecisionSwitch(): ReactElement {
  const { colors } = useTheme();
  const link = useLink();
  const on = useOperator(({ precision }) => precision);
  const label = `Precision ${formatPercent(PRECISION_SCALE * 100)}`;
  return (
    <ThumbPressable
      label={label}
      checked={on}
      onPress={() => link.dispatch({ type: 'precisionSwitched', on: !on })}
      style={[styles.precision, { backgroundColor: colors.navy }]}
    >
      <View
        style={[
          styles.track,
          on && styles.trackOn,
          { backgroundColor: on ? colors.sky : colors.textMuted },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.card }]} />
      </View>
      <Text
        variant="label"
        color={on ? colors.sky : colors.textOnDark}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </ThumbPressable>
  );
}

const styles = StyleSheet.create({
  precision: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.xs,
    borderRadius: radius.control,
  },
  track: { width: 36, flexDirection: 'row', padding: 3, borderRadius: radius.pill },
  trackOn: { justifyContent: 'flex-end' },
  thumb: { width: 16, height: 16, borderRadius: radius.pill },
  label: { flexShrink: 1, lineHeight: 16, userSelect: 'none' },
});
