import type { Language } from '../../domain/limits';

export interface SavedMethod {
  gatewayMethodId: string;
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
}

export interface Payment {
  id: string;
  /** Only `captured` and `cancelled` are final: a `declined` payment can still be captured. */
  status: 'awaiting_payer' | 'processing' | 'captured' | 'declined' | 'cancelled' | 'unrecognized';
  capturedCents: number;
  currency: string;
  /** The checkout or bank authentication page, while the status is `awaiting_payer`. */
  checkoutUrl: string | null;
  /** The bank card that this payment stored or used, once it is captured. */
  savedMethod: SavedMethod | null;
}

export interface PaymentRequest {
  /** Exactly 30 characters. */
  id: string;
  /** 0 with `shouldSaveMethod` stores a bank card and charges nothing. */
  amountCents: number;
  customerId: string;
  description: string;
  language: Language;
  returnUrl: string;
  gatewayMethodId: string | null;
  shouldSaveMethod: boolean;
  /** The payer is absent, as in an automatic charge. */
  isOffSession: boolean;
}

export interface RefundRequest {
  /** Exactly 30 characters. */
  id: string;
  paymentId: string;
  amountCents: number;
}

export interface Refund extends RefundRequest {
  status: 'pending' | 'succeeded' | 'failed' | 'unrecognized';
}

/** Each call has a time-out, and throws `GatewayError` when its outcome is unknown. */
export interface PaymentGateway {
  /** Idempotent: a repeated `id` returns the existing payment. */
  createPayment(request: PaymentRequest): Promise<Payment>;
  /** null does not rule out a delayed `createPayment` that is still on its way. */
  getPayment(id: string): Promise<Payment | null>;
  /** Returns the payment as it stands afterwards, which may be `captured`. */
  cancelPayment(id: string): Promise<Payment | null>;
  /** Idempotent: a repeated `id` returns the existing refund with its current status. */
  createRefund(request: RefundRequest): Promise<Refund>;
  /** Idempotent. */
  deleteSavedMethod(gatewayMethodId: string): Promise<void>;
  /** Payments created in [from, to). */
  listPayments(from: Date, to: Date): AsyncIterable<Payment>;
  /** Refunds created in [from, to). */
  listRefunds(from: Date, to: Date): AsyncIterable<Refund>;
  /** Returns null for a missing or wrong signature. `paymentId` is null for other events. */
  verifyWebhook(
    rawBody: Buffer,
    headers: Record<string, string | string[] | undefined>,
  ): { paymentId: string | null } | null;
}
