import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import type { Pool } from 'pg';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import type { Clock } from '../../server/time';
import type { FaultSwitch } from '../stand-in/faults';
import { LOOPBACK_HOST } from '../stand-in/httpServer';

const MAX_LISTED_MESSAGE_COUNT = 200;

export interface ReceivedMessage {
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

export interface MailInbox {
  url: string;
  /** Newest first. Without `recipient`, the messages of all recipients. */
  listMessages(recipient?: string): Promise<ReceivedMessage[]>;
  close(): Promise<void>;
}

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** Starts an SMTP server on loopback that stores each message and relays none. */
export async function startMailInbox(options: {
  pool: Pool;
  clock: Clock;
  faults: FaultSwitch;
}): Promise<MailInbox> {
  const { pool, clock, faults } = options;
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS dev_mail;
    CREATE TABLE IF NOT EXISTS dev_mail.messages (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      recipient text NOT NULL,
      subject text NOT NULL,
      body text NOT NULL,
      received_at timestamptz NOT NULL
    );
    CREATE INDEX IF NOT EXISTS messages_by_recipient ON dev_mail.messages (recipient, id);
  `);

  async function storeMessage(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const mail = await simpleParser(stream, { skipTextToHtml: true, skipTextLinks: true });
    const recipients = session.envelope.rcptTo.map(({ address }) => address.toLowerCase());
    await pool.query(
      `INSERT INTO dev_mail.messages (recipient, subject, body, received_at)
       SELECT unnest($1::text[]), $2, $3, $4`,
      [recipients, mail.subject ?? '', mail.text ?? '', clock.now()],
    );
  }

  const getOutageError = (): Error | null =>
    faults.mode === 'down' ? createSmtpError(421, 'Service not available') : null;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) => callback(getOutageError()),
    onMailFrom: (_address, _session, callback) => callback(getOutageError()),
    onRcptTo(_address, _session, callback) {
      callback(faults.mode === 'refuse' ? createSmtpError(550, 'Mailbox unavailable') : null);
    },
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => {
        if (faults.mode !== 'drop_replies') callback();
      }, callback);
    },
  });
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  // A client that disconnects during a message emits `error`, which would end the process.
  server.on('error', () => {});

  return {
    url: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    async listMessages(recipient) {
      const { rows } = await pool.query<ReceivedMessage>(
        `SELECT recipient AS to, subject, body AS text, received_at AS "receivedAt"
         FROM dev_mail.messages ${recipient ? 'WHERE recipient = lower($1)' : ''}
         ORDER BY id DESC LIMIT ${MAX_LISTED_MESSAGE_COUNT}`,
        recipient ? [recipient.trim()] : [],
      );
      return rows;
    },
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
