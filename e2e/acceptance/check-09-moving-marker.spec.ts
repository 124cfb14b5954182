import { homeAddress } from '../../test-support/fixtures';
import { atTheStore, placedOrder, reachedStep } from '../orders/steps';
import { checkScreen, expect, test } from '../support';
import { button } from '../support/locators';

test('check 9: after pickup the customer sees Out for delivery and a marker that moves', async ({
  market,
  openAs,
}) => {
  const placed = await placedOrder(market);
  const partner = await market.partner();
  await market.advance(placed.order, 'ready', placed);
  await market.assign(placed.order, partner);
  const buyer = await openAs(placed.customer, `/shop/order/${placed.order.id}`);
  const rider = await openAs(partner, '/deliver', atTheStore);
  await rider.clock.install();

  await button(rider, 'Accept').click();
  await button(rider, 'Picked up').click();

  await expect(reachedStep(buyer, 'Out for delivery')).toBeVisible();
  const distanceTo = async (place: 'pickup' | 'drop') => {
    const from = await buyer.getByTestId('partner-marker').boundingBox();
    const to = await buyer.getByTestId(`${place}-marker`).boundingBox();
    return Math.hypot(from.x - to.x, from.y - to.y);
  };
  await expect.poll(() => distanceTo('pickup')).toBeLessThan(1);
  expect(await distanceTo('drop')).toBeGreaterThan(100);

  await rider.context().setGeolocation({ latitude: homeAddress.lat, longitude: homeAddress.lng });
  await rider.clock.fastForward(15_000);
  await expect.poll(() => distanceTo('drop'), { timeout: 30_000 }).toBeLessThan(1);
  await checkScreen(buyer, 'customer-order-on-the-road');
});
