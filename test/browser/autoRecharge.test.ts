import { enableAutoRecharge, putAutoRecharge } from '../support/scenarios';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const THRESHOLD_FIELD = { name: 'When the balance is below' };
const TOP_UP_FIELD = { name: 'Top up by' };

test('acceptance check 9: Auto-recharge', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard({ alias: 'Ana', walletBalanceCents: 800 });
  await rider.savePaymentMethod();
  await page.goto('/');
  await page.getByRole('button', { name: /^Ana\. Balance/ }).click();
  await page.getByRole('button', { name: 'Auto-recharge, Off' }).click();
  await page.getByRole('switch', { name: 'Auto-recharge' }).click();
  await page.getByRole('textbox', THRESHOLD_FIELD).fill('5');
  await page.getByRole('textbox', TOP_UP_FIELD).fill('10,00 €');
  await expect(
    page.getByText('When the balance falls below €5, we’ll charge €10 to Visa •••• 4242'),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Auto-recharge, On' })).toBeVisible();

  await harness.devConsole.updateCard(card.number, { walletBalanceCents: 400 });
  await page.getByRole('button', { name: 'Refresh', exact: true }).click();
  await expect(page.getByRole('button', { name: /^\+€10\.00 pending/ })).toBeVisible();

  // The ride loads the top-up and leaves €4 again, so only the 24 h limit prevents a second one.
  await harness.devConsole.advanceClock(120);
  await harness.devConsole.ride(card.number, 1000);
  await page.getByRole('button', { name: 'Refresh', exact: true }).click();
  await expect(
    page.getByRole('button', { name: /^Auto-recharge, €10\.00.*Applied/ }),
  ).toBeVisible();
  await harness.devConsole.advanceClock(0);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Notifications' }).click();
  await expect(page.getByRole('button', { name: /Auto-recharge of €10\.00 made/ })).toHaveCount(1);
  expect((await rider.get('/topups')).body).toHaveLength(1);
  expect((await harness.devConsole.getBooks(card.number)).capturedCents).toBe(1000);
});

test('a rule that fires at once says so before it is saved', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  await rider.savePaymentMethod();
  await page.goto(`/cards/${card.id}`);
  await page.getByRole('button', { name: 'Auto-recharge, Off' }).click();

  await page.getByRole('switch').click();
  await expect(page.getByText('so we’ll charge €10 as soon as you save')).toBeVisible();
  await page.getByRole('button', { name: 'Save and pay €10 now' }).click();

  await expect(page.getByRole('button', { name: /^\+€10\.00 pending/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Auto-recharge, €10\.00/ })).toBeVisible();
});

test('the threshold must leave room for the top-up under the cap', async ({ page, rider }) => {
  const card = await rider.linkNewCard();
  await rider.savePaymentMethod();
  await page.goto(`/cards/${card.id}/auto-recharge`);
  const capError = page.getByRole('alert').filter({ hasText: 'must be under €150' });

  await page.getByRole('switch').click();
  await page.getByRole('textbox', THRESHOLD_FIELD).fill('140');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(capError).toBeVisible();
  expect((await rider.getCard(card.id)).autoRecharge.status).toBe('off');

  await page.getByRole('textbox', TOP_UP_FIELD).fill('5');
  await expect(capError).toBeHidden();
});

test('the form survives adding a payment method', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 2000 });
  await page.goto(`/cards/${card.id}/auto-recharge`);
  await page.getByRole('switch').click();
  await page.getByRole('textbox', THRESHOLD_FIELD).fill('7,50');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Add a payment method first.');

  await page.getByRole('button', { name: 'Add a payment method' }).click();
  await page.getByRole('button', { name: 'Save card' }).click();
  await expect(page.getByRole('radio', { name: /^Visa •••• 4242/ })).toBeChecked();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Auto-recharge, On' })).toBeVisible();
  expect((await rider.get(`/cards/${card.id}/auto-recharge`)).body.thresholdCents).toBe(750);
});

test('leaving with a switched-off but unsaved rule asks first', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 2000 });
  await enableAutoRecharge(rider, card);
  await page.goto(`/cards/${card.id}`);
  await page.getByRole('button', { name: 'Auto-recharge, On' }).click();

  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('switch')).not.toBeChecked();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard changes' }).click();
  await expect(page.getByRole('button', { name: 'Auto-recharge, On' })).toBeVisible();
});

test('an invalid amount does not prevent turning a rule off', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 2000 });
  await enableAutoRecharge(rider, card);
  await page.goto(`/cards/${card.id}/auto-recharge`);

  await page.getByRole('textbox', TOP_UP_FIELD).clear();
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Auto-recharge, Off' })).toBeVisible();
});

test('a paused rule shows its reason and resumes with another method', async ({
  page,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  const decliningMethod = await rider.savePaymentMethod('declines_later');
  await rider.savePaymentMethod('mastercard');
  await putAutoRecharge(rider, card, { paymentMethodId: decliningMethod.id });
  await harness.devConsole.advanceClock(0);
  await page.goto(`/cards/${card.id}`);

  await page.getByRole('button', { name: 'Auto-recharge, Paused' }).click();
  await expect(page.getByText('Your bank declined the last payment. Choose another')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('radio', { name: /^Mastercard/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Auto-recharge, On' })).toBeVisible();
});

test('a monthly limit pauses the rule when it is reached', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  await rider.savePaymentMethod();
  await page.goto(`/cards/${card.id}/auto-recharge`);
  await page.getByRole('switch').click();
  await page.getByRole('textbox', { name: 'Monthly limit' }).fill('15');
  await expect(page.getByText('up to €15 a month')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Card details' })).toBeVisible();

  await harness.devConsole.advanceClock(0);
  await page.getByRole('button', { name: 'Refresh', exact: true }).click();
  await page.getByRole('button', { name: 'Auto-recharge, Paused' }).click();
  await expect(page.getByText('It resumes next month, or when you raise the limit.')).toBeVisible();
  await expect(page.getByText('€10 charged automatically so far this month.')).toBeVisible();
});

test('only the holder is offered to replace the rule of another account', async ({
  page,
  harness,
  rider,
}) => {
  const holder = await harness.signIn();
  const holderCard = await holder.linkNewCard({ walletBalanceCents: 2000 });
  await enableAutoRecharge(holder, holderCard);
  const card = await rider.linkCard(holderCard.number);
  await page.goto(`/cards/${card.id}`);

  await page.getByRole('button', { name: 'Auto-recharge, Set up by another account' }).click();

  await expect(page.getByText('Only the card’s holder can take it over.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toHaveCount(0);
});
