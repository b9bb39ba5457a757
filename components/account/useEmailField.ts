import type { TextFieldProps } from '@/components/ui/TextField';
import { useSession } from '@/hooks/useSession';

interface EmailField {
  /** The address of the account on this phone, or null when signed out. */
  currentEmail: string | null;
  emailFieldProps: TextFieldProps;
}

/** While an account is on the phone its address is fixed: another sign-in would erase its wallet. */
export function useEmailField(): EmailField {
  const currentEmail = useSession((session) => session.user?.authSubject ?? null);
  return {
    currentEmail,
    emailFieldProps: {
      label: 'Email',
      inputMode: 'email',
      autoComplete: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
      readOnly: currentEmail !== null,
      hint: currentEmail === null ? undefined : 'To use another account, sign out under More.',
    },
  };
}
