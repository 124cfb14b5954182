import { stockOf } from '../shop/steps';
import { checkScreen, expect, test } from '../support';
import { atTheStore, orderOnTheRoad, placedOrder, reachedStep } from './steps';
import { button, shown } from '../support/locators';

test('rejecting with "none left" keeps the goods off sale', async ({ market, openAs }) => {
  const { vendor, honey, order } = await placedOrder(market);
  const phone = await openAs(vendor, `/sell/order/${order.id}`);
  await button(phone, 'Reject').click();
  await phone.getByRole('textbox', { name: 'Reason' }).fill('The last jars broke');
  await phone.getByRole('switch', { name: 'None left: Wildflower honey' }).click();
  await button(phone, 'Reject order').click();

  await expect(reachedStep(phone, 'Rejected')).toContainText('The last jars broke');
  expect(await stockOf(vendor, honey)).toBe(0);
});

test('after a failed delivery the vendor writes off what came back', async ({ market, openAs }) => {
  const { vendor, partner, honey, order } = await orderOnTheRoad(market);
  const seller = await openAs(vendor, `/sell/order/${order.id}`);
  const rider = await openAs(partner, '/deliver/active', atTheStore);

  await button(rider, 'Could not deliver').click();
  await rider.getByRole('radio', { name: 'Nobody home' }).click();
  await checkScreen(rider, 'partner-could-not-deliver');
  await button(rider, 'End this delivery').click();
  await expect(shown(rider, 'No active delivery')).toBeVisible();
  await checkScreen(rider, 'partner-active-empty');

  await seller.getByRole('switch', { name: 'Write off 2 × Wildflower honey' }).click();
  expect(await stockOf(vendor, honey)).toBe(10);
  await checkScreen(seller, 'vendor-write-off');
  await button(seller, 'Write off').click();
  await expect(seller.getByRole('switch')).toBeHidden();
  expect(await stockOf(vendor, honey)).toBe(8);
});

test('a failure before pickup asks the vendor what is really left', async ({ market, openAs }) => {
  const placed = await placedOrder(market);
  await market.advance(placed.order, 'accepted', placed);
  const phone = await openAs(placed.vendor, `/sell/order/${placed.order.id}`);
  await expect(shown(phone, 'Not assigned yet')).toBeVisible();

  await market.run(['fail-order', placed.order.id, 'No partner today']);

  await expect(phone.getByRole('switch', { name: 'None left: Wildflower honey' })).toBeVisible();
  await button(phone, 'They are all here').click();
  await expect(phone.getByRole('switch')).toBeHidden();
  expect(await stockOf(placed.vendor, placed.honey)).toBe(10);
});

test('offline, the vendor cannot change a status until the connection is back', async ({
  market,
  openAs,
}) => {
  const { vendor, order } = await placedOrder(market);
  const phone = await openAs(vendor, `/sell/order/${order.id}`);
  await expect(button(phone, 'Accept')).toBeEnabled();

  await phone.context().setOffline(true);
  await expect(shown(phone, "You're offline")).toBeVisible();
  await expect(button(phone, 'Accept')).toBeDisabled();
  await expect(button(phone, 'Reject')).toBeDisabled();

  await phone.context().setOffline(false);
  await button(phone, 'Accept').click();
  await expect(reachedStep(phone, 'Accepted')).toBeVisible();
});
