import type { ReactNode } from 'react';

import { EmailCodeScreen } from '@/components/account/EmailCodeScreen';

export default function ResetPasswordRoute(): ReactNode {
  return <EmailCodeScreen purpose="reset" />;
}
