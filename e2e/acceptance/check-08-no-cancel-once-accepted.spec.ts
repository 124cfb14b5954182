import { placedOrder, reachedStep } from '../orders/steps';
import { checkScreen, expect, test } from '../support';
import { button } from '../support/locators';

test('check 8: an accepted order shows no cancel option', async ({ market, openAs }) => {
  const placed = await placedOrder(market);
  const phone = await openAs(placed.customer, `/shop/order/${placed.order.id}`);
  await expect(button(phone, 'Cancel order')).toBeVisible();
  await checkScreen(phone, 'customer-order-placed');

  await market.advance(placed.order, 'accepted', placed);

  await expect(reachedStep(phone, 'Accepted')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Cancel' })).toHaveCount(0);
});
