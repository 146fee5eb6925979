import { createHmac, randomUUID } from 'node:crypto';
import { Agent, request } from 'undici';
import { SECOND_MS } from '../../server/time';
import type { FaultSwitch } from '../stand-in/faults';
import { MERCHANT_ID } from './responses';

export interface Webhook {
  paymentId: string;
  body: string;
  headers: Record<string, string>;
}

/** Takes over delivery: it may call `send` at once, later, several times or never. */
export type DeliverWebhook = (
  webhook: Webhook,
  send: (url?: string) => Promise<void>,
) => Promise<void> | void;

interface WebhookEvent {
  paymentId: string;
  type: string;
  content: { type: 'payment_details' | 'refund_details'; object: object };
}

export interface WebhookSender {
  setTargetUrl(url: string): void;
  /** Makes one delivery attempt. A webhook that cannot be delivered is lost. */
  emitEvent(event: WebhookEvent): Promise<void>;
  waitForDeliveries(): Promise<void>;
  close(): Promise<void>;
}

export function createWebhookSender(
  secret: string,
  faults: FaultSwitch,
  deliverWebhook: DeliverWebhook = (_webhook, send) => send(),
): WebhookSender {
  const dispatcher = new Agent({ headersTimeout: 5 * SECOND_MS });
  const runningDeliveries = new Set<Promise<void>>();
  let targetUrl = '';

  async function postWebhook({ body, headers }: Webhook, url = targetUrl): Promise<void> {
    try {
      const response = await request(url, { method: 'POST', body, headers, dispatcher });
      await response.body.dump();
    } catch {
      // Not retried: the server has to reach the same result by polling.
    }
  }

  function buildWebhook({ paymentId, type, content }: WebhookEvent): Webhook {
    const body = JSON.stringify({
      merchant_id: MERCHANT_ID,
      event_id: `evt_${randomUUID()}`,
      event_type: type,
      content,
    });
    const signature = createHmac('sha512', secret).update(body).digest('hex');
    const headers = { 'content-type': 'application/json', 'x-webhook-signature-512': signature };
    return { paymentId, body, headers };
  }

  return {
    setTargetUrl(url) {
      targetUrl = url;
    },
    async emitEvent(event) {
      if (faults.mode === 'down' || faults.mode === 'drop_replies') return;
      const webhook = buildWebhook(event);
      const delivery = Promise.resolve(deliverWebhook(webhook, (url) => postWebhook(webhook, url)));
      runningDeliveries.add(delivery);
      await delivery.finally(() => runningDeliveries.delete(delivery));
    },
    async waitForDeliveries() {
      while (runningDeliveries.size > 0) await Promise.allSettled(runningDeliveries);
    },
    close: () => dispatcher.destroy(),
  };
}
