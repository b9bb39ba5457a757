import { router, useLocalSearchParams, usePathname } from 'expo-router';

type AuthPath = '/sign-in' | '/create-account' | '/reset-password';

interface AuthFlow {
  openAuthScreen: (pathname: AuthPath) => void;
  finishAuthFlow: () => void;
}

/** For screens outside the sign-in flow: opens it, to return to the current screen afterwards. */
export function useOpenAuthScreen(): (pathname: AuthPath) => void {
  const next = usePathname();
  return (pathname) => router.navigate({ pathname, params: { next } });
}

/** For screens inside the sign-in flow. */
export function useAuthFlow(): AuthFlow {
  const params = useLocalSearchParams<{ next?: string }>();
  // A link can set `next`, so only a path inside the app is followed.
  const next =
    typeof params.next === 'string' && /^(\/[\w-]+)+$/.test(params.next) ? params.next : '/';
  return {
    openAuthScreen: (pathname) => router.navigate({ pathname, params: { next } }),
    finishAuthFlow: () => router.dismissTo(next),
  };
}
