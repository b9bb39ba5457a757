import { checkItem } from '@ptarmigan/domain/store/eligibility';
import { convertCredentialToHolding, convertItemToHolding } from '@ptarmigan/domain/store/holdings';
import { createCartItem, type Refusal } from '@ptarmigan/domain/store/order';
import { isOrderOpen } from '@ptarmigan/domain/store/orderStatus';
import type { Product } from '@ptarmigan/domain/store/product';

import { useToday } from './useClock';
import { useOrders } from './useOrders';
import { useSession } from './useSession';
import { useWallet } from './useWallet';

/**
 * Returns a function that predicts, from what this phone knows, why the server would refuse a
 * product that starts today. The server still decides.
 */
export function useEligibilityPreview(
  productsOnSale: Product[],
): (product: Product) => Refusal | null {
  const user = useSession((session) => session.user);
  const credentials = useWallet((wallet) => wallet.credentials);
  const cartItems = useOrders((state) => state.cartItems);
  const ordersById = useOrders((state) => state.ordersById);
  const today = useToday();
  if (!user?.residency || !user.dob) return () => null;

  const holdings = [
    ...credentials.map((credential) => {
      const product = productsOnSale.find(({ id }) => id === credential.code);
      return convertCredentialToHolding(credential, product?.privileges);
    }),
    ...[...ordersById.values()]
      .filter(isOrderOpen)
      .flatMap(({ id, items }) => items.map((item) => convertItemToHolding(item, today, id))),
  ];
  const context = { residency: user.residency, dob: user.dob, holdings, productsOnSale, today };
  return (product) => checkItem(createCartItem(product, today), cartItems, context);
}
