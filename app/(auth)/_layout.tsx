import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function AuthLayout(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {/* The first screen is the one that a guest lands on. */}
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
