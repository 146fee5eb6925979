import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { signIn } from './support/backend';
import { renderApp } from './support/renderApp';

test.each([
  ['/account', /^With Saldika since/],
  ['/settings/payment-methods', /^No saved payment methods/],
  ['/settings/passkeys', /^No passkeys yet/],
  ['/settings/help', /^Call /],
])('%s renders', async (path, expectedText) => {
  await renderApp({ rider: await signIn(), path });

  expect(await screen.findByText(expectedText)).toBeTruthy();
});
