import { hash } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../../server/time';
import { getSuccessBody, type ApiClient } from '../../support/apiClient';
import type { Rider } from '../../support/rider';
import { setUpBackend } from '../../support/setUpBackend';
import { createSoftwareAuthenticator } from './softwareAuthenticator';

const harness = setUpBackend();
const CODE_VERIFIER = 'v'.repeat(64);
const START_REQUEST = {
  redirectUri: 'saldika://passkey-return',
  codeChallenge: hash('sha256', CODE_VERIFIER, 'base64url'),
  state: 'state-1',
};

let rider: Rider;
let authenticator: ReturnType<typeof createSoftwareAuthenticator>;

beforeEach(async () => {
  rider = await harness.signIn();
  authenticator = createSoftwareAuthenticator();
});

async function startCeremony(client: ApiClient, path: string) {
  const { pageUrl } = await getSuccessBody(client.post(path, START_REQUEST));
  const { origin, searchParams } = new URL(pageUrl);
  const flow = searchParams.get('flow');
  const { challenge } = await getSuccessBody(harness.guest.post('/auth/passkey/options', { flow }));
  return { flow, challenge, origin };
}

async function answerRegistration(client = rider) {
  const ceremony = await startCeremony(client, '/me/passkeys');
  return { flow: ceremony.flow, credential: authenticator.createCredential(ceremony) };
}

async function answerSignIn(overrides = {}) {
  const ceremony = await startCeremony(harness.guest, '/auth/passkey/start');
  return {
    flow: ceremony.flow,
    credential: authenticator.getAssertion({ ...ceremony, ...overrides }),
  };
}

const verifyAnswer = (answer: object) => harness.guest.post('/auth/passkey/verify', answer);
const exchangeCode = (handoff: object) => harness.guest.post('/auth/passkey/exchange', handoff);

async function getHandoff(answer: object) {
  const { redirectUrl } = await getSuccessBody(verifyAnswer(answer));
  return { code: new URL(redirectUrl).searchParams.get('code'), codeVerifier: CODE_VERIFIER };
}

async function addPasskey(client = rider) {
  return client.post('/me/passkeys/confirm', await getHandoff(await answerRegistration(client)));
}

const REFUSAL = { status: 400, body: { code: 'passkey_invalid' } };

describe('adding a passkey', () => {
  test('it is listed once the app confirms it, and not before', async () => {
    const handoff = await getHandoff(await answerRegistration());
    expect((await rider.get('/me/passkeys')).body).toEqual([]);
    const { body } = await rider.post('/me/passkeys/confirm', handoff);
    expect((await rider.get('/me/passkeys')).body).toEqual([{ ...body, lastUsedAt: null }]);
  });

  test('another account cannot confirm it', async () => {
    const handoff = await getHandoff(await answerRegistration());
    const stranger = await harness.signIn();
    expect(await stranger.post('/me/passkeys/confirm', handoff)).toMatchObject(REFUSAL);
  });

  test('its hand-off code does not sign in', async () => {
    expect(await exchangeCode(await getHandoff(await answerRegistration()))).toMatchObject(REFUSAL);
  });

  test('another account cannot take over its credential id', async () => {
    await addPasskey();
    expect(await addPasskey(await harness.signIn())).toMatchObject(REFUSAL);
  });
});

