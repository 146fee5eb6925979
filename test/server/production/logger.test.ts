import { DatabaseError } from 'pg';
import { expect, test } from 'vitest';
import { createLogger } from '../../../server/logger';

function logError(error: Error) {
  let line = '';
  createLogger('info', { write: (text) => (line += text) }).error({ err: error }, 'failed');
  return line;
}

test('a database error is logged without its row values and its connection', () => {
  const error = Object.assign(new DatabaseError('duplicate key', 0, 'error'), {
    code: '23505',
    constraint: 'users_email_key',
    detail: 'Key (email)=(ana@example.com) already exists.',
    client: { password: 'hunter2' },
  });

  const line = logError(error);

  expect(JSON.parse(line).err).toMatchObject({ code: '23505', constraint: 'users_email_key' });
  expect(line).not.toMatch(/ana@|hunter2/);
});

test('an address or a card number in a message or its cause is redacted', () => {
  const cause = new Error('card 100020000046 is unknown');

  const line = logError(new Error('no mailbox <ana@example.com>', { cause }));

  expect(JSON.parse(line).err.cause.message).toBe('card [redacted] is unknown');
  expect(line).not.toMatch(/ana@|100020000046/);
});

test('an id in a message is kept', () => {
  const message = 'PUT /orders/12345678-0000-4000-8000-123456789012 timed out after 5000 ms';

  expect(JSON.parse(logError(new Error(message))).err.message).toBe(message);
});
