import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { CardFacts, LinkMethod, LinkRole } from '../../../domain/schemas/cards';
import type { PauseReason } from '../../../domain/schemas/chargeRules';
import type { OperatorConfig, PassProduct } from '../../../domain/schemas/config';
import type { TopUpKind } from '../../../domain/schemas/topUps';

/** Exactly one row. */
interface SystemStateTable {
  /** The last replies of the card system, served while it is unavailable. */
  operatorConfig: JSONColumnType<OperatorConfig | null>;
  passProducts: JSONColumnType<PassProduct[] | null>;
  eventCursor: string | null;
  isAutoChargeSuspended: boolean;
}

/** One row for each physical card, however many accounts link it. */
interface CardsTable {
  number: string;
  version: number;
  facts: JSONColumnType<CardFacts>;
  syncedAt: Date;
  /** The highest version that the event feed has reported. */
  announcedVersion: Generated<number>;
  nextSyncAt: Date | null;
  lastAutoRechargeAt: Date | null;
  /** The link that regains the empty holder role by relinking. */
  formerHolderLinkId: string | null;
  lostAt: Date | null;
  lostByLinkId: string | null;
}

/** `id` is the card id of the API. Unlinking keeps the row, so receipts keep their card. */
interface CardLinksTable {
  id: Generated<string>;
  sequence: Generated<number>;
  userId: string;
  cardNumber: string;
  alias: string | null;
  linkMethod: LinkMethod;
  role: LinkRole;
  isNfcVerified: Generated<boolean>;
  lowBalanceAlertCents: number | null;
  isLowBalanceNotified: Generated<boolean>;
  lastTopUpCents: number | null;
  linkedAt: Date;
  unlinkedAt: Date | null;
}

/** An auto-recharge rule (`wallet`) or a pass renewal rule (`pass`). A paused rule is disabled. */
interface ChargeRulesTable {
  id: Generated<string>;
  linkId: string;
  userId: string;
  cardNumber: string;
  kind: TopUpKind;
  isEnabled: boolean;
  pauseReason: PauseReason | null;
  paymentMethodId: string | null;
  /** The top-up amount, or the agreed price of the pass. */
  amountCents: number;
  thresholdCents: number;
  monthlyLimitCents: number | null;
  limitReachedUntil: Date | null;
  passProductId: string | null;
  savedAt: Date;
}

export interface CardTables {
  systemState: SystemStateTable;
  cards: CardsTable;
  cardLinks: CardLinksTable;
  chargeRules: ChargeRulesTable;
}

export type CardRow = Selectable<CardsTable>;
export type CardLinkRow = Selectable<CardLinksTable>;
export type ChargeRuleRow = Selectable<ChargeRulesTable>;
