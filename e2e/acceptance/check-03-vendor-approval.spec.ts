import { randomUUID } from 'node:crypto';
import { expect, test } from '../support';
import { fillRegistration, startAs } from '../support/entry-steps';
import { button } from '../support/locators';

test('check 3: a new vendor awaits approval, then reopens the app on the Dashboard', async ({
  page,
  market,
}) => {
  const storeName = `Store ${randomUUID()}`;
  await startAs(page, 'Sell');
  await fillRegistration(page, `${randomUUID()}@example.com`, storeName);
  await button(page, 'Submit for approval').click();
  await expect(page.getByRole('heading', { name: 'Awaiting approval' })).toBeVisible();

  await page.goto('/sell/products');
  await expect(page.getByRole('heading', { name: 'Awaiting approval' })).toBeVisible();

  await page.goto('about:blank');
  await market.sql(`UPDATE vendors SET status = 'approved' WHERE store_name = '${storeName}'`);
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
