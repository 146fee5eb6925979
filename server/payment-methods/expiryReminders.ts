import { addCalendarDays, toCalendarDate } from '../../domain/calendarDate';
import { EXPIRY_WARNING_DAYS } from '../../domain/limits';
import { getLastValidDate, isPaymentMethodExpired } from '../../domain/paymentMethodExpiry';
import type { WorkerTask } from '../context';
import type { SavedMethod } from '../gateways/paymentGateway';
import { createNotice } from '../notices/createNotice';
import { MINUTE_MS } from '../time';

const BATCH_SIZE = 100;

export function getReminderDueAt(method: SavedMethod): Date {
  return new Date(addCalendarDays(getLastValidDate(method), -EXPIRY_WARNING_DAYS));
}

export const paymentMethodReminderTask: WorkerTask = {
  name: 'payment-method-reminders',
  intervalMs: MINUTE_MS,
  run: ({ db, clock }) =>
    db.transaction().execute(async (trx) => {
      const now = clock.now();
      const methods = await trx
        .selectFrom('paymentMethods')
        // The join also locks the user, and so skips an account that is being deleted.
        .innerJoin('users', 'users.id', 'paymentMethods.userId')
        .selectAll('paymentMethods')
        .where('reminderDueAt', '<=', now)
        .orderBy('reminderDueAt')
        .limit(BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();

      for (const method of methods) {
        const { id, userId, brand, last4 } = method;
        await trx
          .updateTable('paymentMethods')
          .set({ reminderDueAt: null })
          .where('id', '=', id)
          .execute();
        if (isPaymentMethodExpired(method, toCalendarDate(now, 'UTC'))) continue;
        const expiryDate = getLastValidDate(method);
        const content = { kind: 'payment_method_expiring', brand, last4, expiryDate } as const;
        const eventKey = `${content.kind}:${id}:${expiryDate}`;
        await createNotice(trx, { userId, content, eventKey }, now);
      }
      return methods.length > 0;
    }),
};
