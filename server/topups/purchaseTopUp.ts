import { hash } from 'node:crypto';
import type { ErrorCode } from '../../domain/errors';
import type { CardFacts } from '../../domain/schemas/cards';
import type { TopUpRequest } from '../../domain/schemas/topUps';
import { checkCardActive, type AmountLimits } from '../../domain/topUpRules';
import { getActiveLink, lockLinkedCard } from '../cards/cardRows';
import { refreshCards } from '../cards/refreshCards';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { PaymentOptions, TopUpRow } from '../db/tables/topUps';
import type { Caller } from '../http/api';
import { ApiError, throwIfViolated } from '../http/apiError';
import { assertReturnUrlAllowed } from '../http/returnUrl';
import { getOperatorDate } from '../operator/operatorDate';
import type { OpenTopUp, PassOffer } from './admission';
import {
  checkPassAdmission,
  checkWalletAdmission,
  fetchPassOffer,
  listOpenTopUps,
  toPassFields,
} from './admission';
import { advanceLeasedTopUp, advanceTopUp } from './advanceTopUp';
import { assertChargeable, findPaymentMethod } from './chargeableMethod';
import { insertTopUp } from './insertTopUp';
import { getLeaseExpiry } from './schedule';

/** An absent field hashes like its default, so that equal requests give equal hashes. */
function hashRequest(request: TopUpRequest): string {
  const fields = [
    request.cardId,
    request.kind,
    request.amountCents,
    request.passProductId ?? null,
    request.channel,
    request.paymentMethodId ?? null,
    request.savePaymentMethod ?? false,
    request.returnUrl ?? null,
  ];
  return hash('sha256', JSON.stringify(fields), 'base64url');
}

function findByIdempotencyKey(
  db: Database,
  userId: string,
  idempotencyKey: string,
): Promise<Pick<TopUpRow, 'id' | 'requestHash'> | undefined> {
  return db
    .selectFrom('topUps')
    .select(['id', 'requestHash'])
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

async function resolvePaymentOptions(
  context: ServerContext,
  caller: Caller,
  { paymentMethodId, savePaymentMethod = false, returnUrl = null }: TopUpRequest,
): Promise<PaymentOptions> {
  assertReturnUrlAllowed(context.settings, returnUrl);
  const { language, userId } = caller;
  if (!paymentMethodId) {
    return { language, returnUrl, gatewayMethodId: null, shouldSaveMethod: savePaymentMethod };
  }
  const method = await findPaymentMethod(context.db, userId, paymentMethodId);
  assertChargeable(method, await getOperatorDate(context));
  return { language, returnUrl, gatewayMethodId: method.gatewayMethodId, shouldSaveMethod: false };
}

function checkPurchase(
  request: TopUpRequest,
  facts: CardFacts,
  openTopUps: OpenTopUp[],
  passOffer: PassOffer | null,
  limits: AmountLimits,
): ErrorCode | null {
  const statusError = checkCardActive(facts.status);
  if (statusError) return statusError;
  if (request.channel === 'nfc' && !facts.isPhysical) return 'card_not_physical';
  if (request.kind === 'wallet') {
    return checkWalletAdmission(facts, openTopUps, request.amountCents, limits);
  }
  if (!passOffer) return 'pass_unknown';
  const passError = checkPassAdmission(facts, openTopUps, passOffer);
  if (passError) return passError;
  return request.amountCents === passOffer.product.priceCents ? null : 'pass_price_changed';
}

/** Returns the new top-up, leased, or undefined if a parallel request used the key first. */
async function admitPurchase(
  context: ServerContext,
  caller: Caller,
  request: TopUpRequest,
): Promise<TopUpRow | undefined> {
  const { userId } = caller;
  const { cardId, kind, channel, amountCents, idempotencyKey } = request;
  const { cardNumber } = await getActiveLink(context.db, userId, cardId);
  const paymentOptions = await resolvePaymentOptions(context, caller, request);
  const config = await context.catalog.getConfig();
  await refreshCards(context, [cardNumber]);
  const passOffer =
    kind === 'pass' ? await fetchPassOffer(context, cardNumber, request.passProductId) : null;

  return context.db.transaction().execute(async (trx) => {
    const { card, link } = await lockLinkedCard(trx, userId, cardId);
    if (await findByIdempotencyKey(trx, userId, idempotencyKey)) return undefined;
    const openTopUps = await listOpenTopUps(trx, cardNumber);
    throwIfViolated(checkPurchase(request, card.facts, openTopUps, passOffer, config));

    const now = context.clock.now();
    const topUp = {
      userId,
      linkId: link.id,
      cardNumber,
      kind,
      channel,
      amountCents,
      idempotencyKey,
      requestHash: hashRequest(request),
      paymentOptions,
      leaseExpiresAt: getLeaseExpiry(now),
      ...(passOffer && toPassFields(passOffer)),
    };
    return insertTopUp(trx, topUp, now);
  });
}

/** Creates the top-up, or finds the one with the same key, advances it and returns its id. */
export async function purchaseTopUp(
  context: ServerContext,
  caller: Caller,
  request: TopUpRequest,
): Promise<string> {
  let existing = await findByIdempotencyKey(context.db, caller.userId, request.idempotencyKey);
  if (!existing) {
    const created = await admitPurchase(context, caller, request);
    if (created) {
      await advanceLeasedTopUp(context, created);
      return created.id;
    }
    existing = await findByIdempotencyKey(context.db, caller.userId, request.idempotencyKey);
  }
  if (existing?.requestHash !== hashRequest(request)) throw new ApiError('idempotency_key_reused');
  await advanceTopUp(context, existing.id);
  return existing.id;
}
