import { useFocusEffect, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';

import { useIsSignedIn } from '../../stores/sessionStore';

const GUEST_ROUTE_NAME = '(auth)';
const HOME_ROUTE_NAME = '(tabs)';
const PUBLIC_ROUTE_NAMES = ['passkey-return', '+not-found'];

/**
 * Wraps each route of the root stack. One that is neither public nor for guests needs a sign-in.
 * A refused route renders nothing, and the whole stack is replaced with Welcome or My Cards.
 */
export function RouteGuard({
  routeName,
  children,
}: PropsWithChildren<{ routeName: string }>): ReactNode {
  const isSignedIn = useIsSignedIn();
  const navigation = useNavigation();
  const isAllowed =
    routeName === GUEST_ROUTE_NAME
      ? !isSignedIn
      : isSignedIn || PUBLIC_ROUTE_NAMES.includes(routeName);

  // Unlike useEffect, this waits until the navigator is ready, which a deep link needs.
  useFocusEffect(
    useCallback(() => {
      if (isAllowed) return;
      const name = isSignedIn ? HOME_ROUTE_NAME : GUEST_ROUTE_NAME;
      navigation.dispatch(CommonActions.reset({ routes: [{ name }] }));
    }, [isAllowed, isSignedIn, navigation]),
  );

  return isAllowed ? children : null;
}
