import { router, useFocusEffect } from 'expo-router';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';

import { useIsSignedIn } from '../../stores/sessionStore';

/** Renders `children` only for a signed-in rider, and replaces a guest's stack with Welcome. */
export function SignInGuard({ children }: PropsWithChildren): ReactNode {
  const isSignedIn = useIsSignedIn();

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) return;
      if (router.canDismiss()) router.dismissAll();
      else router.replace('/welcome');
    }, [isSignedIn]),
  );

  return isSignedIn ? children : null;
}
