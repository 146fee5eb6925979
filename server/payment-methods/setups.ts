import { randomBytes } from 'node:crypto';
import pMap from 'p-map';
import type { Language } from '../../domain/limits';
import type { PaymentMethodSetup } from '../../domain/schemas/account';
import { lockUser } from '../account/users';
import { consumeRateLimit, type RateLimit } from '../auth/rateLimit';
import { claimDueRows } from '../claimDueRows';
import type { ServerContext, WorkerTask } from '../context';
import type { Database } from '../db/database';
import type { PaymentMethodSetupRow } from '../db/tables/accounts';
import { GatewayError } from '../gateways/gatewayError';
import type { SavedMethod } from '../gateways/paymentGateway';
import type { Caller } from '../http/api';
import { assertReturnUrlAllowed, buildGatewayReturnUrl } from '../http/returnUrl';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { storePaymentMethod } from './paymentMethods';

const CHECKOUT_TIMEOUT_MS = 15 * MINUTE_MS;
/** A declined or unknown payment can still succeed, so it is looked up for this long. */
const WATCH_PERIOD_MS = DAY_MS;
const MIN_POLL_DELAY_MS = 5 * SECOND_MS;
const MAX_LOOKUPS_PER_REQUEST = 3;
/** Zero-amount payments are a known way to test stolen bank cards. */
const SETUP_LIMIT: RateLimit = { name: 'payment-method-setup', maxCount: 20, windowMs: HOUR_MS };

const DESCRIPTIONS: Record<Language, string> = {
  en: 'Save a bank card in Saldika',
  es: 'Guardar una tarjeta bancaria en Saldika',
};

const PAYMENT_ID_PREFIX = 'setup_';

/** Returns 30 characters, as the gateway requires. */
function generatePaymentId(): string {
  return PAYMENT_ID_PREFIX + randomBytes(12).toString('hex');
}

export async function startPaymentMethodSetup(
  context: ServerContext,
  { userId, language }: Caller,
  returnUrl: string | null,
): Promise<PaymentMethodSetup> {
  assertReturnUrlAllowed(context.settings, returnUrl);
  await consumeRateLimit(context, SETUP_LIMIT, userId);
  const paymentId = generatePaymentId();
  const { checkoutUrl, status } = await context.paymentGateway.createPayment({
    id: paymentId,
    amountCents: 0,
    customerId: userId,
    description: DESCRIPTIONS[language],
    language,
    returnUrl: buildGatewayReturnUrl(context.settings, returnUrl),
    gatewayMethodId: null,
    shouldSaveMethod: true,
    isOffSession: false,
  });
  if (!checkoutUrl) throw new GatewayError('payments', `set-up is ${status} with no checkoutUrl`);

  // A payment whose checkoutUrl never reached the rider can't succeed, so it needs no row.
  const now = context.clock.now();
  await context.db
    .insertInto('paymentMethodSetups')
    .values({
      paymentId,
      userId,
      createdAt: now,
      nextAttemptAt: addDuration(now, MIN_POLL_DELAY_MS),
    })
    .execute();
  return { checkoutUrl };
}

async function finishSetup(
  context: ServerContext,
  { paymentId, userId }: PaymentMethodSetupRow,
  savedMethod: SavedMethod | null,
): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    // The same lock order as in account deletion: the user, then the set-up.
    if (userId) await lockUser(trx, userId);
    const { numDeletedRows } = await trx
      .deleteFrom('paymentMethodSetups')
      .where('paymentId', '=', paymentId)
      .executeTakeFirstOrThrow();
    if (savedMethod && numDeletedRows > 0n) {
      await storePaymentMethod(trx, userId, savedMethod, context.clock.now());
    }
  });
}

/** Safe to run in parallel for one set-up. A gateway failure leaves it for the next attempt. */
async function advanceSetup(context: ServerContext, setup: PaymentMethodSetupRow): Promise<void> {
  const { paymentGateway, clock, logger } = context;
  const ageMs = clock.now().getTime() - setup.createdAt.getTime();
  try {
    let payment = await paymentGateway.getPayment(setup.paymentId);
    if (payment?.status === 'awaiting_payer' && ageMs >= CHECKOUT_TIMEOUT_MS) {
      payment = await paymentGateway.cancelPayment(setup.paymentId);
    }
    const savedMethod = payment?.savedMethod ?? null;
    if (savedMethod || payment?.status === 'cancelled' || ageMs >= WATCH_PERIOD_MS) {
      await finishSetup(context, setup, savedMethod);
    }
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    logger.warn({ reason: error.message, paymentId: setup.paymentId }, 'set-up lookup failed');
  }
}

/** Looks up the set-ups that the rider may just have finished, without waiting for the webhook. */
export async function advanceRecentSetups(context: ServerContext, userId: string): Promise<void> {
  const setups = await context.db
    .selectFrom('paymentMethodSetups')
    .selectAll()
    .where('userId', '=', userId)
    .where('createdAt', '>', addDuration(context.clock.now(), -CHECKOUT_TIMEOUT_MS))
    .orderBy('createdAt', 'desc')
    .limit(MAX_LOOKUPS_PER_REQUEST)
    .execute();
  await pMap(setups, (setup) => advanceSetup(context, setup));
}

/** Makes the set-up with `paymentId` due, if there is one. */
export async function wakePaymentMethodSetup(
  db: Database,
  paymentId: string,
  now: Date,
): Promise<void> {
  if (!paymentId.startsWith(PAYMENT_ID_PREFIX)) return;
  await db
    .updateTable('paymentMethodSetups')
    .set({ nextAttemptAt: now })
    .where('paymentId', '=', paymentId)
    .execute();
}

export const paymentMethodSetupTask: WorkerTask = {
  name: 'payment-method-setups',
  intervalMs: SECOND_MS,
  async run(context) {
    const setups = await claimDueRows(context.db, context.clock.now(), {
      table: 'paymentMethodSetups',
      keyColumn: 'paymentId',
      dueColumn: 'nextAttemptAt',
      limit: context.settings.workerConcurrency,
      minDelayMs: MIN_POLL_DELAY_MS,
    });
    await pMap(setups, (setup) => advanceSetup(context, setup), { stopOnError: false });
    return setups.length > 0;
  },
};
