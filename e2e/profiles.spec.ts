import { readFileSync } from 'node:fs';
import { checkScreen, expect, test } from './support';
import { chooseLogo, fillIn } from './support/entry-steps';
import { button, field } from './support/locators';

test('a customer changes their details and notifications, and asks for deletion', async ({
  market,
  openAs,
}) => {
  const customer = await market.customer({ name: '' });
  const page = await openAs(customer, '/shop/account');
  const name = 'Maria de los Ángeles Fernández-Villaverde y Rodríguez de Castro';
  await button(page, /^Name/).click();
  await fillIn(page, { Name: name, 'E-mail (optional)': 'maria@' });
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a valid e-mail address')).toBeVisible();
  await checkScreen(page, 'account-details');
  await field(page, 'E-mail (optional)').fill('maria@example.com');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();

  const notifications = page.getByRole('switch', { name: 'Notifications' });
  await notifications.click();
  await expect(notifications).not.toBeChecked();
  await button(page, 'Request data deletion').click();
  await button(page, 'Request deletion').click();
  await expect(page.getByText('Deletion requested')).toBeVisible();
  await checkScreen(page, 'account');
  expect(await customer.call('GET /me')).toMatchObject({
    name,
    email: 'maria@example.com',
    notificationsEnabled: false,
    deletionRequested: true,
  });
});

test('a save that fails offline keeps what was typed, and closing asks first', async ({
  market,
  openAs,
}) => {
  const page = await openAs(await market.customer(), '/shop/account');
  await button(page, /^Name/).click();
  await field(page, 'Name').fill('Jo Park');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Jo Park' })).toBeVisible();
});

test('a vendor edits the store, its logo and its address, and closes it', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const page = await openAs(vendor, '/sell/profile');
  const storeName = 'Haddad & Daughters Wholefoods, Bakery and Delicatessen';

  await button(page, /^Store details/).click();
  await fillIn(page, { 'Store name': storeName, 'Phone number': '12' });
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a full phone number')).toBeVisible();
  await checkScreen(page, 'store-details');
  await field(page, 'Phone number').fill('503 555 0142');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: storeName })).toBeVisible();

  await button(page, /^Pickup address/).click();
  await field(page, 'Street and number').fill('5 Mill Lane');
  await button(page, 'Save').click();
  await expect(button(page, /^Pickup address 5 Mill Lane/)).toBeVisible();

  const logo = readFileSync('mobile/assets/icon.png');
  await chooseLogo(page, Buffer.concat([logo, Buffer.alloc(5 * 1024 * 1024)]));
  await expect(page.getByText('A photo can be at most 5 MB')).toBeVisible();
  await chooseLogo(page, logo);
  await expect(button(page, 'Change logo')).toBeVisible();

  await page.getByRole('switch', { name: 'Open for orders' }).click();
  await expect(page.getByText('Customers can look, but cannot order')).toBeVisible();
  await checkScreen(page, 'store-profile');
  expect(await vendor.call('GET /vendor/store')).toMatchObject({
    storeName,
    phone: '+15035550142',
    isOpen: false,
    logoUrl: expect.stringContaining('/photos/'),
    pickupAddress: { line1: '5 Mill Lane', lat: 45.52 },
  });
});

test('a vendor changes their password and stays signed in', async ({ market, openAs }) => {
  const vendor = await market.vendor();
  const page = await openAs(vendor, '/sell/profile');
  const password = 'a brand new password';
  await button(page, 'Change password').click();
  await fillIn(page, { 'Current password': 'a guess', 'New password': password });
  await button(page, 'Save').click();
  await expect(page.getByText('This is not your current password')).toBeVisible();
  await checkScreen(page, 'store-password');
  await field(page, 'Current password').fill(vendor.password);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(page).toHaveURL('/sell/profile');
  const { user } = await market.guest.call('POST /auth/vendor/login', {
    body: { email: vendor.email, password },
  });
  expect(user.uid).toBe(vendor.id);
});
