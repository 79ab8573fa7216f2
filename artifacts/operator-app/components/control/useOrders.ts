import type { Order } from '@remote-drone/handover';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useLink } from '@/context/LinkContext';
import { useOperator } from '@/hooks/useOperator';

export type OrderToConfirm = Exclude<Order, 'hold'>;

interface Orders {
  /** The order whose confirmation is open. */
  toConfirm: OrderToConfirm | null;
  /** Hold goes out at once. The others wait for `confirm`. */
  ask: (order: Order) => void;
  confirm: () => void;
  cancel: () => void;
}

export function useOrders(): Orders {
  const link = useLink();
  const sessionId = useOperator((snapshot) => snapshot.sessionId);
  const [asked, setAsked] = useState<{ order: OrderToConfirm; sessionId: string } | null>(null);
  // A question never outlives the session in which it was asked.
  const toConfirm = asked?.sessionId === sessionId ? asked.order : null;

  const give = (order: Order): void => {
    link.dispatch({ type: 'orderGiven', order });
    setAsked(null);
  };
  return {
    toConfirm,
    ask: (order) => {
      if (order === 'hold') give(order);
      else if (sessionId) setAsked({ order, sessionId });
    },
    confirm: () => {
      if (!toConfirm) return;
      give(toConfirm);
      void notificationAsync(NotificationFeedbackType.Success);
    },
    cancel: () => setAsked(null),
  };
}
