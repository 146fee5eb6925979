import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { addCalendarDays, toCalendarDate } from '../../../domain/calendarDate';
import { getSuccessBody } from '../../support/apiClient';
import { createSessionRequest, startNfcSession } from '../../support/nfcRelay';
import type { TestBackend } from '../../support/testBackend';

const PASSKEY_START = {
  redirectUri: 'saldika://passkey-return',
  codeChallenge: 'c'.repeat(43),
  state: 'state',
};
const PASSKEY_EXCHANGE = { code: 'code', codeVerifier: 'verifier' };
const PASS_PRODUCT_ID = 'monthly-general';

/** Creates an account that has one of each resource. */
export async function createSampleAccount(harness: TestBackend) {
  const [owner, relative] = [await harness.signIn(), await harness.signIn()];
  const card = await owner.linkNewCard({
    isPersonalised: true,
    walletBalanceCents: 2000,
    passProductId: PASS_PRODUCT_ID,
    passExpiry: addCalendarDays(toCalendarDate(new Date(), 'UTC'), 20),
  });
  const relativeCard = await relative.linkCard(card.number);
  const { pageUrl } = await getSuccessBody(owner.post('/me/passkeys', PASSKEY_START));
  const passkey = await harness.db
    .insertInto('passkeys')
    .values({
      userId: owner.user.id,
      credentialId: randomUUID(),
      publicKey: '',
      signatureCount: 0,
      isSynced: false,
      createdAt: new Date(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    accessToken: owner.accessToken,
    refreshToken: relative.refreshToken,
    userId: owner.user.id,
    email: owner.email,
    cardId: card.id,
    cardNumber: card.number,
    linkId: relativeCard.id,
    unlinkedNumber: (await harness.devConsole.issueCard()).number,
    paymentMethodId: (await owner.savePaymentMethod()).id,
    topUpId: (await owner.buyTopUp(card)).id,
    nfcSessionId: (await startNfcSession(owner)).id,
    noticeId: (await getSuccessBody(owner.get('/notices')))[0].id as string,
    passkeyId: passkey.id,
    flow: new URL(pageUrl).searchParams.get('flow')!,
  };
}

export type SampleAccount = Awaited<ReturnType<typeof createSampleAccount>>;
export type SampleRequest = Partial<
  Record<'params' | 'query' | 'body' | 'headers', Record<string, unknown>>
>;
type RouteSamples = Record<string, (account: SampleAccount) => SampleRequest>;

const buildEmptyRequest = () => ({});
const buildCardRequest = ({ cardId }: SampleAccount) => ({ params: { id: cardId } });
const buildTopUpRequest = ({ topUpId }: SampleAccount) => ({ params: { id: topUpId } });

/** The only routes that a guest may call. */
export const PUBLIC_ROUTES: RouteSamples = {
  'GET /health': buildEmptyRequest,
  'GET /openapi.json': buildEmptyRequest,
  'GET /config': buildEmptyRequest,
  'GET /static/page.css': buildEmptyRequest,
  'GET /static/logo.svg': buildEmptyRequest,
  'GET /static/passkeyPage.js': buildEmptyRequest,
  'GET /static/PlusJakartaSans-Regular.ttf': buildEmptyRequest,
  'GET /static/PlusJakartaSans-Bold.ttf': buildEmptyRequest,
  'GET /payments/return': () => ({ query: { to: 'saldika://checkout-return' } }),
  'POST /auth/otp/request': ({ email }) => ({ body: { email } }),
  'POST /auth/otp/verify': ({ email }) => ({ body: { email, code: '000000' } }),
  'POST /auth/refresh': ({ refreshToken }) => ({ body: { refreshToken } }),
  'POST /auth/passkey/start': () => ({ body: PASSKEY_START }),
  'GET /auth/passkey': ({ flow }) => ({ query: { flow } }),
  'POST /auth/passkey/options': ({ flow }) => ({ body: { flow } }),
  'POST /auth/passkey/verify': ({ flow }) => ({ body: { flow, credential: {} } }),
  'POST /auth/passkey/exchange': () => ({ body: PASSKEY_EXCHANGE }),
};

/** Routes that require the signature of the gateway in place of a token. */
export const SIGNED_ROUTES: RouteSamples = {
  'POST /payments/webhook': () => ({ body: { event_type: 'payment_succeeded' } }),
};

/** Routes that act on the caller's account, and take no id of a resource. */
export const ACCOUNT_ROUTES: RouteSamples = {
  'GET /overview': buildEmptyRequest,
  'GET /me': buildEmptyRequest,
  'PATCH /me': () => ({ body: { language: 'es' } }),
  'PUT /me/notification-settings': () => ({
    body: { notifyAutoRecharge: false, notifyService: false },
  }),
  'PUT /me/push-token': () => ({ body: { pushToken: 'token' } }),
  'GET /me/export': buildEmptyRequest,
  'GET /me/passkeys': buildEmptyRequest,
  'POST /me/passkeys': () => ({ body: PASSKEY_START }),
  'POST /me/passkeys/confirm': () => ({ body: PASSKEY_EXCHANGE }),
  'GET /me/payment-methods': buildEmptyRequest,
  'POST /me/payment-methods': () => ({ body: { returnUrl: 'saldika://checkout-return' } }),
  'GET /notices': ({ noticeId }) => ({ query: { limit: 10, before: noticeId, unread: true } }),
  'POST /notices/read-all': buildEmptyRequest,
  'GET /cards': buildEmptyRequest,
  'POST /cards/sync': buildEmptyRequest,
  'POST /cards/validate': ({ unlinkedNumber }) => ({ body: { number: unlinkedNumber } }),
  'POST /cards': ({ unlinkedNumber }) => ({
    body: { number: unlinkedNumber, alias: 'Ana', linkMethod: 'manual' },
  }),
  'POST /cards/read-photo': buildEmptyRequest,
};

/** Account routes after which the caller's token no longer works. */
export const SESSION_ENDING_ROUTES: RouteSamples = {
  'POST /auth/sign-out': buildEmptyRequest,
  'DELETE /me': buildEmptyRequest,
};

/** Routes that name a resource. In this order, each succeeds for the owner. */
export const RESOURCE_ROUTES: RouteSamples = {
  'GET /cards/:id': buildCardRequest,
  'PATCH /cards/:id': ({ cardId }) => ({
    params: { id: cardId },
    body: { alias: 'Ana', lowBalanceAlertCents: 300 },
  }),
  'GET /cards/:id/trips': buildCardRequest,
  'GET /cards/:id/card-topups': buildCardRequest,
  'GET /cards/:id/pass-quote': ({ cardId }) => ({
    params: { id: cardId },
    query: { passProductId: PASS_PRODUCT_ID },
  }),
  'GET /pass-products': ({ cardId }) => ({ query: { cardId } }),
  'GET /cards/:id/auto-recharge': buildCardRequest,
  'PUT /cards/:id/auto-recharge': ({ cardId, paymentMethodId }) => ({
    params: { id: cardId },
    body: {
      enabled: true,
      thresholdCents: 500,
      topUpCents: 1000,
      monthlyLimitCents: 5000,
      paymentMethodId,
    },
  }),
  'GET /cards/:id/pass-renewal': buildCardRequest,
  'PUT /cards/:id/pass-renewal': ({ cardId, paymentMethodId }) => ({
    params: { id: cardId },
    body: { enabled: true, passProductId: PASS_PRODUCT_ID, priceCents: 4000, paymentMethodId },
  }),
  'POST /topups': ({ cardId, paymentMethodId }) => ({
    body: {
      cardId,
      kind: 'wallet',
      amountCents: 500,
      passProductId: null,
      channel: 'online',
      idempotencyKey: randomUUID(),
      paymentMethodId,
      savePaymentMethod: false,
      returnUrl: 'saldika://checkout-return',
    },
  }),
  'GET /topups': ({ cardId, topUpId }) => ({
    query: { cardId, q: '10', limit: 10, before: topUpId },
  }),
  'GET /topups/:id': buildTopUpRequest,
  'GET /topups/:id/receipt': buildTopUpRequest,
  'GET /statements': ({ cardId }) => ({
    query: { from: '2020-01-01', to: '2099-12-31', format: 'csv', cardId },
  }),
  'POST /nfc/sessions': ({ topUpId }) => ({ body: createSessionRequest(topUpId) }),
  'POST /nfc/sessions/:id/steps': ({ nfcSessionId }) => ({
    params: { id: nfcSessionId },
    body: { seq: 0, responses: [], error: 'tag_lost' },
  }),
  'POST /topups/:id/cancel': buildTopUpRequest,
  'PATCH /notices/:id': ({ noticeId }) => ({ params: { id: noticeId }, body: { read: true } }),
  'POST /cards/:id/access-request': buildCardRequest,
  'GET /cards/:id/links': buildCardRequest,
  'PATCH /cards/:id/links/:linkId': ({ cardId, linkId }) => ({
    params: { id: cardId, linkId },
    body: { role: 'approved' },
  }),
  'DELETE /cards/:id/links/:linkId': ({ cardId, linkId }) => ({ params: { id: cardId, linkId } }),
  'PUT /cards/:id/lost': buildCardRequest,
  'DELETE /cards/:id/lost': buildCardRequest,
  'DELETE /cards/:id': buildCardRequest,
  'PATCH /me/payment-methods/:id': ({ paymentMethodId }) => ({
    params: { id: paymentMethodId },
    body: { isDefault: true },
  }),
  'DELETE /me/payment-methods/:id': ({ paymentMethodId }) => ({ params: { id: paymentMethodId } }),
  'DELETE /me/passkeys/:id': ({ passkeyId }) => ({ params: { id: passkeyId } }),
};

export const ALL_ROUTES: RouteSamples = {
  ...PUBLIC_ROUTES,
  ...SIGNED_ROUTES,
  ...ACCOUNT_ROUTES,
  ...RESOURCE_ROUTES,
  ...SESSION_ENDING_ROUTES,
};

const encodeValue = (value: unknown) =>
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

export function toInjectOptions(route: string, request: SampleRequest, accessToken?: string) {
  const [method, pattern] = route.split(' ') as [InjectOptions['method'], string];
  const path = pattern.replace(/:(\w+)/g, (_match, name) => encodeValue(request.params?.[name]));
  const query = Object.entries(request.query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeValue(value)}`);
  return {
    method,
    url: `${path}?${query.join('&')}`,
    payload: JSON.stringify(request.body),
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(request.body && { 'content-type': 'application/json' }),
      ...request.headers,
    },
  } satisfies InjectOptions;
}
