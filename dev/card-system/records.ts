import type { PassProduct } from '../../domain/schemas/config';
import type {
  CardSnapshot,
  NfcRelayReply,
  OperatorLoad,
  OperatorTrip,
  Order,
  OrderRequest,
} from '../../server/gateways/cardSystem';
import type { Chip } from './chip/chip';

export type LoadedPass = NonNullable<CardSnapshot['queuedPass']>;

export interface CardRecord {
  /** What the operator knows. It lags behind `chip` while an order is in doubt. */
  snapshot: CardSnapshot;
  trips: OperatorTrip[];
  loads: OperatorLoad[];
  /** The highest chip counter in a verified proof. */
  verifiedCounter: number;
  /** The physical card. */
  chip: Chip;
}

export interface OrderRecord extends Omit<Order, 'card'> {
  /** null for an id that was cancelled before it was placed. */
  request: OrderRequest | null;
  /** The product as it was sold. */
  product: PassProduct | null;
  /** The last write whose commit command was released. */
  releasedWrite: { at: string; source: 'online' | 'nfc'; pass: LoadedPass | null } | null;
}

export interface PlacedOrder extends OrderRecord {
  request: OrderRequest;
}

export interface NfcSessionRecord {
  orderId: string | null;
  challenge: string;
  expiresAt: string;
  /** Set once the commit command is released. */
  write: { cardNumber: string; expectedReceipt: string } | null;
  /** Indexed by `seq`. */
  replies: NfcRelayReply[];
}
