import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { checkItem } from '@ptarmigan/domain/store/eligibility';
import {
  convertCredentialToHolding,
  convertItemToHolding,
  suggestStartDate,
} from '@ptarmigan/domain/store/holdings';
import { createCartItem, type Refusal } from '@ptarmigan/domain/store/order';
import { isOrderOpen } from '@ptarmigan/domain/store/orderStatus';
import type { Product } from '@ptarmigan/domain/store/product';

import { useToday } from './useClock';
import { useOrders } from './useOrders';
import { useSession } from './useSession';
import { useWallet } from './useWallet';

export interface EligibilityPreview {
  getDefaultStartDate: (product: Product) => CalendarDate;
  predictRefusal: (product: Product, startDate?: CalendarDate) => Refusal | null;
}

/** Applies the server's rules to what this phone knows. The server still decides. */
export function useEligibilityPreview(productsOnSale: Product[]): EligibilityPreview {
  const user = useSession((session) => session.user);
  const credentials = useWallet((wallet) => wallet.credentials);
  const cartItems = useOrders((state) => state.cartItems);
  const ordersById = useOrders((state) => state.ordersById);
  const today = useToday();

  const holdings = [
    ...credentials.map((credential) => {
      const product = productsOnSale.find(({ id }) => id === credential.code);
      return convertCredentialToHolding(credential, product?.privileges);
    }),
    ...[...ordersById.values()]
      .filter(isOrderOpen)
      .flatMap(({ id, items }) => items.map((item) => convertItemToHolding(item, today, id))),
  ];
  const cartHoldings = cartItems.map((item) => convertItemToHolding(item, today));
  const getDefaultStartDate = (product: Product): CalendarDate =>
    suggestStartDate(product, [...holdings, ...cartHoldings], today);

  return {
    getDefaultStartDate,
    predictRefusal: (product, startDate = getDefaultStartDate(product)) => {
      if (!user?.residency || !user.dob) return null;
      const context = { residency: user.residency, dob: user.dob, holdings, productsOnSale, today };
      return checkItem(createCartItem(product, startDate), cartItems, context);
    },
  };
}
