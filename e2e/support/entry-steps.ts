import type { Locator, Page } from '@playwright/test';
import { newPhone } from '../../test-support/fixtures';
import { button, field } from './locators';

export async function fillIn(scope: Page | Locator, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await field(scope, name).fill(value);
}

export async function startAs(page: Page, role: 'Shop' | 'Sell' | 'Deliver'): Promise<void> {
  await page.goto('/');
  await button(page, new RegExp(`^${role}`)).click();
}

export async function askForCode(page: Page, phone: string): Promise<void> {
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
}

/** From the vendor's sign-in to the last step of registration, filled in and not yet sent. */
export async function fillRegistration(
  page: Page,
  email: string,
  storeName: string,
): Promise<void> {
  await button(page, 'Register your store').click();
  await field(page, 'Owner name').fill('Noor Haddad');
  await fillIn(page, { 'Phone number': newPhone(), 'E-mail': email, Password: 'a long password' });
  await button(page, 'Continue').click();
  await field(page, 'Store name').fill(storeName);
  await page.getByRole('radio', { name: 'Groceries' }).click();
  await button(page, 'Continue').click();
  await fillIn(page, { 'Street and number': '3 Mill Lane', Town: 'Sacramento', Postcode: '95814' });
}

export async function signOut(page: Page): Promise<void> {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

export async function chooseLogo(page: Page, buffer: Buffer): Promise<void> {
  await button(page, /^(Add a|Change) logo$/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from the library').click();
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}
