import pTimeout from 'p-timeout';
import type { Notice } from '../../domain/schemas/notices';
import type { ServerContext } from '../context';
import type { UserRow } from '../db/tables/accounts';
import { SECOND_MS } from '../time';
import { renderNoticeMessage } from './renderNotice';

const PUSH_TIMEOUT_MS = 10 * SECOND_MS;

export interface DeliveryChannel {
  name: string;
  dueColumn: 'nextDeliveryAt' | 'nextPushAt';
  /** Parallel sends of one task. */
  concurrency: number;
  /** Rejects when the send should be retried. */
  sendNotice(context: ServerContext, recipient: UserRow, notice: Notice): Promise<void>;
}

export const MAIL_CHANNEL: DeliveryChannel = {
  name: 'mail',
  dueColumn: 'nextDeliveryAt',
  // The two mail tasks together leave an SMTP connection free for sign-in codes.
  concurrency: 2,
  async sendNotice({ messageSender }, { email, language }, notice) {
    await messageSender.sendMessage({ to: email, ...renderNoticeMessage(notice, language) });
  },
};

export const PUSH_CHANNEL: DeliveryChannel = {
  name: 'push',
  dueColumn: 'nextPushAt',
  concurrency: 20,
  async sendNotice({ pushSender }, { pushToken }, notice) {
    if (!pushSender || pushToken === null) return;
    await pTimeout(pushSender.sendPush(pushToken, notice), { milliseconds: PUSH_TIMEOUT_MS });
  },
};
