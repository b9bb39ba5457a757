import { router, useLocalSearchParams, usePathname } from 'expo-router';

type AuthPath = '/sign-in' | '/create-account' | '/reset-password';

interface AuthFlow {
  /** The address that was typed on the previous screen of the flow. */
  typedEmail: string;
  openAuthScreen: (pathname: AuthPath, email: string) => void;
  finishAuthFlow: () => void;
}

/** For screens outside the sign-in flow: opens it, to return to the current screen afterwards. */
export function useOpenAuthScreen(): (pathname: AuthPath) => void {
  const next = usePathname();
  return (pathname) => router.navigate({ pathname, params: { next } });
}

/** For screens inside the sign-in flow. */
export function useAuthFlow(): AuthFlow {
  const params = useLocalSearchParams<{ next?: string; email?: string }>();
  // A link can set `next`, so only a path inside the app is followed.
  const next =
    typeof params.next === 'string' && /^(\/[\w-]+)+$/.test(params.next) ? params.next : '/';
  return {
    typedEmail: typeof params.email === 'string' ? params.email : '',
    openAuthScreen: (pathname, email) => router.navigate({ pathname, params: { next, email } }),
    finishAuthFlow: () => router.dismissTo(next),
  };
}