describe('signing in with a passkey', () => {
  let passkeyId: string;
  beforeEach(async () => {
    passkeyId = (await addPasskey()).body.id;
  });

  test('it gives working tokens and records the use', async () => {
    const { body } = await exchangeCode(await getHandoff(await answerSignIn()));
    expect(body.user).toEqual(rider.user);
    const passkeys = await harness.createClient(body).get('/me/passkeys');
    expect(passkeys.body).toMatchObject([{ id: passkeyId, lastUsedAt: expect.any(String) }]);
  });

  test('the redirect carries only the code and the state', async () => {
    const { body } = await verifyAnswer(await answerSignIn());
    expect(body.redirectUrl).toMatch(/^saldika:\/\/passkey-return\?code=[\w-]+&state=state-1$/);
  });

  test('a challenge works once, even when answered in parallel', async () => {
    const answer = await answerSignIn();
    const replies = await Promise.all([1, 2, 3].map(() => verifyAnswer(answer)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('an assertion is refused in another flow', async () => {
    const { credential } = await answerSignIn();
    expect(await verifyAnswer({ ...(await answerSignIn()), credential })).toMatchObject(REFUSAL);
  });

  test('a failed answer spends the challenge', async () => {
    const answer = await answerSignIn();
    await verifyAnswer({ ...answer, credential: {} });
    expect(await verifyAnswer(answer)).toMatchObject(REFUSAL);
  });

  test('a wrong signature is refused', async () => {
    const answer = await answerSignIn();
    answer.credential.response.signature = (await answerSignIn()).credential.response.signature!;
    expect(await verifyAnswer(answer)).toMatchObject(REFUSAL);
  });

  test.each([{ origin: 'https://localhost' }, { isUserVerified: false }])(
    'an assertion with %j is refused',
    async (overrides) => {
      expect(await verifyAnswer(await answerSignIn(overrides))).toMatchObject(REFUSAL);
    },
  );

  test('a removed passkey is refused', async () => {
    await rider.delete(`/me/passkeys/${passkeyId}`);
    expect(await verifyAnswer(await answerSignIn())).toMatchObject(REFUSAL);
  });

  test('the passkey of a deleted account does not open a new account with its address', async () => {
    await rider.delete('/me');
    await harness.signIn(rider.email);
    expect(await verifyAnswer(await answerSignIn())).toMatchObject(REFUSAL);
  });

  test('a hand-off code works once, even when sent in parallel', async () => {
    const handoff = await getHandoff(await answerSignIn());
    const replies = await Promise.all([1, 2, 3].map(() => exchangeCode(handoff)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('a hand-off code needs its PKCE verifier', async () => {
    const handoff = await getHandoff(await answerSignIn());
    expect(
      await exchangeCode({ ...handoff, codeVerifier: START_REQUEST.codeChallenge }),
    ).toMatchObject(REFUSAL);
  });

  test('a hand-off code expires after 60 seconds', async () => {
    const handoff = await getHandoff(await answerSignIn());
    await harness.backend.clock.advance(MINUTE_MS);
    expect(await exchangeCode(handoff)).toMatchObject(REFUSAL);
  });
});

describe('the page', () => {
  async function getPagePath(language: string, fields = {}) {
    const { body } = await harness
      .createClient({ language })
      .post('/auth/passkey/start', { ...START_REQUEST, ...fields });
    const { pathname, search } = new URL(body.pageUrl);
    return pathname + search;
  }

  test.each([
    'https://example.com/passkey-return',
    'saldika://other',
    'saldika://passkey-return?next=1',
  ])('the redirect address %s is refused', async (redirectUri) => {
    const { body } = await harness.guest.post('/auth/passkey/start', {
      ...START_REQUEST,
      redirectUri,
    });
    expect(body.code).toBe('return_url_not_allowed');
  });

  test('it is in the language of the app, not that of the browser', async () => {
    const page = await harness.createClient({ language: 'en' }).get(await getPagePath('es'));
    expect(page.body.toString()).toContain('<h1>Entrar con una llave de acceso</h1>');
  });

  test('it keeps the state as text, and allows only scripts of the server', async () => {
    const page = await harness.guest.get(
      await getPagePath('en', { state: '"><script>alert(1)</script>' }),
    );
    expect(page.body.toString()).not.toContain('<script>');
    expect(page.headers.get('content-security-policy')).toContain("script-src 'self';");
  });

  test('it expires after 10 minutes', async () => {
    const path = await getPagePath('en');
    await harness.backend.clock.advance(10 * MINUTE_MS);
    expect((await harness.guest.get(path)).status).toBe(410);
  });
});
