import type { Order } from '@remote-drone/handover';

export const ORDER_NAMES: Record<Order, string> = {
  hold: 'Hold',
  rth: 'Return Home',
  land: 'Land',
};
