import type { Href } from 'expo-router';

// Each link names the person to buy for, so that no screen falls back to someone else.

export function getStoreLink(customerId: string, group?: string): Href {
  return { pathname: '/store', params: { customerId, ...(group && { group }) } };
}

export function getProductLink(customerId: string, productId: string): Href {
  return { pathname: '/store/product/[id]', params: { id: productId, customerId } };
}

export function getCheckoutLink(customerId: string): Href {
  return { pathname: '/store/checkout', params: { customerId } };
}
