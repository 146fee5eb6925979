import { createHmac, timingSafeEqual } from 'node:crypto';
import { webhookSchema } from './replies';

const SIGNATURE_PATTERN = /^[0-9a-f]{128}$/i;

function readPaymentId(rawBody: Buffer): string | null {
  try {
    return webhookSchema.parse(JSON.parse(rawBody.toString())).content.object.payment_id;
  } catch {
    return null;
  }
}

/** `signature` is the `X-Webhook-Signature-512` header: the HMAC-SHA512 of `rawBody`, in hex. */
export function verifyWebhook(
  secret: string,
  rawBody: Buffer,
  signature: string | string[] | undefined,
): { paymentId: string | null } | null {
  if (typeof signature !== 'string' || !SIGNATURE_PATTERN.test(signature)) return null;
  const expectedSignature = createHmac('sha512', secret).update(rawBody).digest();
  if (!timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)) return null;
  return { paymentId: readPaymentId(rawBody) };
}
