import { expect, type Page } from '@playwright/test';

/** Goes from Welcome to the code screen. */
export async function requestCode(page: Page, email: string) {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeFocused();
}

/** Goes from Welcome to My Cards with the code that the server mails. */
export async function signInByEmail(
  page: Page,
  devConsole: { waitForSignInCode(email: string): Promise<string> },
  email: string,
) {
  await requestCode(page, email);
  await page.keyboard.type(await devConsole.waitForSignInCode(email));
  await expect(page.getByRole('heading', { name: 'My Cards' })).toBeVisible();
}
