import { addCalendarDays, toCalendarDate } from '../../domain/calendarDate';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  continueToReview,
  expectHeading,
  getButton,
  getVisibleText,
  pressPay,
} from './support/purchaseSteps';

const PERSONALISED = { model: 'personalised', isPersonalised: true } as const;
const MONTHLY_PASS = { name: /^Monthly pass/ };

test('acceptance check 6: Pass on a non-personalised card', async ({ page, rider }) => {
  const card = await rider.linkNewCard();
  await page.goto(`/cards/${card.id}/top-up?kind=pass`);

  await expect(page.getByRole('tab', { name: 'Pass' })).toBeDisabled();
  await expect(page.getByRole('tab', { name: 'Wallet', selected: true })).toBeVisible();
  await expect(
    getVisibleText(page, 'Passes can be loaded only onto personalised cards.'),
  ).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 7: Child profile products', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ ...PERSONALISED, profileCode: 'child' });
  await page.goto(`/cards/${card.id}/top-up`);
  await page.getByRole('tab', { name: 'Pass' }).click();

  await expect(page.getByRole('radio')).toHaveText([
    /Child monthly pass/,
    /Child annual school pass/,
  ]);
  await expectAccessible(page);
});

test('an empty pass list says why', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ ...PERSONALISED, profileCode: 'other' });
  await page.goto(`/cards/${card.id}/top-up?kind=pass`);

  await expect(getVisibleText(page, 'none on sale for the Other profile')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('a free pass skips payment', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ ...PERSONALISED, profileCode: 'child' });
  await page.goto(`/cards/${card.id}/top-up?kind=pass`);
  await page.getByRole('radio', { name: 'Free' }).click();
  await continueToReview(page);
  await getButton(page, 'Get this pass').click();

  await expectHeading(page, 'Top-up confirmed');
  expect((await rider.get('/topups')).body).toMatchObject([
    { kind: 'pass', amountCents: 0, state: 'pending_card' },
  ]);
});

test('the review names the days at risk when a pass would outlive the card', async ({
  page,
  rider,
}) => {
  const passExpiry = addCalendarDays(toCalendarDate(new Date(), 'Europe/Madrid'), 2);
  const cardExpiry = addCalendarDays(passExpiry, 20);
  const card = await rider.linkNewCard({
    ...PERSONALISED,
    passProductId: 'monthly-general',
    passExpiry,
    cardExpiry,
  });
  await page.goto(`/cards/${card.id}/top-up?kind=pass`);
  await page.getByRole('radio', MONTHLY_PASS).click();
  await continueToReview(page);

  await expect(getVisibleText(page, 'you may lose the last 10 days of this pass')).toBeVisible();
  await expect(getButton(page, 'Pay €40.00')).toBeEnabled();
});

test('a price that changes during the review is shown before anything is charged', async ({
  page,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard(PERSONALISED);
  await rider.savePaymentMethod();
  await page.goto(`/cards/${card.id}/top-up?kind=pass`);
  await page.getByRole('radio', MONTHLY_PASS).click();
  await continueToReview(page);
  await expect(getButton(page, 'Pay €40.00')).toBeEnabled();
  await harness.devConsole.setProductPrice('monthly-general', 4200);
  await pressPay(page);

  await expect(page.getByRole('alert')).toContainText('The price of this pass has changed');
  await expect(getButton(page, 'Pay €42.00')).toBeEnabled();
  expect((await rider.get('/topups')).body).toEqual([]);
});

test('a second pass is refused at the review, with the reason', async ({ page, rider }) => {
  const card = await rider.linkNewCard(PERSONALISED);
  await rider.buyTopUp(card, { kind: 'pass', passProductId: 'monthly-general', amountCents: 4000 });
  await page.goto(`/cards/${card.id}/top-up?kind=pass`);
  await page.getByRole('radio', MONTHLY_PASS).click();
  await continueToReview(page);

  await expect(
    getVisibleText(page, 'This card already has a pass waiting to start.'),
  ).toBeVisible();
  await expect(getButton(page, 'Pay')).toBeDisabled();
});

test.describe('with the phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('pass dates are the dates of the operator’s calendar', async ({ page, rider }) => {
    const year = new Date().getFullYear() + 1;
    const card = await rider.linkNewCard({
      ...PERSONALISED,
      passProductId: 'monthly-general',
      passExpiry: `${year}-03-01`,
      cardExpiry: `${year}-12-31`,
    });
    await page.goto(`/cards/${card.id}/top-up?kind=pass`);
    await page.getByRole('radio', MONTHLY_PASS).click();
    await continueToReview(page);

    // Both New York and Madrid change their clocks between these dates.
    await expect(getVisibleText(page, `Starts2 Mar ${year}`)).toBeVisible();
    await expect(getVisibleText(page, `Last valid day31 Mar ${year}`)).toBeVisible();
  });
});
