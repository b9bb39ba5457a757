import type { ReactNode } from 'react';

// UNIMPLEMENTED
export function OpenOrderBanner(): ReactNode {
  return null;
}
