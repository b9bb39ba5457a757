import type { Person } from '@ptarmigan/domain/accounts/person';
import { reviewCart, type CartLine } from '@ptarmigan/domain/store/cart';
import type { EligibilityContext } from '@ptarmigan/domain/store/eligibility';
import { convertCredentialToHolding, convertItemToHolding } from '@ptarmigan/domain/store/holdings';
import type { CartItem, Declaration } from '@ptarmigan/domain/store/order';
import { isOrderOpen } from '@ptarmigan/domain/store/orderStatus';
import { useLocalSearchParams } from 'expo-router';

import { useToday } from './useClock';
import { useOrders } from './useOrders';
import { usePeople } from './usePeople';
import { useWallet } from './useWallet';

export interface BuyerCart {
  buyer: Person;
  lines: CartLine[];
  /** The items of `lines`. */
  items: CartItem[];
  /** What was last stated and signed for `buyer`. */
  declaration: Declaration | undefined;
  /** What this phone knows, for predicting refusals. The server still decides. */
  context: EligibilityContext;
}

/** The person whom the route's `customerId` names, by default the account's first. */
export function useBuyer(): Person | undefined {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  return usePeople().find((person) => customerId === undefined || person.customerId === customerId);
}

/** Null until both the buyer and the products are known. */
export function useBuyerCart(): BuyerCart | null {
  const buyer = useBuyer();
  const credentials = useWallet((wallet) => wallet.credentials);
  const { products, carts, unfinishedOrders, unconfirmedOrder } = useOrders((state) => state);
  const today = useToday();
  if (!buyer || !products) return null;

  const isBuyers = ({ customerId }: { customerId: string }): boolean =>
    customerId === buyer.customerId;
  const holdings = [
    ...credentials.filter(isBuyers).map((credential) => {
      const product = products.find(({ id }) => id === credential.code);
      return convertCredentialToHolding(credential, product?.privileges);
    }),
    // The unconfirmed order's items are still in the cart.
    ...unfinishedOrders
      .filter((order) => isBuyers(order) && isOrderOpen(order) && order.id !== unconfirmedOrder?.id)
      .flatMap(({ id, items }) => items.map((item) => convertItemToHolding(item, today, id))),
  ];
  const context = { ...buyer, holdings, productsOnSale: products, today };
  const cart = carts.find(isBuyers);
  const lines = reviewCart(cart?.items ?? [], context);
  const items = lines.map(({ item }) => item);
  return { buyer, lines, items, declaration: cart?.declaration, context };
}
