import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import type { Clock } from '../../server/time';
import { registerFaultHooks, type FaultSwitch } from '../stand-in/faults';
import { createHttpServer, startListening } from '../stand-in/httpServer';
import { registerApiRoutes } from './apiRoutes';
import { registerCheckoutRoutes } from './checkoutRoutes';
import type { PaymentsContext } from './context';
import { createPaymentControls, type PaymentControls } from './controls';
import { openPaymentsDatabase } from './tables';
import { createWebhookSender, type DeliverWebhook, type WebhookSender } from './webhookSender';

export interface PaymentsStandIn {
  url: string;
  apiKey: string;
  webhookSecret: string;
  webhooks: WebhookSender;
  controls: PaymentControls;
  close(): Promise<void>;
}

/** Starts a server that speaks Hyperswitch's API and serves the checkout pages. */
export async function startPayments(options: {
  pool: Pool;
  clock: Clock;
  faults: FaultSwitch;
  host?: string;
  deliverWebhook?: DeliverWebhook;
}): Promise<PaymentsStandIn> {
  const { pool, clock, faults } = options;
  const apiKey = randomBytes(24).toString('hex');
  const webhookSecret = randomBytes(24).toString('hex');
  const webhooks = createWebhookSender(webhookSecret, faults, options.deliverWebhook);
  const context: PaymentsContext = {
    db: await openPaymentsDatabase(pool),
    clock,
    faults,
    webhooks,
    publicUrl: '',
    refundOutcome: 'succeeded',
    lastCreatedAtMs: 0,
  };

  const server = createHttpServer();
  registerFaultHooks(server, faults);
  await server.register(async (scope) => registerApiRoutes(scope, context, apiKey));
  await server.register(async (scope) => registerCheckoutRoutes(scope, context));
  context.publicUrl = await startListening(server, options.host);

  return {
    url: context.publicUrl,
    apiKey,
    webhookSecret,
    webhooks,
    controls: createPaymentControls(context),
    async close() {
      await server.close();
      await webhooks.close();
    },
  };
}
