import { groupCardDigits } from '../../domain/cardNumber';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';

test('acceptance check 12: Physical card tabs', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 2000 });
  for (const euros of [5, 6, 7, 8]) await harness.devConsole.loadAtKiosk(card.number, euros * 100);
  for (let rideCount = 0; rideCount < 8; rideCount++) await harness.devConsole.ride(card.number);
  await page.goto(`/cards/${card.id}`);

  await page.getByRole('tab', { name: 'Trips' }).click();
  await expect(page.getByRole('list', { name: 'Trips' }).getByRole('listitem')).toHaveCount(6);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Card top-ups' }).click();
  await expect(page.getByRole('list', { name: 'Card top-ups' }).getByRole('listitem')).toHaveText([
    /Kiosk.*\+€8\.00/,
    /Kiosk.*\+€7\.00/,
    /Kiosk.*\+€6\.00/,
  ]);
});

test('a card that is not physical has no history tabs', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ isPhysical: false, model: 'qr' });
  await page.goto(`/cards/${card.id}`);

  await expect(page.getByRole('heading', { name: 'App top-ups' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a pending top-up is listed apart from the balance', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 300, cardExpiry: '2099-03-31' });
  await rider.buyTopUp(card);
  await page.goto(`/cards/${card.id}`);

  for (const fact of [groupCardDigits(card.number), '€3.00', '31 Mar 2099', '+€10.00']) {
    await expect(page.getByText(fact, { exact: true })).toBeVisible();
  }
  await expectAccessible(page);
  await page.getByText('applies on next bus use, about 1 h', { exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Where is my money?' })).toBeVisible();
});

test('Top up is disabled with the reason', async ({ page, harness, rider }) => {
  const card = await rider.linkNewCard();
  const topUpButton = page.getByRole('button', { name: 'Top up', exact: true });
  await page.goto(`/cards/${card.id}`);
  await expect(topUpButton).toBeEnabled();

  await setAirplaneMode(page, true);
  await expect(page.getByText('Offline. You can top up again')).toBeVisible();
  await expect(topUpButton).toBeDisabled();

  await harness.devConsole.updateCard(card.number, { status: 'blocked' });
  await harness.devConsole.advanceClock(0);
  await setAirplaneMode(page, false);
  await expect(page.getByText('This card is blocked.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get help' })).toBeVisible();
  await expect(topUpButton).toBeDisabled();
});

test('renaming keeps a name that is too long until it is corrected', async ({ page, rider }) => {
  await rider.linkNewCard({ alias: 'Old name' });
  await page.goto('/');
  await page.getByRole('button', { name: /^Old name/ }).click();
  await page.getByRole('button', { name: 'Rename' }).click();

  const nameField = page.getByRole('textbox', { name: 'Alias' });
  await expect(nameField).toBeFocused();
  await nameField.fill('x'.repeat(41));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'Use 40 characters or fewer.',
  );
  await expect(nameField).toHaveValue('x'.repeat(41));
  await expectAccessible(page);

  await nameField.fill('  Leo 🚌 ');
  await nameField.press('Enter');
  await expect(page.getByRole('button', { name: 'Rename' })).toBeFocused();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Leo 🚌\. Balance/ })).toBeVisible();
});

test('unlinking a card keeps its receipts', async ({ page, rider }) => {
  const card = await rider.linkNewCard();
  await rider.buyTopUp(card);
  await page.goto(`/cards/${card.id}`);

  await page.getByRole('button', { name: 'Unlink' }).click();
  await expect(page.getByRole('dialog')).toContainText('already paid will still reach the card');
  await page.getByRole('button', { name: 'Unlink card' }).click();

  await expect(page.getByText('No cards linked yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Receipts' }).click();
  await expect(page.getByRole('button', { name: /^Wallet top-up, €10\.00/ })).toBeVisible();
});

test('a double tap opens a dialog without answering it', async ({ page, rider }) => {
  const card = await rider.linkNewCard();
  await page.clock.install();
  await page.goto(`/cards/${card.id}`);
  const unlinkButton = page.getByRole('button', { name: 'Unlink' });
  await unlinkButton.scrollIntoViewIfNeeded();
  await page.clock.pauseAt(Date.now() + 5_000);

  await unlinkButton.dblclick();

  await expect(page.getByRole('dialog')).toContainText('Unlink this card?');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeEnabled();
});
