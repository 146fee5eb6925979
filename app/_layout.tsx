import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppColumn } from '../components/shell/AppColumn';
import { SignInGuard } from '../components/shell/SignInGuard';
import { ToastHost } from '../components/shell/ToastHost';
import { useAppStartup } from '../hooks/useAppStartup';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useIsSignedIn } from '../stores/sessionStore';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

/** Every other route needs a sign-in. */
const PUBLIC_ROUTE_NAMES = ['(auth)', 'passkey-return', '+not-found'];

export default function RootLayout(): ReactElement | null {
  const isRestored = useAppStartup();
  const isSignedIn = useIsSignedIn();
  usePushRegistration();
  if (!isRestored) return null;

  return (
    <AppColumn>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          PUBLIC_ROUTE_NAMES.includes(route.name) ? children : <SignInGuard>{children}</SignInGuard>
        }
      >
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </AppColumn>
  );
}
