import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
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
  rth: 'It flies home and lands. Hold stops it.',
  land: 'It lands where it is now. Hold stops it.',
};
const NEAR_HOME = 'It is so close to home that it may land where it is.';

/** Not modal: the aircraft is still flying, so the sticks, Hold and the banners stay in reach. */
export function OrderConfirmation({ order, onConfirm, onCancel }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const isDesk = useArrangement() === 'desk';
  const isNearHome = useOperator(({ returnHome }) => returnHome === 'nearHome') && order === 'rth';
  const dialog = useDialogKeys(onCancel);
  const question = `${ORDER_NAMES[order]}?`;

  useEffect(() => AccessibilityInfo.announceForAccessibility(question), [question]);

  return (
    <View
      ref={dialog}
      role="dialog"
      aria-label={question}
      tabIndex={-1}
      onAccessibilityEscape={onCancel}
      style={[styles.dialog, isDesk && styles.card, { backgroundColor: tones.warning.tint }]}
    >
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {question}
      </Text>
      <Text
        variant="detail"
        color={isNearHome ? tones.danger.text : colors.text}
        maxFontSizeMultiplier={1.3}
      >
        {isNearHome ? NEAR_HOME : CONSEQUENCES[order]}
      </Text>
      <View style={styles.buttons}>
        <DeckButton label="Cancel" onPress={onCancel} />
        <DeckButton look="golden" label={`Confirm ${ORDER_NAMES[order]}`} onPress={onConfirm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { paddingHorizontal: space.lg, paddingVertical: space.sm, outlineWidth: 0 },
  card: { paddingVertical: space.md, borderRadius: radius.card },
  buttons: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
});
