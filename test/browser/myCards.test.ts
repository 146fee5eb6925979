import { addCalendarDays, toCalendarDate } from '../../domain/calendarDate';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { recordApiRequests } from './support/network';

const PASS_FIELDS = {
  model: 'personalised',
  isPersonalised: true,
  passProductId: 'monthly-general',
} as const;

test('opening the app reads twice, and an idle minute sends nothing', async ({ page, rider }) => {
  await rider.linkNewCard({ walletBalanceCents: 300 });
  const pushRegistration = page.waitForResponse('**/me/push-token');
  await page.goto('/');
  await pushRegistration;
  await expect(page.getByText('About 2 rides')).toBeVisible();

  await page.clock.install();
  const requests = recordApiRequests(page);
  const responses = ['**/api/cards', '**/api/overview'].map((url) => page.waitForResponse(url));
  await page.reload();
  for (const response of responses) await (await response).finished();
  await expect(page.getByText('About 2 rides')).toBeVisible();
  await page.clock.runFor('01:00');
  expect(requests.sort()).toEqual(['GET /cards', 'GET /overview']);
});

test('My Cards reloads when it regains focus', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 1000 });
  await page.goto('/');
  await expect(page.getByText('€10.00')).toBeVisible();
  await page.getByRole('tab', { name: 'Receipts' }).click();

  await harness.devConsole.ride(card.number, 140);
  await harness.devConsole.advanceClock(0);
  await page.getByRole('tab', { name: 'Cards' }).click();
  await expect(page.getByText('€8.60')).toBeVisible();
  await expect(page.getByText('About 6 rides')).toBeVisible();
});

test('My Cards is out of the keyboard’s reach behind another tab', async ({ page, rider }) => {
  await page.goto('/');
  await expect(page.getByText('No cards linked yet')).toBeVisible();
  await page.getByRole('button', { name: 'Open your account' }).click();

  await expect(page.getByText(rider.email)).toBeVisible();
  await expect(page.getByText('Link a card')).toBeHidden();
});

test('a render error shows the crash screen, which can retry', async ({
  page,
  rider,
  consoleErrors,
}) => {
  await rider.linkNewCard({ walletBalanceCents: 300 });
  await page.route(
    '**/api/cards',
    (route) => route.fulfill({ json: [{ lastSyncedAt: 'never' }] }),
    { times: 1 },
  );
  await page.goto('/');
  await expect(page.getByText('This screen couldn’t be shown')).toBeVisible();

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('€3.00')).toBeVisible();
  expect(consoleErrors.splice(0)).not.toEqual([]);
});

test('the attention line names the most urgent card and opens its fix', async ({ page, rider }) => {
  const tomorrow = addCalendarDays(toCalendarDate(new Date(), 'Europe/Madrid'), 1);
  const passCard = await rider.linkNewCard({ ...PASS_FIELDS, alias: 'Ana', passExpiry: tomorrow });
  const emptyCard = await rider.linkNewCard({ alias: 'Leo', walletBalanceCents: 50 });
  await page.goto('/');
  await expect(page.getByText('Leo doesn’t have enough for a ride.')).toBeVisible();
  await expect(page.getByText('Also check: Ana')).toBeVisible();
  await expectAccessible(page);

  await rider.buyTopUp(emptyCard);
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText('The pass on Ana ends tomorrow.')).toBeVisible();
  await page.getByRole('button', { name: 'Renew' }).click();
  await expect(page).toHaveURL(`/cards/${passCard.id}/top-up?kind=pass`);
});

test.describe('with the phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a pass expiry reads as the operator’s calendar date', async ({ page, rider }) => {
    await rider.linkNewCard({ ...PASS_FIELDS, passExpiry: '2099-03-01' });
    await page.goto('/');
    await expect(page.getByText('until 1 Mar 2099')).toBeVisible();
  });
});
