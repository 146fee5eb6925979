import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { PushPermission, PushService } from '../../types/push';
import { signIn } from './support/backend';
import { pressControl } from './support/pressControl';
import { renderApp } from './support/renderApp';

function createPush(permission: PushPermission) {
  return {
    requestPermission: async () => permission,
    getToken: async () => 'test-token',
    onNotice: jest.fn<PushService['onNotice']>(() => () => undefined),
  };
}

test('a denied permission links to the system settings', async () => {
  await renderApp({ rider: await signIn(), path: '/notifications', push: createPush('denied') });

  await pressControl('button', 'Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('without a push service there is no permission banner', async () => {
  await renderApp({ rider: await signIn(), path: '/notifications' });

  await screen.findByRole('switch', { name: 'Service notices' });

  expect(screen.queryByText('Push notifications are off')).toBeNull();
});

test('a pushed notice appears in the open inbox', async () => {
  const rider = await signIn();
  const card = await rider.linkNewCard();
  const push = createPush('granted');
  await renderApp({ rider, push, path: '/notifications' });
  await screen.findByText('No notifications yet');
  await waitFor(() => expect(push.onNotice).toHaveBeenCalled());

  await act(async () => {
    await (await signIn()).linkCard(card.number);
    const [notice] = (await rider.get('/notices')).body;
    const [handleNotice] = push.onNotice.mock.lastCall!;
    handleNotice(notice);
  });

  expect(await screen.findByRole('button', { name: /^Unread, Someone else linked/ })).toBeTruthy();
});
