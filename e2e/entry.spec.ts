import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { newPhone, STAND_IN_CODE } from '../test-support/fixtures';
import { checkScreen, expect, test } from './support';
import { askForCode, chooseLogo, fillIn, fillRegistration, startAs } from './support/entry-steps';
import { button, field } from './support/locators';

const heading = (page, name) => page.getByRole('heading', { name });

test('the chosen role is kept until it is changed', async ({ page }) => {
  await page.goto('/');
  await expect(heading(page, 'What brings you here?')).toBeVisible();
  await checkScreen(page, 'entry-roles');
  await button(page, /^Deliver/).click();
  await expect(heading(page, 'Sign in to deliver')).toBeVisible();
  await page.goto('/');
  await button(page, 'Change role').click();
  await button(page, /^Shop/).click();
  await expect(heading(page, 'Sign in to shop')).toBeVisible();
  await expect(page.getByText('This is a demo')).toBeVisible();
  expect(await page.getByText('No text is sent').innerText()).toMatch(/with the code 123456\.$/);
  await checkScreen(page, 'entry-phone');
});

test('a national number takes the chosen country, and mistakes are explained', async ({ page }) => {
  await startAs(page, 'Shop');
  await askForCode(page, '12');
  await expect(page.getByText('Enter a full phone number')).toHaveCount(1);

  await button(page, /^Country code/).click();
  await checkScreen(page, 'entry-countries');
  await page.getByRole('searchbox').fill('united k');
  await page.getByRole('radio', { name: /United Kingdom/ }).click();
  const subscriber = newPhone().slice(-6);
  await askForCode(page, `07911 ${subscriber}`);

  await field(page, 'Sign-in code').fill('000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await expect(field(page, 'Sign-in code')).toHaveValue('');
  await checkScreen(page, 'entry-code');
  await field(page, 'Sign-in code').fill(STAND_IN_CODE);
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText(`+447911${subscriber}`)).toBeVisible();
});

test("the resend timer runs for a minute, and then honours the server's wait", async ({ page }) => {
  await page.clock.install();
  await startAs(page, 'Shop');
  await askForCode(page, newPhone());
  await expect(button(page, /^Resend code in \d+ s$/)).toBeDisabled();

  // Only the phone's clock moves, so the server answers 429.
  await page.clock.fastForward(60_000);
  const refusal = page.waitForResponse('**/auth/otp/request');
  await button(page, 'Resend code').click();
  const { retryAfter } = await (await refusal).json();
  await expect(button(page, /^Resend code in \d+ s$/)).toBeDisabled();
  await page.clock.fastForward(retryAfter * 1000);
  await expect(button(page, 'Resend code')).toBeEnabled();
});

test('a code that was sent before a reload can still be entered', async ({ page, market }) => {
  const phone = newPhone();
  await market.guest.call('POST /auth/otp/request', { body: { phone } });
  await startAs(page, 'Shop');
  await askForCode(page, phone);
  await expect(button(page, /^Send code in/)).toBeDisabled();
  await button(page, 'I already have a code').click();
  await field(page, 'Sign-in code').fill(STAND_IN_CODE);
  await expect(page).toHaveURL('/shop');
});

test('an approved partner signs in', async ({ page, market }) => {
  const phone = newPhone();
  await market.sql(`INSERT INTO delivery_partners (phone, name, vehicle, status)
    VALUES ('${phone}', 'Sam Reyes', 'bike', 'approved')`);
  await startAs(page, 'Deliver');
  await askForCode(page, phone);
  await field(page, 'Sign-in code').fill(STAND_IN_CODE);
  await expect(page).toHaveURL('/deliver');
});

test('a vendor signs in, after a wrong password', async ({ page, market }) => {
  const vendor = await market.vendor();
  await startAs(page, 'Sell');
  await fillIn(page, { 'E-mail': vendor.email.toUpperCase(), Password: 'not the password' });
  await button(page, 'Sign in').click();
  await expect(page.getByText('The e-mail address or password is not right')).toBeVisible();
  await checkScreen(page, 'entry-vendor');
  await field(page, 'Password').fill(vendor.password);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/sell');
});

test('a vendor with a one-time password is asked for one of their own', async ({
  page,
  market,
}) => {
  const vendor = await market.vendor();
  const given = (await market.run(['reset-password', vendor.email])).stdout.trim();
  await startAs(page, 'Sell');
  await fillIn(page, { 'E-mail': vendor.email, Password: given });
  await button(page, 'Sign in').click();
  await expect(page.getByText('Choose a new password')).toBeVisible();
  await checkScreen(page, 'entry-one-time-password');

  await button(page, 'Change password').click();
  await fillIn(page, { 'Current password': given, 'New password': 'a password of my own' });
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(page.getByText('Choose a new password')).toHaveCount(0);
});

test('registration checks each step, and asks before it is abandoned', async ({ page }) => {
  await startAs(page, 'Sell');
  await button(page, 'Register your store').click();
  await field(page, 'Owner name').fill('Noor Haddad');
  await button(page, 'Continue').click();
  await expect(page.getByText('Use at least 10 characters')).toBeVisible();
  await checkScreen(page, 'entry-register-owner');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Owner name')).toHaveValue('Noor Haddad');
});

test('a taken e-mail returns to its step with nothing lost, and approval arrives live', async ({
  page,
  market,
}) => {
  const taken = (await market.vendor()).email;
  const storeName = `Corner shop ${randomUUID().slice(0, 8)}`;
  await startAs(page, 'Sell');
  await fillRegistration(page, taken, storeName);
  await chooseLogo(page, readFileSync('mobile/assets/icon.png'));
  await expect(button(page, 'Change logo')).toBeVisible();
  await checkScreen(page, 'entry-register-pickup');
  await button(page, 'Submit for approval').click();

  await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'E-mail').fill(`new-${taken}`);
  await button(page, 'Continue').click();
  await expect(field(page, 'Store name')).toHaveValue(storeName);
  await checkScreen(page, 'entry-register-store');
  await button(page, 'Continue').click();
  await button(page, 'Submit for approval').click();

  await expect(heading(page, 'Awaiting approval')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Store logo' })).toHaveAttribute('src', /\/photos\//);
  await checkScreen(page, 'entry-awaiting-approval');
  await market.sql(await page.getByText(/^UPDATE vendors/).innerText());
  await expect(page).toHaveURL('/sell');
});

test('an address that leads nowhere offers a way back', async ({ page }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByText('This page does not exist')).toBeVisible();
  await checkScreen(page, 'not-found');
  await button(page, 'Go to the start').click();
  await expect(page.getByText('What brings you here?')).toBeVisible();
});
