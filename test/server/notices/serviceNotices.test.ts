import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { NOTICE_DELIVERY_TASKS } from '../../../server/notices/deliveryTasks';
import {
  enqueueServiceNotice,
  serviceNoticeFanOutTask,
} from '../../../server/notices/serviceNotices';
import { MINUTE_MS } from '../../../server/time';
import { createWorker } from '../../../server/worker';
import { setUpBackend } from '../../support/setUpBackend';
import { waitUntil } from '../../support/waitUntil';

const harness = setUpBackend({
  mapDependencies: (dependencies) => ({ ...dependencies, pushSender: undefined }),
});
const NOTICE_TASKS = [serviceNoticeFanOutTask, ...NOTICE_DELIVERY_TASKS];

beforeEach(async () => {
  await harness.db.deleteFrom('users').execute();
});

function enqueueNotice(id = randomUUID()) {
  return enqueueServiceNotice(
    harness.db,
    { id, title: 'Diversion', body: 'Line 4 is diverted.' },
    harness.context.clock.now(),
  );
}

/** Every hundredth rider has service notices turned on. */
async function insertRiders(riderCount: number) {
  await sql`
    INSERT INTO users (email, language, notify_service, created_at)
    SELECT 'rider-' || number || '@example.com', 'en', number % 100 = 0, '2020-01-01'
    FROM generate_series(1, ${riderCount}) AS number
  `.execute(harness.db);
}

test('a notice of the operator reaches the inbox and the mailbox with no push sender', async () => {
  const rider = await harness.signIn();
  await rider.put('/me/push-token', { pushToken: 'phone' });
  await harness.devConsole.sendNotice('Diversion', 'Line 4 is diverted.');
  await harness.backend.runDueWork();
  expect((await rider.get('/notices')).body).toMatchObject([
    { type: 'service', title: 'Diversion', body: 'Line 4 is diverted.', read: false },
  ]);
  expect((await harness.devConsole.getMail(rider.email))[0]).toMatchObject({
    subject: 'Diversion',
    text: expect.stringContaining('Line 4 is diverted.'),
  });
});

test('the text of the operator stays text, whatever characters it holds', async () => {
  const rider = await harness.signIn();
  const notice = {
    id: 'hostile',
    title: 'Aviso\r\nBcc: other@example.com',
    body: '<b>$1\u0000</b>\n🚌\ud800',
  };
  await enqueueServiceNotice(harness.db, notice, harness.context.clock.now());
  await harness.backend.runDueWork();
  expect((await rider.get('/notices')).body[0].body).toBe('<b>$1</b>\n🚌\ufffd');
  expect((await harness.devConsole.getMail(rider.email))[0]!.subject).toBe(
    'Aviso Bcc: other@example.com',
  );
  expect(await harness.devConsole.getMail('other@example.com')).toEqual([]);
});

test('an event that the feed repeats gives one notice', async () => {
  const rider = await harness.signIn();
  const id = randomUUID();
  for (let round = 0; round < 2; round++) {
    await enqueueNotice(id);
    await harness.backend.runDueWork();
  }
  expect((await rider.get('/notices')).body).toHaveLength(1);
});

test('a rider who signs up later does not get the notice', async () => {
  await enqueueNotice();
  await harness.backend.clock.advance(MINUTE_MS);
  const rider = await harness.signIn();
  await harness.backend.runDueWork();
  expect((await rider.get('/notices')).body).toEqual([]);
});

test('parallel workers reach each of 2,500 riders exactly once', async () => {
  await insertRiders(2500);
  await enqueueNotice();
  const sendMessage = vi.fn(async () => 'sent' as const);
  const context = { ...harness.context, messageSender: { sendMessage } };

  await Promise.all([1, 2].map(() => createWorker(context, NOTICE_TASKS).runDueWork()));

  const { rows } =
    await sql`SELECT count(*) AS notice_count, count(DISTINCT user_id) AS rider_count FROM notices`.execute(
      harness.db,
    );
  expect(rows).toEqual([{ noticeCount: 2500, riderCount: 2500 }]);
  expect(sendMessage).toHaveBeenCalledTimes(25);
});

test('a stalled broadcast holds up no sign-in code, top-up or personal notice', async () => {
  await insertRiders(500);
  await enqueueNotice();
  let resumeBroadcast = () => {};
  const stall = new Promise<'sent'>((resolve) => (resumeBroadcast = () => resolve('sent')));
  const { messageSender } = harness.context;
  const sendMessage = vi.fn<typeof messageSender.sendMessage>((message) =>
    message.subject === 'Diversion' ? stall : messageSender.sendMessage(message),
  );
  const worker = createWorker({ ...harness.context, messageSender: { sendMessage } }, NOTICE_TASKS);
  worker.start();
  onTestFinished(() => {
    resumeBroadcast();
    return worker.stop();
  });
  await waitUntil(async () => sendMessage.mock.calls.length > 0);

  const [holder, relative] = [await harness.signIn(), await harness.signIn()];
  const card = await holder.linkNewCard();
  await relative.linkCard(card.number);

  expect((await holder.buyTopUp(card)).state).toBe('pending_card');
  await waitUntil(async () => (await harness.devConsole.getMail(holder.email)).length > 1);
  expect((await harness.devConsole.getMail(holder.email))[0]!.subject).toBe(
    'Someone else linked your card',
  );
});
