import type { CalendarDate } from '../../domain/calendarDate';
import { isPaymentMethodExpired } from '../../domain/paymentMethodExpiry';
import type { Database } from '../db/database';
import type { PaymentMethodRow } from '../db/tables/accounts';
import { ApiError, createNotFoundError } from '../http/apiError';

export function findPaymentMethod(
  db: Database,
  userId: string,
  paymentMethodId: string | null,
): Promise<PaymentMethodRow | undefined> {
  return db
    .selectFrom('paymentMethods')
    .selectAll()
    .where('id', '=', paymentMethodId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function assertChargeable(
  method: PaymentMethodRow | undefined,
  today: CalendarDate,
): asserts method is PaymentMethodRow {
  if (!method) throw createNotFoundError();
  if (isPaymentMethodExpired(method, today)) throw new ApiError('payment_method_expired');
}
