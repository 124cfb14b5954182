import { fillCart } from '../shop/steps';
import { checkScreen, expect, test } from '../support';
import { atTheStore, enterCode, reachedStep, readHandoverCode } from './steps';
import { button, openTab, shown } from '../support/locators';

test('an order goes from a two-store cart to the door, live on three phones', async ({
  market,
  openAs,
}) => {
  test.slow();
  const [baker, florist, customer, partner] = await Promise.all([
    market.vendor({ storeName: 'Morning Loaf' }),
    market.vendor({ storeName: 'Stem and Petal' }),
    market.customer({ name: 'Rosa Lindqvist' }),
    market.partner({ name: 'Tomas Reyes' }),
  ]);
  await partner.call('PATCH /partner/profile', { body: { online: false } });
  const loaf = await market.product(baker, { name: 'Rye loaf', price: 550, stock: 6 });
  const tulips = await market.product(florist, { name: 'Tulips', price: 1200 });
  const buyer = await openAs(customer, '/shop/orders');
  const seller = await openAs(baker, '/sell/orders');
  const rider = await openAs(partner, '/deliver', atTheStore);

  await test.step('everybody starts with nothing', async () => {
    await expect(shown(buyer, 'No orders yet')).toBeVisible();
    await expect(shown(seller, 'No orders yet')).toBeVisible();
    await expect(shown(rider, 'No jobs assigned')).toBeVisible();
    await checkScreen(buyer, 'customer-orders-empty');
    await checkScreen(seller, 'vendor-orders-empty');
    await checkScreen(rider, 'partner-jobs-empty');
  });

  await test.step('the customer orders from two stores', async () => {
    await fillCart(buyer, [
      [loaf, 2],
      [tulips, 1],
    ]);
    await button(buyer, 'Checkout').click();
    await buyer.getByLabel('Delivery notes').fill('Ring twice');
    await button(buyer, 'Place order').click();
    await expect(shown(seller, /^New order #\d+ for \$11\.00$/)).toBeVisible();
    await expect(buyer.getByRole('button', { name: 'Stem and Petal' })).toContainText('Placed');
    await checkScreen(buyer, 'customer-orders');
    await buyer.getByRole('button', { name: 'Morning Loaf' }).click();
  });

  await test.step('the vendor accepts and prepares it', async () => {
    await checkScreen(seller, 'vendor-orders');
    await seller.getByRole('button', { name: 'Rosa Lindqvist' }).click();
    await expect(shown(seller, '2 × $5.50')).toBeVisible();
    await checkScreen(seller, 'vendor-order');
    await button(seller, 'Accept').click();
    await expect(reachedStep(buyer, 'Accepted')).toBeVisible();
    await button(seller, 'Mark preparing').click();
    await expect(reachedStep(buyer, 'Preparing')).toBeVisible();
  });

  await test.step('the operator assigns it, and the partner accepts', async () => {
    await market.sql(`INSERT INTO deliveries (id, partner_id)
      SELECT id, '${partner.id}' FROM unassigned_orders
      WHERE id IN (SELECT id FROM orders WHERE vendor_id = '${baker.id}')`);
    await expect(shown(rider, 'To Portland')).toBeVisible();
    await expect(rider.getByText(/Rosa|Alder Street/)).toHaveCount(0);
    await expect(button(rider, 'Accept')).toBeDisabled();
    await rider.getByRole('switch', { name: 'Online' }).click();
    await expect(button(rider, 'Accept')).toBeEnabled();
    await checkScreen(rider, 'partner-jobs');
    await button(rider, 'Accept').click();
    await expect(button(rider, 'Picked up')).toBeDisabled();
    await expect(shown(seller, 'Tomas Reyes')).toBeVisible();
    await checkScreen(rider, 'partner-pickup');
  });

  await test.step('the partner collects it once it is ready', async () => {
    await button(seller, 'Mark ready').click();
    await button(rider, 'Picked up').click();
    await expect(reachedStep(buyer, 'Out for delivery')).toBeVisible();
    await expect(buyer.getByTestId('partner-marker')).toBeVisible();
    await expect(shown(rider, 'Collect $14.00')).toBeVisible();
    await expect(shown(rider, 'Notes: Ring twice')).toBeVisible();
    await expect(button(rider, 'Call Rosa Lindqvist')).toBeVisible();
    await checkScreen(rider, 'partner-on-the-road');
  });

  await test.step("the customer's code completes it", async () => {
    await button(rider, 'Delivered').click();
    await enterCode(rider, await readHandoverCode(buyer));
    await expect(shown(buyer, 'Your order has arrived')).toBeVisible();
    await expect(buyer.getByTestId('partner-marker')).toBeHidden();
    await expect(reachedStep(seller, 'Delivered')).toBeVisible();
    await checkScreen(buyer, 'customer-order-delivered');
  });

  await test.step('the stock and the money follow', async () => {
    expect(await baker.call('GET /vendor/products/:id', { params: { id: loaf.id } })).toMatchObject(
      { onHand: 4, committed: 0 },
    );
    await button(seller, 'Back').click();
    await expect(shown(seller, 'No orders yet')).toBeVisible();
    await openTab(seller, 'Done');
    await expect(seller.getByRole('button', { name: 'Rosa Lindqvist' })).toContainText('Delivered');
    await openTab(seller, 'Money');
    await expect(seller.getByRole('button', { name: '1 order' })).toContainText('Net$9.90');

    await openTab(rider, 'Earnings');
    const settlement = rider.getByRole('button', { name: '1 order' });
    await expect(settlement).toContainText('Net$3.00Cash collected$14.00');
    await checkScreen(rider, 'partner-earnings');
    await settlement.click();
    await expect(shown(rider, '$14.00 cash collected')).toBeVisible();
    await checkScreen(rider, 'partner-settlement');
  });
});
