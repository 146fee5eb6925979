import { Redirect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState, type ReactElement } from 'react';

import { Wash } from '../components/ui/Wash';
import { useIsSignedIn } from '../stores/sessionStore';

/** In a browser, the passkey pop-up ends here and hands its result to the window that opened it. */
export default function PasskeyReturnRoute(): ReactElement {
  const [completion] = useState(() => maybeCompleteAuthSession());
  const homePath = useIsSignedIn() ? '/' : '/welcome';
  return completion.type === 'success' ? <Wash /> : <Redirect href={homePath} />;
}
