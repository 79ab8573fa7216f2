import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useOperator } from '@/hooks/useOperator';
import { useTheme } from '@/hooks/useTheme';
import { useArrangement } from '../live/useArrangement';
import { DeckButton } from './DeckButton';
import { ORDER_NAMES } from './orders';
import { useDialogKeys } from './useFlightKeys';
import type { OrderToConfirm } from './useOrders';

interface Props {
  order: OrderToConfirm;
  onConfirm: () => void;
  onCancel: () => void;
}

const CONSEQUENCES = {
  rth: 'The drone flies back to its home point and lands. Hold stops it.',
  land: 'The drone lands where it is now. Hold stops it.',
};
const NEAR_HOME = 'The drone is so close to home that it may land where it is. Hold stops it.';

/** Not modal: the aircraft is still flying, so the sticks, Hold and the banners stay in reach. */
export function OrderConfirmation({ order, onConfirm, onCancel }: Props): ReactElement {
  const { colors, shadows, tones } = useTheme();
  const safe = useSafeAreaInsets();
  const atBottomEdge = useArrangement() !== 'upright';
  const isNearHome = useOperator(({ returnHome }) => returnHome === 'nearHome') && order === 'rth';
  const dialog = useDialogKeys(onCancel);
  const question = `${ORDER_NAMES[order]}?`;

  useEffect(() => AccessibilityInfo.announceForAccessibility(question), [question]);

  return (
    <View style={[styles.layer, atBottomEdge && { bottom: safe.bottom }]}>
      <View
        ref={dialog}
        role="dialog"
        aria-label={question}
        tabIndex={-1}
        onAccessibilityEscape={onCancel}
        style={[styles.card, shadows.floating, { backgroundColor: colors.navy }]}
      >
        <Text role="heading" variant="heading" color={colors.textOnDark}>
          {question}
        </Text>
        <Text variant="detail" color={isNearHome ? tones.warning.border : colors.textOnDarkMuted}>
          {isNearHome ? NEAR_HOME : CONSEQUENCES[order]}
        </Text>
        <View style={styles.buttons}>
          <DeckButton label="Cancel" onPress={onCancel} />
          <DeckButton look="golden" label={`Confirm ${ORDER_NAMES[order]}`} onPress={onConfirm} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
    outlineWidth: 0,
  },
  buttons: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
});
