import { router } from 'expo-router';

/** Pops the stack. A screen opened by a deep link has no history, so it goes to the home screen. */
export function goBackOrHome(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
