import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';
import { GatewayError } from './gatewayError';
import type { MessageSender } from './senders';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const MAX_CONNECTION_COUNT = 5;
/** Bounds the pool's queue, which otherwise grows for as long as the SMTP server hangs. */
const MAX_QUEUED_MESSAGE_COUNT = 500;

export interface SmtpSettings {
  /** `smtp://` or `smtps://`, with the user and password if the server needs them. */
  url: string;
  from: string;
  timeoutMs: number;
}

interface SmtpSender extends MessageSender {
  close(): void;
}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpSender({ url, from, timeoutMs }: SmtpSettings): SmtpSender {
  const { protocol, hostname, port, username, password } = new URL(url);
  const transport = createTransport({
    host: hostname,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    // Messages hold sign-in codes, so they leave this machine only over TLS.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(hostname),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  let queuedMessageCount = 0;

  return {
    async sendMessage({ to, subject, text }) {
      if (queuedMessageCount >= MAX_QUEUED_MESSAGE_COUNT) {
        throw new GatewayError('mail', 'the send queue is full');
      }
      queuedMessageCount += 1;
      // An address object, because nodemailer parses a string as a list of recipients.
      const delivery = transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .finally(() => (queuedMessageCount -= 1));
      try {
        // The socket time-outs do not cover the wait for a free connection.
        await pTimeout(delivery, { milliseconds: timeoutMs });
        return 'sent';
      } catch (error) {
        const { name, code, command, responseCode = 0 } = error as SmtpError;
        if (command === 'RCPT TO' && responseCode >= 550) return 'rejected';
        // The message of an SMTP error can quote the recipient, so it is not passed on.
        throw new GatewayError('mail', `${code ?? name}, SMTP status ${responseCode || 'none'}`);
      }
    },
    close: () => transport.close(),
  };
}
