import { randomBytes, randomUUID } from 'node:crypto';
import type { BankCardId } from '../../dev/payments/bankCards';
import type { PaymentMethod } from '../../domain/schemas/account';
import type { SignIn } from '../../domain/schemas/auth';
import type { Card, CardFacts } from '../../domain/schemas/cards';
import type { TopUp, TopUpRequest } from '../../domain/schemas/topUps';
import {
  createApiClient,
  createMethodShortcuts,
  getSuccessBody,
  type ApiClient,
  type ClientOptions,
} from './apiClient';
import { createDevConsoleClient, type DevConsoleClient } from './devConsoleClient';
import { waitUntil } from './waitUntil';

/** Refreshes `session` in place after a 401, so that a rider survives a jump of the clock. */
function createRefreshingClient(apiUrl: string, session: SignIn & ClientOptions): ApiClient {
  const client = createApiClient(apiUrl, session);
  let runningRefresh: Promise<void> | null = null;

  async function refreshSession() {
    const response = await client.post('/auth/refresh', { refreshToken: session.refreshToken });
    if (response.status === 200) Object.assign(session, response.body);
  }

  return createMethodShortcuts(async (...request) => {
    const sentAccessToken = session.accessToken;
    const response = await client.sendRequest(...request);
    if (response.status !== 401) return response;
    if (session.accessToken === sentAccessToken) {
      runningRefresh ??= refreshSession().finally(() => (runningRefresh = null));
      await runningRefresh;
    }
    return client.sendRequest(...request);
  });
}

function createRiderActions(client: ApiClient, devConsole: DevConsoleClient) {
  const linkCard = (number: string, alias?: string): Promise<Card> =>
    getSuccessBody(client.post('/cards', { number, alias }));
  const listPaymentMethods = (): Promise<PaymentMethod[]> =>
    getSuccessBody(client.get('/me/payment-methods'));
  const getTopUp = (id: string): Promise<TopUp> => getSuccessBody(client.get(`/topups/${id}`));

  /** Sends a €10 online wallet top-up with a new key, unless `fields` says otherwise. */
  function startTopUp(card: { id: string }, fields: Partial<TopUpRequest> = {}) {
    return client.post('/topups', {
      cardId: card.id,
      kind: 'wallet',
      amountCents: 1000,
      channel: 'online',
      idempotencyKey: randomUUID(),
      ...fields,
    });
  }

  return {
    linkCard,
    getTopUp,
    startTopUp,
    async linkNewCard({ alias, ...fields }: Partial<CardFacts> & { alias?: string } = {}) {
      return linkCard((await devConsole.issueCard(fields)).number, alias);
    },
    async getCard(id: string): Promise<Card> {
      const cards: Card[] = await getSuccessBody(client.get('/cards'));
      const card = cards.find((candidate) => candidate.id === id);
      if (!card) throw new Error(`GET /cards does not list card ${id}`);
      return card;
    },
    async buyTopUp(card: { id: string }, fields?: Partial<TopUpRequest>): Promise<TopUp> {
      const topUp: TopUp = await getSuccessBody(startTopUp(card, fields));
      if (topUp.checkoutUrl) await devConsole.completeCheckout(topUp.checkoutUrl);
      return getTopUp(topUp.id);
    },
    async savePaymentMethod(bankCardId?: BankCardId): Promise<PaymentMethod> {
      const previousIds = (await listPaymentMethods()).map((method) => method.id);
      const { checkoutUrl } = await getSuccessBody(client.post('/me/payment-methods', {}));
      await devConsole.completeCheckout(checkoutUrl, 'pay', bankCardId);
      const method = (await listPaymentMethods()).find(({ id }) => !previousIds.includes(id));
      if (!method) throw new Error(`Bank card ${bankCardId ?? 'visa'} added no payment method`);
      return method;
    },
  };
}

/** Signs in with a mailed code, from a client address of its own. */
export async function signInRider(
  { apiUrl, consoleUrl }: { apiUrl: string; consoleUrl: string },
  email = `rider-${randomBytes(6).toString('hex')}@example.com`,
  options: Omit<ClientOptions, 'accessToken'> = {},
) {
  const devConsole = createDevConsoleClient(consoleUrl);
  const clientOptions = { ip: `10.${randomBytes(3).join('.')}`, ...options };
  const guest = createApiClient(apiUrl, clientOptions);

  const previousCodeCount = (await devConsole.listSignInCodes(email)).length;
  await getSuccessBody(guest.post('/auth/otp/request', { email }));
  const code = await waitUntil(async () => {
    const codes = await devConsole.listSignInCodes(email);
    return codes.length > previousCodeCount && codes[0];
  });
  const signIn: SignIn = await getSuccessBody(guest.post('/auth/otp/verify', { email, code }));

  const session = { ...clientOptions, ...signIn, email };
  const client = createRefreshingClient(apiUrl, session);
  return Object.assign(session, client, createRiderActions(client, devConsole));
}

export type Rider = Awaited<ReturnType<typeof signInRider>>;
