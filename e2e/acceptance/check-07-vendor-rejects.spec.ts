import { placedOrder, reachedStep } from '../orders/steps';
import { stockOf } from '../shop/steps';
import { checkScreen, expect, test } from '../support';
import { button, shown } from '../support/locators';

test('check 7: a rejected order notifies the customer and restores the stock', async ({
  market,
  openAs,
}) => {
  const { vendor, customer, honey, order } = await placedOrder(market);
  expect(await stockOf(vendor, honey)).toBe(8);
  const buyer = await openAs(customer, `/shop/order/${order.id}`);
  await expect(shown(buyer, 'Waiting for the store to accept')).toBeVisible();
  const seller = await openAs(vendor, '/sell/orders');

  await seller.getByRole('button', { name: `#${order.number}` }).click();
  await button(seller, 'Reject').click();
  await button(seller, 'Reject order').click();
  await expect(shown(seller, 'Fill this in')).toBeVisible();
  await seller.getByRole('radio', { name: 'Closing soon' }).click();
  await checkScreen(seller, 'vendor-reject');
  await button(seller, 'Reject order').click();

  await expect(
    shown(buyer, `Your order from ${vendor.storeName} was rejected: Closing soon`),
  ).toBeVisible();
  await expect(reachedStep(buyer, 'Rejected')).toContainText('Closing soon');
  await expect(reachedStep(seller, 'Rejected')).toBeVisible();
  await expect(button(seller, 'Accept')).toBeHidden();
  expect(await stockOf(vendor, honey)).toBe(10);
  await checkScreen(buyer, 'customer-order-rejected');
});
