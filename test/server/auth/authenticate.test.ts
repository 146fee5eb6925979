import { expect, test } from 'vitest';
import { createAuthenticator } from '../../../server/auth/authenticate';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

test('tokens that share a query each get their own verdict', async () => {
  const [first, second] = [await harness.signIn(), await harness.signIn()];
  const authenticate = createAuthenticator(harness.context);
  const tokens = [second.accessToken, 'unknown', first.accessToken, second.accessToken];
  const outcomes = await Promise.allSettled(tokens.map((token) => authenticate(`Bearer ${token}`)));
  expect(outcomes).toMatchObject([
    { value: { userId: second.user.id } },
    { reason: { code: 'unauthorized' } },
    { value: { userId: first.user.id } },
    { value: { userId: second.user.id } },
  ]);
});

test('a token that was accepted is refused right after its sign-out', async () => {
  const rider = await harness.signIn();
  const authenticate = createAuthenticator(harness.context);
  const header = `Bearer ${rider.accessToken}`;
  await authenticate(header);
  await rider.post('/auth/sign-out');
  await expect(authenticate(header)).rejects.toMatchObject({ code: 'unauthorized' });
});
