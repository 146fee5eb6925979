import type { ColumnType, Generated, Selectable, Updateable } from 'kysely';
import type { CalendarDate } from '../../../domain/calendarDate';
import type { Language } from '../../../domain/limits';
import type {
  FailureReason,
  TopUpChannel,
  TopUpKind,
  TopUpState,
} from '../../../domain/schemas/topUps';
import type { ReceiptIssuer } from '../../serverSettings';

type NullableJson<Value> = ColumnType<Value | null, string | null | undefined, string | null>;

/** Why a top-up is listed for staff. */
type ReviewReason =
  | 'payment_status_unrecognized'
  | 'capture_mismatch'
  | 'refund_failed'
  | 'order_missing'
  | 'nfc_in_doubt';

export interface PaymentOptions {
  language: Language;
  returnUrl: string | null;
  gatewayMethodId: string | null;
  shouldSaveMethod: boolean;
}

/** Also the fiscal record: deleting an account clears `userId`, `linkId` and `paymentOptions`. */
interface TopUpsTable {
  id: string;
  /** Creation order, and the key for paging. */
  sequence: Generated<number>;
  userId: string | null;
  linkId: string | null;
  cardNumber: string;
  idempotencyKey: string;
  requestHash: string;
  reference: string;
  kind: TopUpKind;
  channel: TopUpChannel;
  amountCents: number;
  passProductId: string | null;
  passName: string | null;
  passStartDate: CalendarDate | null;
  passEndDate: CalendarDate | null;
  /** For an automatic renewal, the last day of the pass that it follows. */
  renewedPassExpiry: CalendarDate | null;
  state: Generated<TopUpState>;
  failureReason: FailureReason | null;
  reviewReason: ReviewReason | null;
  paymentId: string;
  paymentOptions: NullableJson<PaymentOptions>;
  /** The gateway has confirmed that the payment exists. */
  isPaymentCreated: Generated<boolean>;
  checkoutUrl: string | null;
  capturedCents: Generated<number>;
  /** Part of the refund id. Staff increment it to retry a refund that the gateway failed. */
  refundAttempt: Generated<number>;
  receiptNumber: number | null;
  receiptIssuer: NullableJson<ReceiptIssuer>;
  createdAt: Date;
  paidAt: Date | null;
  orderedAt: Date | null;
  readyAt: Date | null;
  inDoubtSince: Date | null;
  cancelRequestedAt: Date | null;
  appliedAt: Date | null;
  failedAt: Date | null;
  refundedAt: Date | null;
  /** null when no work remains. */
  nextAttemptAt: Date | null;
  /** Fencing token: only the process that took the newest lease can write. */
  leaseNumber: Generated<number>;
  leaseExpiresAt: Date | null;
  /** Set by a wake-up, so that the process holding the lease does not schedule past it. */
  isRecheckRequested: Generated<boolean>;
}

interface NfcSessionsTable {
  id: string;
  userId: string;
  topUpId: string | null;
  verifiedCardNumber: string | null;
  createdAt: Date;
}

interface StaffActionsTable {
  id: Generated<number>;
  staffName: string;
  action: string;
  reason: string;
  topUpId: string | null;
  cardNumber: string | null;
  createdAt: Date;
}

export interface TopUpTables {
  topUps: TopUpsTable;
  receiptCounter: { lastNumber: number };
  nfcSessions: NfcSessionsTable;
  staffActions: StaffActionsTable;
}

export type TopUpRow = Selectable<TopUpsTable>;
export type TopUpChanges = Updateable<TopUpsTable>;
