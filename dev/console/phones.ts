import { EventEmitter, once } from 'node:events';
import { z } from 'zod';
import type { Notice } from '../../domain/schemas/notices';
import type { PushSender } from '../../server/gateways/senders';
import type { CardSystemControls } from '../card-system/controls';
import { COMMAND_HEADERS, decodeCommand } from '../card-system/chip/protocol';
import { ControlError } from '../stand-in/controlError';

const PUSH_TOKEN_PREFIX = 'dev-push-';
const MAX_QUEUED_PUSH_COUNT = 50;

/** The last command that the chip executes before the card is pulled away. Its response is lost. */
const LAST_COMMAND_HEADERS = {
  before_commit: COMMAND_HEADERS.authenticate,
  after_commit: COMMAND_HEADERS.commit,
};

export const phoneChangesSchema = z
  .object({
    model: z.string(),
    nfc: z.enum(['on', 'off', 'absent']),
    pushPermission: z.enum(['granted', 'denied']),
    cardNumber: z.string().nullable().describe('The card that lies on the phone'),
    removeCardAt: z
      .enum(['before_commit', 'after_commit'])
      .nullable()
      .describe('Pulls the card away once, during the next session'),
  })
  .partial();

export type PhoneState = Required<z.infer<typeof phoneChangesSchema>>;

const INITIAL_STATE: PhoneState = {
  model: 'dev-phone',
  nfc: 'on',
  pushPermission: 'granted',
  cardNumber: null,
  removeCardAt: null,
};

/** The hardware of the stand-in phones: an NFC reader and a push channel for each `phoneId`. */
export interface Phones extends PushSender {
  getState(phoneId: string): PhoneState;
  updateState(phoneId: string, changes: Partial<PhoneState>): Promise<PhoneState>;
  sendApdu(phoneId: string, command: string): Promise<string>;
  /** Waits for a push, then empties the queue. Resolves to [] when `signal` aborts. */
  takePushes(phoneId: string, signal: AbortSignal): Promise<Notice[]>;
}

export function createPhones(cards: CardSystemControls): Phones {
  const statesById = new Map<string, PhoneState>();
  const pushesByToken = new Map<string, Notice[]>();
  const pushEvents = new EventEmitter().setMaxListeners(0);

  const getState = (phoneId: string): PhoneState => statesById.get(phoneId) ?? INITIAL_STATE;

  async function updateState(phoneId: string, changes: Partial<PhoneState>): Promise<PhoneState> {
    if (changes.cardNumber) await cards.getCard(changes.cardNumber);
    const previousState = getState(phoneId);
    const state = { ...previousState, ...changes };
    statesById.set(phoneId, state);
    if (previousState.cardNumber && previousState.cardNumber !== state.cardNumber) {
      await cards.removeFromReader(previousState.cardNumber);
    }
    return state;
  }

  return {
    getState,
    updateState,
    async sendApdu(phoneId, command) {
      const { nfc, cardNumber, removeCardAt } = getState(phoneId);
      if (nfc !== 'on' || cardNumber === null) throw new ControlError(409, 'No card is in range');
      const isRemovedNow =
        removeCardAt && decodeCommand(command)?.header === LAST_COMMAND_HEADERS[removeCardAt];
      const response = await cards.sendApdu(cardNumber, command);
      if (!isRemovedNow) return response;
      await updateState(phoneId, { cardNumber: null, removeCardAt: null });
      throw new ControlError(409, 'The card left the reader before it answered');
    },
    async sendPush(pushToken, notice) {
      if (!pushToken.startsWith(PUSH_TOKEN_PREFIX)) return;
      const pushes = [...(pushesByToken.get(pushToken) ?? []), notice];
      pushesByToken.set(pushToken, pushes.slice(-MAX_QUEUED_PUSH_COUNT));
      pushEvents.emit(pushToken);
    },
    async takePushes(phoneId, signal) {
      const pushToken = PUSH_TOKEN_PREFIX + phoneId;
      if (!pushesByToken.has(pushToken)) {
        // `once` rejects only when `signal` aborts.
        await once(pushEvents, pushToken, { signal }).catch(() => {});
      }
      if (signal.aborted) return [];
      const pushes = pushesByToken.get(pushToken) ?? [];
      pushesByToken.delete(pushToken);
      return pushes;
    },
  };
}
