import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { createCartItem, mergeDeclarations, type Refusal } from '@ptarmigan/domain/store/order';
import type { Product } from '@ptarmigan/domain/store/product';
import {
  createDetailsFormSchema,
  type DetailsFormInput,
  type DetailsFormOutput,
} from '@ptarmigan/domain/store/requests';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { useOrders } from '@/hooks/useOrders';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { ApiError } from '@/services/api/errors';

import { ignoreUnauthorized } from './RequestErrorBanner';

type DetailsForm = ReturnType<typeof useSchemaForm<DetailsFormInput, DetailsFormOutput>> & {
  /** The server's refusal of the last submission, if no field can correct it. */
  refusal: Refusal | null;
  /** True for a free product while the cart is empty. */
  skipsCheckout: boolean;
};

/** In the form that useSchemaForm shows beside the fields. */
function createFieldsError(refusals: Refusal[]): ApiError {
  const fields = Object.fromEntries(refusals.map(({ field = '', message }) => [field, message]));
  return new ApiError(422, 'not_eligible', Object.values(fields).join(' '), fields);
}

/** Checks eligibility on the server, then goes to Checkout, or for a lone free item orders it. */
export function useDetailsForm(product: Product, defaultStartDate: CalendarDate): DetailsForm {
  const orders = useOrders((state) => state);
  const { cartItems, declaration: lastDeclaration } = orders;
  const cartDeclaration = cartItems.length > 0 ? lastDeclaration : null;
  const residency = useSession((session) => session.user?.residency);
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const skipsCheckout = product.price === 0 && cartItems.length === 0;

  async function submitDetails({
    startDate,
    quantity,
    ...answers
  }: DetailsFormOutput): Promise<void> {
    setRefusal(null);
    const items = Array.from({ length: quantity }, () => createCartItem(product, startDate));
    const declaration = mergeDeclarations(cartDeclaration, answers);

    const allRefusals = await orders.checkEligibility([...items, ...cartItems], declaration);
    // Refusals of items already in the cart are left for Checkout, where they can be removed.
    const refusals = allRefusals.filter(({ itemIndex = 0 }) => itemIndex < items.length);
    const formRefusal = refusals.find(({ field }) => field === undefined);
    if (formRefusal) return setRefusal(formRefusal);
    if (refusals.length > 0) throw createFieldsError(refusals);

    if (skipsCheckout) {
      const order = await orders.placeOrder(items, declaration);
      if (navigation.isFocused()) router.replace(`/order/${order.id}`);
    } else {
      await orders.addToCart(items, declaration);
      if (navigation.isFocused()) router.replace('/store/checkout');
    }
  }

  const form = useSchemaForm({
    schema: createDetailsFormSchema(product),
    defaultValues: {
      residency: residency ?? undefined,
      residencyYears: String(lastDeclaration?.residencyYears ?? ''),
      permanentId: '',
      startDate: defaultStartDate,
      quantity: '1',
      // Each order is signed afresh.
      signature: cartDeclaration?.signature ?? '',
    },
    onSubmit: (values) => submitDetails(values).catch(ignoreUnauthorized),
  });
  return { ...form, refusal, skipsCheckout };
}
