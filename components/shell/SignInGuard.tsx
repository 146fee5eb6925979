import { useFocusEffect, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';

import { useIsSignedIn } from '../../stores/sessionStore';

/** Renders `children` only for a signed-in rider, and replaces a guest's stack with Welcome. */
export function SignInGuard({ children }: PropsWithChildren): ReactNode {
  const isSignedIn = useIsSignedIn();
  const navigation = useNavigation();

  // Unlike useEffect, this waits until the navigator is ready, which a deep link needs.
  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) navigation.dispatch(CommonActions.reset({ routes: [{ name: '(auth)' }] }));
    }, [isSignedIn, navigation]),
  );

  return isSignedIn ? children : null;
}
