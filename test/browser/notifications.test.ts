import { DAY_MINUTES, getRelativeDate } from '../support/scenarios';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { linkCardWithPass } from './support/passCard';

test('a notice reaches the open app, and opening it marks it read', async ({
  page,
  harness,
  rider,
}) => {
  await page.goto('/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await expect.poll(async () => (await rider.get('/me')).body.pushToken).not.toBeNull();

  await harness.devConsole.sendNotice('Line 4 diverted', 'Use the stop at <b>Plaza Mayor</b>.');
  await harness.devConsole.advanceClock(0);
  await expect(page.getByRole('tab', { name: 'Notifications, 1 unread' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Unread, Line 4 diverted/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Use the stop at <b>Plaza Mayor</b>.');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: /^Line 4 diverted/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
});

test('marking all read covers the pages that are not loaded yet', async ({
  page,
  harness,
  rider,
}) => {
  for (let index = 1; index <= 35; index++)
    await harness.devConsole.sendNotice(`Notice ${index}`, 'Timetable change');
  await harness.devConsole.advanceClock(0);
  const oldestNotice = (await rider.get('/notices')).body.at(-1);
  await page.goto('/notifications');

  await page.getByRole('tab', { name: 'Unread', exact: true }).click();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();

  await page.getByRole('tab', { name: 'All' }).click();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(
      await page.getByRole('button', { name: new RegExp(`^${oldestNotice.title},`) }).count(),
    ).toBe(1);
  }).toPass({ intervals: [100], timeout: 15_000 });
});

test('a low-balance alert reaches the inbox and links to the card', async ({
  page,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 800 });
  await page.goto(`/cards/${card.id}`);
  await page.getByRole('button', { name: 'Low-balance alert, Off' }).click();
  await page.getByRole('textbox').fill('7');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await harness.devConsole.ride(card.number, 140);
  await harness.devConsole.advanceClock(0);
  await page.goto('/notifications');
  await page.getByRole('button', { name: /^Unread, Low balance.*€6\.60/ }).click();
  await page.getByRole('button', { name: 'Open the card' }).click();

  await expect(page.getByRole('button', { name: 'Low-balance alert, Below €7' })).toBeVisible();
});

test('each reminder reaches the inbox once', async ({ page, harness, rider }) => {
  await linkCardWithPass(harness, rider, 3);
  const expiringCard = await rider.linkNewCard({ cardExpiry: await getRelativeDate(harness, 20) });
  await rider.buyTopUp(expiringCard);
  await harness.devConsole.advanceClock(DAY_MINUTES);
  await harness.devConsole.ride(expiringCard.number);
  await harness.devConsole.advanceClock(DAY_MINUTES);
  await page.goto('/notifications');

  for (const title of [
    'Your pass ends soon',
    'Your transit card expires soon',
    'Your top-up is on the card',
  ]) {
    await expect(page.getByRole('button', { name: title })).toHaveCount(1);
  }
});

test('each type of notice has its own toggle', async ({ page, rider }) => {
  await page.goto('/notifications');

  await page.getByRole('switch', { name: 'Service notices' }).click();

  await expect
    .poll(async () => (await rider.get('/me')).body)
    .toMatchObject({ notifyService: false, notifyAutoRecharge: true });
  await expect(page.getByRole('switch', { name: 'Service notices' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Auto-recharge alerts' })).toBeChecked();
});

test('a denied push permission shows a banner until it is granted', async ({
  page,
  harness,
  rider,
}) => {
  await harness.devConsole.updatePhone('default', { pushPermission: 'denied' });
  await page.goto('/notifications');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect((await rider.get('/me')).body.pushToken).toBeNull();

  await harness.devConsole.updatePhone('default', { pushPermission: 'granted' });
  await page.locator('body').dispatchEvent('visibilitychange');

  await expect(page.getByText('Push notifications are off')).toBeHidden();
});
