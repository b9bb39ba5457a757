import { checkCartConflict, listKeptItems } from '@ptarmigan/domain/store/cart';
import {
  createCartItem,
  mergeDeclarations,
  type Cart,
  type CartItem,
  type Refusal,
} from '@ptarmigan/domain/store/order';
import type { Product } from '@ptarmigan/domain/store/product';
import {
  createDetailsFormSchema,
  type DetailsFormInput,
  type DetailsFormOutput,
} from '@ptarmigan/domain/store/requests';
import { checkNewItem, suggestStartDate } from '@ptarmigan/domain/store/suggestions';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { BuyerCart } from '@/hooks/useBuyerCart';
import { useOrders } from '@/hooks/useOrders';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ApiError } from '@/services/api/errors';

import { ignoreUnauthorized } from './RequestErrorBanner';
import { getCheckoutLink } from './storeLinks';

type DetailsForm = ReturnType<typeof useSchemaForm<DetailsFormInput, DetailsFormOutput>> & {
  /** The product with the start date that the form now has. */
  item: CartItem;
  /** This phone's refusal of `item`, until it is submitted. */
  predictedRefusal: Refusal | null;
  /** Why `item` was refused when it was submitted, if no field can correct that. */
  refusal: Refusal | null;
  /** True for a free product while the cart is empty. */
  skipsCheckout: boolean;
};

/** Holds only for the start date and quantity that were submitted. */
interface SubmissionResult extends Pick<DetailsFormOutput, 'startDate' | 'quantity'> {
  refusal: Refusal | null;
}

/** In the form that useSchemaForm shows beside the fields. */
function createFieldsError(refusals: Refusal[]): ApiError {
  const fields = Object.fromEntries(refusals.map(({ field = '', message }) => [field, message]));
  return new ApiError(422, 'not_eligible', Object.values(fields).join(' '), fields);
}

/** Checks eligibility on the server, then goes to Checkout, or for a lone free item orders it. */
export function useDetailsForm(product: Product, cart: BuyerCart): DetailsForm {
  const { buyer, context } = cart;
  const { customerId } = buyer;
  const orders = useOrders((state) => state);
  const navigation = useNavigation();
  const [lastResult, setLastResult] = useState<SubmissionResult | null>(null);
  const cartDeclaration = cart.items.length > 0 ? cart.declaration : undefined;
  const skipsCheckout = product.price === 0 && cart.items.length === 0;

  async function listRefusals(item: CartItem, addition: Cart): Promise<Refusal[]> {
    // A retry must reach its own order, which the check would refuse as already held.
    if (skipsCheckout && orders.unconfirmedOrder) return [];
    const keptItems = listKeptItems(item, cart.items, context.today);
    const items = [...addition.items, ...keptItems];
    const refusals = (await orders.checkEligibility({ ...addition, items })).filter(
      ({ itemIndex = 0 }) => itemIndex < addition.items.length,
    );
    const conflict = checkCartConflict(item, keptItems, context);
    return refusals.length === 0 && conflict ? [conflict] : refusals;
  }

  async function submitDetails({
    startDate,
    quantity,
    ...answers
  }: DetailsFormOutput): Promise<void> {
    setLastResult(null);
    const item = createCartItem(product, startDate);
    const items = Array.from({ length: quantity }, () => item);
    const addition = {
      customerId,
      items,
      declaration: mergeDeclarations(cartDeclaration, answers),
    };

    const refusals = await listRefusals(item, addition);
    const refusal = refusals.find(({ field }) => field === undefined) ?? null;
    setLastResult({ startDate, quantity, refusal });
    if (refusal) return;
    if (refusals.length > 0) throw createFieldsError(refusals);

    if (skipsCheckout) {
      const order = await orders.placeOrder(addition);
      if (navigation.isFocused()) router.replace(`/order/${order.id}`);
    } else {
      await orders.addToCart(addition);
      if (navigation.isFocused()) router.replace(getCheckoutLink(customerId));
    }
  }

  const form = useSchemaForm({
    schema: createDetailsFormSchema(product),
    defaultValues: {
      residency: buyer.residency,
      residencyYears: String(cart.declaration?.residencyYears ?? ''),
      permanentId: '',
      startDate: suggestStartDate(product, cart.items, context),
      quantity: '1',
      // Each order is signed afresh.
      signature: cartDeclaration?.signature ?? '',
    },
    onSubmit: (values) => submitDetails(values).catch(ignoreUnauthorized),
  });

  const [startDate, quantity] = useWatch({
    control: form.control,
    name: ['startDate', 'quantity'],
  });
  const item = createCartItem(product, startDate);
  const hasResult = lastResult?.startDate === startDate && lastResult.quantity === Number(quantity);
  // The server's answer replaces the prediction, which would otherwise refuse the item just added.
  const predictedRefusal =
    hasResult || form.isSubmitting ? null : checkNewItem(item, cart.items, context);
  const refusal = hasResult ? lastResult.refusal : null;
  return { ...form, item, predictedRefusal, refusal, skipsCheckout };
}
