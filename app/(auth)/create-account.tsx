import type { ReactNode } from 'react';

import { EmailCodeScreen } from '@/components/account/EmailCodeScreen';

export default function CreateAccountRoute(): ReactNode {
  return <EmailCodeScreen purpose="register" />;
}
