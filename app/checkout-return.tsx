import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

/** Where the gateway's page returns in a browser, or on a phone that closed the app meanwhile. */
export default function CheckoutReturnRoute(): ReactElement {
  const { topUpId } = useLocalSearchParams<{ topUpId?: string }>();
  return (
    <Redirect href={topUpId ? { pathname: '/purchases/[id]', params: { id: topUpId } } : '/'} />
  );
}
