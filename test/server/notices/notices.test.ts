import { beforeEach, describe, expect, test, vi } from 'vitest';
import type { Card } from '../../../domain/schemas/cards';
import type { Notice } from '../../../domain/schemas/notices';
import type { PushSender } from '../../../server/gateways/senders';
import { createNotice } from '../../../server/notices/createNotice';
import type { NoticeContent } from '../../../server/notices/noticeContent';
import type { Rider } from '../../support/rider';
import { setUpBackend } from '../../support/setUpBackend';

const sendPush = vi.fn<PushSender['sendPush']>(async () => {});
const harness = setUpBackend({
  mapDependencies: (dependencies) => ({ ...dependencies, pushSender: { sendPush } }),
});
const LOW_BALANCE: NoticeContent = { kind: 'low_balance', balanceCents: 100 };
const LIMIT_REACHED: NoticeContent = { kind: 'monthly_limit_reached', limitCents: 3000 };
let rider: Rider;
let card: Card;

beforeEach(async () => {
  rider = await harness.signIn();
  card = await rider.linkNewCard({ alias: 'Ana' });
  await harness.db.deleteFrom('notices').execute();
  sendPush.mockClear();
});

async function addNotice(content: NoticeContent, eventKey?: string) {
  await createNotice(
    harness.db,
    { userId: rider.user.id, linkId: card.id, content, eventKey },
    harness.context.clock.now(),
  );
}

async function addNotices(count: number) {
  for (let index = 1; index <= count; index++)
    await addNotice({ kind: 'low_balance', balanceCents: index });
}

const listNotices = async (query = ''): Promise<Notice[]> =>
  (await rider.get(`/notices${query}`)).body;
const getUnreadCount = async () => (await rider.get('/overview')).body.unreadNoticeCount;

describe('the inbox', () => {
  test('it is paged, newest first', async () => {
    await addNotices(3);
    const firstPage = await listNotices('?limit=2');
    const secondPage = await listNotices(`?limit=2&before=${firstPage[1]!.id}`);
    const amounts = [...firstPage, ...secondPage].map(({ body }) => /€0\.\d+/.exec(body)?.[0]);
    expect(amounts).toEqual(['€0.03', '€0.02', '€0.01']);
  });

  test('an event gives one notice', async () => {
    await Promise.all([addNotice(LOW_BALANCE, 'event'), addNotice(LOW_BALANCE, 'event')]);
    expect(await listNotices()).toHaveLength(1);
  });

  test('a notice that is marked as read leaves the unread list', async () => {
    await addNotices(2);
    const [newest, oldest] = await listNotices();
    expect((await rider.patch(`/notices/${newest!.id}`, { read: true })).body).toEqual({
      ...newest,
      read: true,
    });
    expect(await listNotices('?unread=true')).toEqual([oldest]);
  });

  test('the unread count stops at 100, and marking all as read clears it', async () => {
    await addNotices(101);
    expect(await getUnreadCount()).toBe(100);
    await rider.post('/notices/read-all');
    expect(await getUnreadCount()).toBe(0);
  });

  test('it follows a change of language', async () => {
    await addNotice(LOW_BALANCE);
    await rider.patch('/me', { language: 'es' });
    expect(await listNotices()).toMatchObject([{ title: 'Saldo bajo', cardId: card.id }]);
  });

  test('a notice still names an unlinked card, but no longer links to it', async () => {
    await addNotice(LOW_BALANCE);
    await rider.delete(`/cards/${card.id}`);
    expect(await listNotices()).toMatchObject([
      { body: expect.stringContaining('Ana'), cardId: null },
    ]);
  });
});

describe('delivery', () => {
  beforeEach(async () => {
    await rider.put('/me/push-token', { pushToken: 'phone' });
  });

  /** Runs the work that is due in `minutes`, and returns the titles delivered so far. */
  async function getDeliveriesAfter(minutes: number) {
    await harness.devConsole.advanceClock(minutes);
    const subjects = (await harness.devConsole.getMail(rider.email)).map(({ subject }) => subject);
    return {
      mailed: subjects.filter((subject) => !subject.includes('sign-in code')),
      pushed: sendPush.mock.calls.map(([, notice]) => notice.title),
    };
  }

  test('a notice is mailed and pushed once, in the language of the account', async () => {
    await rider.patch('/me', { language: 'es' });
    await addNotice(LOW_BALANCE);
    await getDeliveriesAfter(0);
    expect(await getDeliveriesAfter(60)).toEqual({
      mailed: ['Saldo bajo'],
      pushed: ['Saldo bajo'],
    });
    expect(sendPush).toHaveBeenCalledWith('phone', (await listNotices())[0]);
  });

  test.each([
    ['notifyService', 'Monthly limit reached'],
    ['notifyAutoRecharge', 'Low balance'],
  ])('with %s off only "%s" is sent, and the inbox gets both', async (toggle, title) => {
    await rider.put('/me/notification-settings', { [toggle]: false });
    await addNotice(LOW_BALANCE);
    await addNotice(LIMIT_REACHED);
    expect(await getDeliveriesAfter(0)).toEqual({ mailed: [title], pushed: [title] });
    expect(await listNotices()).toHaveLength(2);
  });

  test('a mail outage neither delays nor repeats the push', async () => {
    await harness.devConsole.setFaults({ mail: 'down' });
    await addNotice(LOW_BALANCE);
    expect(await getDeliveriesAfter(0)).toEqual({ mailed: [], pushed: ['Low balance'] });
    await harness.devConsole.setFaults({});
    expect(await getDeliveriesAfter(2)).toEqual({
      mailed: ['Low balance'],
      pushed: ['Low balance'],
    });
  });

  test('a failed push is retried with no second mail', async () => {
    sendPush.mockRejectedValueOnce(new Error('the push service is down'));
    await addNotice(LOW_BALANCE);
    await getDeliveriesAfter(0);
    expect((await getDeliveriesAfter(2)).mailed).toEqual(['Low balance']);
    expect(sendPush).toHaveBeenCalledTimes(2);
  });

  test('the delay between retries grows with the outage', async () => {
    await harness.devConsole.setFaults({ mail: 'down' });
    await addNotice(LOW_BALANCE);
    await getDeliveriesAfter(20);
    await harness.devConsole.setFaults({});
    expect((await getDeliveriesAfter(9)).mailed).toEqual([]);
    expect((await getDeliveriesAfter(2)).mailed).toEqual(['Low balance']);
  });

  test('retries end after three days', async () => {
    await harness.devConsole.setFaults({ mail: 'down' });
    await addNotice(LOW_BALANCE);
    await getDeliveriesAfter(3 * 24 * 60);
    await harness.devConsole.setFaults({});
    expect((await getDeliveriesAfter(60)).mailed).toEqual([]);
  });

  test('a queued push does not reach a phone that has signed out', async () => {
    await addNotice(LOW_BALANCE);
    await rider.post('/auth/sign-out');
    expect(await getDeliveriesAfter(0)).toEqual({ mailed: ['Low balance'], pushed: [] });
  });
});
