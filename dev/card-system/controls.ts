import { randomUUID } from 'node:crypto';
import type { OperatorConfig, PassProduct } from '../../domain/schemas/config';
import type { CardSnapshot } from '../../server/gateways/cardSystem';
import { ControlError } from '../stand-in/controlError';
import {
  getCardBooks,
  getOrderBooks,
  listOrderBooks,
  type CardBooks,
  type OrderBooks,
} from './books';
import type { SweepCalendar } from './calendarSweep';
import { assignCardFields, type CardFields } from './cardFields';
import { issueCard, listCardRecords } from './cards';
import { changeCard, type LockedCard } from './changeCard';
import { isCommitCommand, STATUS_WORDS } from './chip/protocol';
import { findProduct, saveCatalog, type StandInContext } from './context';
import { appendEvents } from './events';
import { loadAtKiosk, rideBus, transmitCommand, type RideOptions } from './readers';

/** What happens outside Saldika. An unknown `number` rejects with a `ControlError`. */
export interface CardSystemControls {
  issueCard(fields?: CardFields): Promise<CardSnapshot>;
  updateCard(number: string, fields: CardFields): Promise<CardSnapshot>;
  getCard(number: string): Promise<CardSnapshot>;
  /** In the order of issue. */
  listCards(): Promise<CardSnapshot[]>;
  /** Loads the orders that are an hour old, then takes the fare. */
  rideBus(number: string, options?: RideOptions): Promise<CardSnapshot>;
  /** `at` is the time in the load log. */
  loadAtKiosk(number: string, amountCents: number, at?: Date): Promise<CardSnapshot>;
  /** Takes and returns hex. */
  sendApdu(number: string, command: string): Promise<string>;
  /** The chip loses power, and with it its session and any staged write. */
  removeFromReader(number: string): Promise<void>;
  isCommitCommand(command: string): boolean;
  publishNotice(notice: { title: string; body: string }): Promise<void>;
  getConfig(): OperatorConfig;
  updateConfig(fields: Partial<OperatorConfig>): Promise<OperatorConfig>;
  listProducts(): PassProduct[];
  updateProduct(id: string, fields: Partial<PassProduct>): Promise<PassProduct>;
  /** Covers all cards if `number` is omitted. */
  getCardBooks(number?: string): Promise<CardBooks>;
  getOrderBooks(orderId: string): Promise<OrderBooks>;
  listOrderBooks(): Promise<OrderBooks[]>;
}

function createUnknownCardError(): ControlError {
  return new ControlError(404, 'number is not an issued card');
}

export function createControls(
  context: StandInContext,
  sweepCalendar: SweepCalendar,
): CardSystemControls {
  async function listCards(numbers?: string[]): Promise<CardSnapshot[]> {
    await sweepCalendar();
    return (await listCardRecords(context, numbers)).map((record) => record.snapshot);
  }

  async function changeIssuedCard(
    number: string,
    mutate: (card: LockedCard) => void,
  ): Promise<CardSnapshot> {
    const change = await changeCard(context, number, mutate);
    if (!change) throw createUnknownCardError();
    return change.snapshot;
  }

  return {
    issueCard: (fields = {}) => issueCard(context, fields),
    updateCard: (number, fields) =>
      changeIssuedCard(number, (card) => assignCardFields(context, card.record, fields)),
    async getCard(number) {
      const [card] = await listCards([number]);
      if (!card) throw createUnknownCardError();
      return card;
    },
    listCards: () => listCards(),
    rideBus: (number, options = {}) => changeIssuedCard(number, (card) => rideBus(card, options)),
    loadAtKiosk: (number, amountCents, at = context.clock.now()) =>
      changeIssuedCard(number, (card) => loadAtKiosk(card, amountCents, at)),
    async sendApdu(number, command) {
      const change = await changeCard(context, number, (card) =>
        card.record.snapshot.isPhysical
          ? transmitCommand(card, command)
          : STATUS_WORDS.applicationNotFound,
      );
      if (!change) throw createUnknownCardError();
      return change.result;
    },
    async removeFromReader(number) {
      await changeIssuedCard(number, (card) => {
        card.record.chip.volatileMemory = null;
      });
    },
    isCommitCommand,
    publishNotice: ({ title, body }) =>
      appendEvents(context.db, [{ type: 'service_notice', id: randomUUID(), title, body }]),
    getConfig: () => context.catalog.config,
    async updateConfig(fields) {
      context.catalog.config = { ...context.catalog.config, ...fields };
      await saveCatalog(context);
      return context.catalog.config;
    },
    listProducts: () => context.catalog.products,
    async updateProduct(id, fields) {
      const product = findProduct(context, id);
      if (!product) throw new ControlError(404, `Product ${id} does not exist`);
      Object.assign(product, fields);
      await saveCatalog(context);
      return product;
    },
    getCardBooks: (number) => getCardBooks(context, number),
    getOrderBooks: (orderId) => getOrderBooks(context, orderId),
    listOrderBooks: () => listOrderBooks(context),
  };
}
