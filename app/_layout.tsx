import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppColumn } from '../components/shell/AppColumn';
import { RouteGuard } from '../components/shell/RouteGuard';
import { ToastHost } from '../components/shell/ToastHost';
import { useAppStartup } from '../hooks/useAppStartup';
import { useOfflineAnnouncement } from '../hooks/useOfflineAnnouncement';
import { usePushRegistration } from '../hooks/usePushRegistration';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

export default function RootLayout(): ReactElement | null {
  const isRestored = useAppStartup();
  usePushRegistration();
  useOfflineAnnouncement();
  if (!isRestored) return null;

  return (
    <AppColumn>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <RouteGuard routeName={route.name}>{children}</RouteGuard>
        )}
      >
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
      </Stack>
      <ToastHost />
    </AppColumn>
  );
}
