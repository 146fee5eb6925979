import { groupCardDigits } from '../../domain/cardNumber';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  chooseLinkMethod,
  confirmLink,
  dropReplies,
  expectHeading,
  getButton,
  getVisibleText,
} from './support/purchaseSteps';

const NUMBER_FIELD = { name: 'Card number' };

test('acceptance check 2: Manual linking', async ({ page, harness, rider }) => {
  const { number } = await harness.devConsole.issueCard({
    walletBalanceCents: 750,
    profileCode: 'youth',
  });
  await page.goto('/');
  await getVisibleText(page, /^Link a card$/).click();
  await page.getByRole('button', { name: 'Type the number' }).click();
  await page.getByRole('textbox', NUMBER_FIELD).pressSequentially(number);
  await getButton(page, 'Continue').click();
  await page.getByLabel('Alias (optional)').fill(' Lucía 🚌 ');
  await expectAccessible(page);
  await confirmLink(page);

  const cardRow = getButton(page, /^Lucía 🚌/);
  for (const text of ['€7.50', 'Youth', 'Active']) await expect(cardRow).toContainText(text);
  expect((await rider.get('/cards')).body).toMatchObject([
    { number, alias: 'Lucía 🚌', linkMethod: 'manual' },
  ]);
});

test('acceptance check 3: Bad number', async ({ page, harness, rider }) => {
  const { number } = await harness.devConsole.issueCard();
  const wrongCheckDigit = (Number(number.at(-1)) + 1) % 10;
  await chooseLinkMethod(page, 'Type the number');
  await page.getByRole('textbox', NUMBER_FIELD).fill(number.slice(0, -1) + wrongCheckDigit);
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('alert')).toContainText('That number isn’t valid');
  await expectAccessible(page);
  expect((await rider.get('/cards')).body).toEqual([]);
});

test('acceptance check 4: Duplicate card', async ({ page, rider }) => {
  const { number } = await rider.linkNewCard();
  await chooseLinkMethod(page, 'Type the number');
  await page.getByRole('textbox', NUMBER_FIELD).fill(number);
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('alert')).toHaveText('Card already linked');
  expect((await rider.get('/cards')).body).toHaveLength(1);
});

test('a pasted number is kept whole, and its error names the cause', async ({
  page,
  harness,
  rider: _rider,
}) => {
  const { number } = await harness.devConsole.issueCard();
  await chooseLinkMethod(page, 'Type the number');
  const field = page.getByRole('textbox', NUMBER_FIELD);

  await field.fill(`${number}7`);
  await expect(page.getByRole('alert')).toHaveText('A card number has 12 digits, and this has 13.');
  await field.fill(`O${number.slice(1)}`);
  await expect(page.getByRole('alert')).toHaveText('A card number has only digits.');
  await field.fill(`\u200E ${groupCardDigits(number).replaceAll(' ', ' – ')}\u00A0`);
  await expect(field).toHaveValue(groupCardDigits(number));
  await field.press('Enter');
  await expectHeading(page, 'Confirm your card');
});

test('confirming again after a lost reply links the card once', async ({
  page,
  harness,
  rider,
}) => {
  const { number } = await harness.devConsole.issueCard();
  await chooseLinkMethod(page, 'Type the number');
  await page.getByRole('textbox', NUMBER_FIELD).fill(number);
  await getButton(page, 'Continue').click();
  await expectHeading(page, 'Confirm your card');
  await dropReplies(page, '**/api/cards', { times: 1 });
  await getButton(page, 'Link card').click();
  await expect(page.getByRole('alert')).toContainText('taking too long to answer');

  await confirmLink(page);
  expect((await rider.get('/cards')).body).toMatchObject([{ number }]);
});

test('a card is linked by NFC', async ({ page, harness, rider }) => {
  const { number } = await harness.devConsole.issueCard();
  await chooseLinkMethod(page, 'Tap the card');
  await expect(getVisibleText(page, 'Waiting for your card')).toBeVisible();
  await expectAccessible(page);
  await harness.devConsole.updatePhone('default', { cardNumber: number });
  await confirmLink(page);

  expect((await rider.get('/cards')).body).toMatchObject([{ number, linkMethod: 'nfc' }]);
});

test('a phone that is not approved is not offered linking by NFC', async ({
  page,
  harness,
  rider: _rider,
}) => {
  await harness.devConsole.updatePhone('default', { model: 'Unlisted phone' });
  await page.goto('/link-card');

  await expect(page.getByRole('button', { name: 'Scan the QR code' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tap the card' })).toBeHidden();
  await expectAccessible(page);
});

test('an account with 20 cards is told so before it enters a number', async ({ page, rider }) => {
  await Promise.all(Array.from({ length: 20 }, () => rider.linkNewCard()));

  await page.goto('/link-card');

  await expect(page.getByText('You’ve linked 20 cards')).toBeVisible();
});
