import { useStore } from 'zustand';

import type { OrdersState } from '@/state/ordersStore';

import { useAccount } from './useAccount';

export function useOrders<Selection>(selector: (state: OrdersState) => Selection): Selection {
  return useStore(useAccount().orders, selector);
}
