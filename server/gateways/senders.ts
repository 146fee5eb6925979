import type { Notice } from '../../domain/schemas/notices';

export interface Message {
  /** An address on the sender's channel: an e-mail address for SMTP, a phone number for SMS. */
  to: string;
  subject: string;
  text: string;
}

export interface MessageSender {
  /** `rejected` is a permanent refusal of the recipient. Other failures throw `GatewayError`. */
  sendMessage(message: Message): Promise<'sent' | 'rejected'>;
}

export interface PushSender {
  sendPush(pushToken: string, notice: Notice): Promise<void>;
}
