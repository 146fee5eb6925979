import { z } from 'zod';
import type { Api } from '../../server/http/api';
import { MINUTE_MS } from '../../server/time';
import { FAULT_MODES } from '../stand-in/faults';
import type { ConsoleContext } from './context';

const MAX_ADVANCE_MINUTES = 20 * 366 * 24 * 60;

const mailQuerySchema = z.object({ to: z.string().optional() });
const clockSchema = z.object({ advanceMinutes: z.number().min(0).max(MAX_ADVANCE_MINUTES) });
const faultModeSchema = z.enum(FAULT_MODES).nullable().default(null);
const faultsSchema = z.strictObject({
  cardSystem: faultModeSchema,
  payments: faultModeSchema,
  mail: faultModeSchema,
});

/** The inbox, the clock and the faults of the external services. */
export function registerEnvironmentRoutes(api: Api, context: ConsoleContext): void {
  const { clock, faults, mail } = context;

  api.get('/mail', { schema: { querystring: mailQuerySchema } }, (request) =>
    mail.listMessages(request.query.to),
  );
  api.post('/clock', { schema: { body: clockSchema } }, async ({ body }) => {
    await clock.advance(body.advanceMinutes * MINUTE_MS);
    await context.runDueWork();
    return { now: clock.now() };
  });
  api.put('/faults', { schema: { body: faultsSchema } }, async ({ body }) => {
    faults.cardSystem.mode = body.cardSystem;
    faults.payments.mode = body.payments;
    faults.mail.mode = body.mail;
    return body;
  });
}
