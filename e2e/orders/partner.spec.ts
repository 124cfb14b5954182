import type { Page } from '@playwright/test';
import { checkScreen, expect, test } from '../support';
import { signOut } from '../support/entry-steps';
import { atTheStore, orderOnTheRoad, placedOrder } from './steps';
import { button, openTab, shown } from '../support/locators';

/** The page hears of a new place a moment after it is set. */
function knownLatitude(phone: Page) {
  return phone.evaluate(
    () =>
      new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          ({ coords }) => resolve(coords.latitude),
          () => resolve(null),
          { maximumAge: Infinity, timeout: 0 },
        ),
      ),
  );
}

test('a declined job goes back to the operator', async ({ market, openAs }) => {
  const [placed, partner] = await Promise.all([placedOrder(market), market.partner()]);
  await market.advance(placed.order, 'ready', placed);
  await market.assign(placed.order, partner);
  const phone = await openAs(partner, '/deliver');

  await button(phone, 'Decline').click();
  await button(phone, 'Yes, decline it').click();

  await expect(shown(phone, 'No jobs assigned')).toBeVisible();
  expect(await market.sql('SELECT id FROM unassigned_orders')).toContainEqual(placed.params);
});

test('a partner cannot go online while location is denied', async ({ market, openAs }) => {
  const partner = await market.partner();
  const phone = await openAs(partner, '/deliver', { permissions: [] });
  const online = phone.getByRole('switch', { name: 'Online' });
  await expect(online).toBeChecked();
  await online.click();
  await expect(online).not.toBeChecked();

  await online.click();

  await expect(shown(phone, /you need to allow location to go online/)).toBeVisible();
  expect(await partner.call('GET /partner/profile')).toMatchObject({ online: false });
  await checkScreen(phone, 'partner-location-denied');
});

test('a partner on the road is told when location is off, and can turn it on', async ({
  market,
  openAs,
}) => {
  const { partner, customer, params } = await orderOnTheRoad(market);
  const phone = await openAs(partner, '/deliver/active', { ...atTheStore, permissions: [] });
  await expect(shown(phone, /The customer cannot see where you are/)).toBeVisible();
  await checkScreen(phone, 'partner-sharing-blocked');

  await phone.context().grantPermissions(['geolocation']);
  await button(phone, 'Allow location').click();

  await expect(button(phone, 'Allow location')).toBeHidden();
  await expect
    .poll(async () => (await customer.call('GET /orders/:id', { params })).delivery.lastLat)
    .toBe(atTheStore.geolocation.latitude);
});

test('offline, code entry is disabled and only the latest position is sent afterwards', async ({
  market,
  openAs,
}) => {
  const { partner } = await orderOnTheRoad(market);
  const phone = await openAs(partner, '/deliver/active', atTheStore);
  const sent: number[] = [];
  let isCut = false;
  let cutSocket = async () => {};
  await phone.routeWebSocket(/socket\.io/, (socket) => {
    // A lost network does not refuse a connection: it leaves it unanswered.
    if (isCut) return;
    const server = socket.connectToServer();
    cutSocket = () => socket.close();
    socket.onMessage((message) => {
      const lat = /"location",.*"lat":([\d.]+)/.exec(String(message))?.[1];
      if (lat) sent.push(Number(lat));
      server.send(message);
    });
  });
  await phone.clock.install();
  await phone.reload();
  await expect.poll(() => sent).toContain(atTheStore.geolocation.latitude);

  isCut = true;
  await cutSocket();
  await phone.context().setOffline(true);
  await expect(shown(phone, "You're offline")).toBeVisible();
  await expect(button(phone, 'Delivered')).toBeDisabled();
  for (const latitude of [45.521, 45.522, 45.523]) {
    await phone.context().setGeolocation({ ...atTheStore.geolocation, latitude });
    await expect.poll(() => knownLatitude(phone)).toBe(latitude);
    await phone.clock.runFor(15_000);
  }
  // With the clock stopped, nothing can wait for an unanswered connection to time out.
  await phone.clock.pauseAt((await phone.evaluate(() => Date.now())) + 15_000);
  sent.length = 0;
  isCut = false;
  await phone.context().setOffline(false);

  await expect(button(phone, 'Delivered')).toBeEnabled();
  await expect.poll(() => new Set(sent)).toEqual(new Set([45.523]));
});

test('a partner changes their name and vehicle, and signs out', async ({ market, openAs }) => {
  const partner = await market.partner();
  const phone = await openAs(partner, '/deliver');
  await openTab(phone, 'Profile');

  await phone.getByRole('button', { name: 'Vehicle' }).click();
  const sheet = phone.getByRole('dialog', { name: 'Your details' });
  await sheet.getByRole('textbox', { name: 'Name' }).fill('Maximilian Featherstonehaugh-Adeyemi');
  await sheet.getByLabel('Vehicle').click();
  await phone.getByRole('radio', { name: 'Car' }).click();
  await checkScreen(phone, 'partner-details');
  await button(phone, 'Save').click();

  await expect(phone.getByRole('heading', { name: 'Maximilian' })).toBeVisible();
  expect(await partner.call('GET /partner/profile')).toMatchObject({ vehicle: 'car' });
  await checkScreen(phone, 'partner-profile');

  await signOut(phone);
  await expect(shown(phone, 'What brings you here?')).toBeVisible();
});
