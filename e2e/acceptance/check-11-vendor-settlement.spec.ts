import { checkScreen, expect, test } from '../support';
import { shown } from '../support/locators';

test('check 11: orders of 1000 and 2000 at 10% settle as gross 3000, commission 300, net 2700', async ({
  market,
  openAs,
}) => {
  const [vendor, customer, partner] = await Promise.all([
    market.vendor(),
    market.customer(),
    market.partner(),
  ]);
  const phone = await openAs(vendor, '/sell/money');
  await expect(shown(phone, 'No settlements yet')).toBeVisible();
  await checkScreen(phone, 'vendor-money-empty');

  const product = await market.product(vendor, { price: 1000 });
  for (const qty of [1, 2]) {
    const order = await market.order(customer, [[product, qty]]);
    await market.advance(order, 'delivered', { customer, vendor, partner });
  }

  const settlement = phone.getByRole('button', { name: '2 orders' });
  await expect(settlement).toContainText(/Pending.*Gross\$30\.00Commission\$3\.00Net\$27\.00/);
  await checkScreen(phone, 'vendor-money');

  await settlement.click();
  await expect(shown(phone, '$10.00 less $1.00 commission')).toBeVisible();
  await expect(shown(phone, '$20.00 less $2.00 commission')).toBeVisible();
  await market.sql(
    `UPDATE settlements SET status = 'paid' WHERE payee_id = '${vendor.id}' AND net = 2700`,
  );
  await expect(shown(phone, /Paid on/).last()).toBeVisible();
  await checkScreen(phone, 'vendor-settlement');
});
