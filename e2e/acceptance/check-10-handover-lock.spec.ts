import { atTheStore, enterCode, orderOnTheRoad } from '../orders/steps';
import { checkScreen, expect, test } from '../support';
import { button, shown } from '../support/locators';

test('check 10: five wrong codes lock Delivered for 10 minutes, and the right one then works', async ({
  market,
  openAs,
}) => {
  const { customer, partner, params } = await orderOnTheRoad(market);
  const { handoverCode } = await customer.call('GET /orders/:id', { params });
  const wrongCode = handoverCode === '0000' ? '1111' : '0000';
  const phone = await openAs(partner, '/deliver/active', atTheStore);

  await button(phone, 'Delivered').click();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterCode(phone, wrongCode);
    await expect(shown(phone, `That code is not right. ${left} left.`)).toBeVisible();
  }
  await checkScreen(phone, 'partner-handover');
  await enterCode(phone, wrongCode);

  await expect(button(phone, 'Delivered')).toBeDisabled();
  await expect(shown(phone, /^You can try again in (10:00|9:\d\d)\.$/)).toBeVisible();
  await checkScreen(phone, 'partner-locked');
  await phone.reload();
  await expect(button(phone, 'Delivered')).toBeDisabled();

  // Skips to the last seconds of the lock, which then ends with nobody touching the phone.
  await market.sql(
    `UPDATE deliveries SET locked_until = now() + interval '3 seconds' WHERE id = '${params.id}'`,
  );
  await phone.reload();
  await button(phone, 'Delivered').click();
  await enterCode(phone, handoverCode);

  await expect(shown(phone, 'Delivered. You earned $3.00')).toBeVisible();
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ status: 'delivered' });
});
