import type { ReactNode } from 'react';

import { SignInBanner } from '@/components/account/SignInBanner';
import { ErrorBanner } from '@/components/ui/Banner';
import { isUnauthorized } from '@/services/api/errors';

/** For `catch`. A 401 needs no message, because RequestErrorBanner asks for the sign-in. */
export function ignoreUnauthorized(error: unknown): void {
  if (!isUnauthorized(error)) throw error;
}

export function RequestErrorBanner({ message }: { message: string | null }): ReactNode {
  return (
    <>
      <SignInBanner message="Your session has ended. Your cart and orders are kept." />
      <ErrorBanner message={message} />
    </>
  );
}
