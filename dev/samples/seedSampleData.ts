import { randomUUID } from 'node:crypto';
import { addCalendarDays, toCalendarDate } from '../../domain/calendarDate';
import type { Card } from '../../domain/schemas/cards';
import type { TopUp } from '../../domain/schemas/topUps';
import { upsertUser } from '../../server/account/users';
import { createSession } from '../../server/auth/sessions';
import type { Server } from '../../server/createServer';
import { addDuration, MINUTE_MS } from '../../server/time';
import type { StandIns } from '../startStandIns';
import { SAMPLE_CARDS, TEST_LOGINS, type SampleCard, type TestLogin } from './sampleData';

const RIDE_INTERVAL_MS = (23 * 60 + 47) * MINUTE_MS;
const KIOSK_LOAD_CENTS = 1000;

async function issueSampleCard({ cardSystem, clock }: StandIns, sample: SampleCard): Promise<void> {
  const { controls } = cardSystem;
  const { rideCount = 0, daysUntilCardExpiry, daysUntilPassExpiry, ...fields } = sample;
  const today = toCalendarDate(clock.now(), controls.getConfig().timeZone);
  if (daysUntilCardExpiry) fields.cardExpiry = addCalendarDays(today, daysUntilCardExpiry);
  if (daysUntilPassExpiry) fields.passExpiry = addCalendarDays(today, daysUntilPassExpiry);
  const { number, walletBalanceCents } = await controls.issueCard(fields);

  for (let remainingCount = rideCount; remainingCount > 0; remainingCount--) {
    const at = addDuration(clock.now(), -remainingCount * RIDE_INTERVAL_MS);
    if (remainingCount % 3 === 0) {
      await controls.loadAtKiosk(number, KIOSK_LOAD_CENTS, addDuration(at, -5 * MINUTE_MS));
    }
    await controls.rideBus(number, { at });
  }
  await controls.updateCard(number, { walletBalanceCents });
}

/** Goes through the API, so that the account holds only what a rider could have created. */
async function createTestLogin(
  standIns: StandIns,
  server: Server,
  login: TestLogin,
): Promise<void> {
  const { api, context } = server;
  const now = standIns.clock.now();
  const userId = await upsertUser(context.db, login.email, login.language, now);
  const { accessToken } = await createSession(context.db, userId, now);

  async function postJson<Reply>(url: string, body: object): Promise<Reply> {
    const headers = { authorization: `Bearer ${accessToken}` };
    const response = await api.inject({ method: 'POST', url, headers, body });
    if (response.statusCode >= 300) throw new Error(`POST ${url} failed: ${response.body}`);
    return response.json<Reply>();
  }

  for (const { card, alias, pendingTopUpCents } of login.links) {
    const { id: cardId } = await postJson<Card>('/cards', { number: card.number, alias });
    if (!pendingTopUpCents) continue;
    const { checkoutUrl } = await postJson<TopUp>('/topups', {
      cardId,
      kind: 'wallet',
      channel: 'online',
      amountCents: pendingTopUpCents,
      idempotencyKey: randomUUID(),
      savePaymentMethod: true,
    });
    if (checkoutUrl) await standIns.payments.controls.completeCheckout(checkoutUrl, 'pay');
  }
}

/** Fills a new dev database. One that already has cards is left as the developer made it. */
export async function seedSampleData(standIns: StandIns, server: Server): Promise<void> {
  const existingCards = await standIns.cardSystem.controls.listCards();
  if (existingCards.length > 0) return;
  for (const card of SAMPLE_CARDS) await issueSampleCard(standIns, card);
  for (const login of TEST_LOGINS) await createTestLogin(standIns, server, login);
}
