const CENTS_PER_DOLLAR = 100;

// Three digits after a comma are thousands, because an amount has at most two decimals.
const PRICE_PATTERN = /^(\d{1,6}|[1-9]\d{0,2}[, ]\d{3})(?:[.,](\d{1,2}))?$/;

/** Reads dollars such as `20`, `$1,000.00` or `0,50` as cents. Returns null for other text. */
export function parsePrice(text: string): number | null {
  if (text.trim().toLowerCase() === 'free') return 0;
  const amount = text
    .replace(/\$|USD/gi, '')
    .replace(/\s+/g, ' ')
    .trim();
  const [, dollars, cents = ''] = PRICE_PATTERN.exec(amount) ?? [];
  if (dollars === undefined) return null;
  return Number(dollars.replace(/\D/, '')) * CENTS_PER_DOLLAR + Number(cents.padEnd(2, '0'));
}

/** Examples: `Free`, `$20`, `$1,000`, `$0.50`. */
export function formatPrice(price: number): string {
  if (price === 0) return 'Free';
  const dollars = String(Math.floor(price / CENTS_PER_DOLLAR)).replace(/\B(?=(\d{3})+$)/g, ',');
  const cents = price % CENTS_PER_DOLLAR;
  return cents === 0 ? `$${dollars}` : `$${dollars}.${String(cents).padStart(2, '0')}`;
}

export function calculateTotal(items: readonly { price: number }[]): number {
  return items.reduce((total, { price }) => total + price, 0);
}
