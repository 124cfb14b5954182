import { randomInt } from 'node:crypto';
import { checkScreen, expect, test } from '../support';
import { quantityOf } from './steps';
import { button, openTab, scrollTo, shown } from '../support/locators';

const uniqueWord = () => `lot${randomInt(1e8, 1e9)}`;

test('Home leads to a category, a store and a product', async ({ market, openAs }) => {
  const storeName = `Mill ${uniqueWord()}`;
  const vendor = await market.vendor({ storeName });
  const name = `Rye ${uniqueWord()}`;
  const details = { name, categoryId: 'bakery', price: 750, compareAt: 1000, stock: 2 };
  await market.product(vendor, { ...details, description: 'Baked on stone.' });
  const phone = await openAs(await market.customer(), '/shop');
  await expect(shown(phone, name)).toBeVisible();
  await checkScreen(phone, 'shop-home');

  await button(phone, 'Bakery').click();
  await expect(phone.getByRole('heading', { name: 'Bakery' })).toBeVisible();
  await expect(button(phone, `Add ${name} to cart`)).toBeVisible();
  await checkScreen(phone, 'shop-category');
  await phone.getByRole('radio', { name: 'Drinks' }).click();
  await expect(button(phone, `Add ${name} to cart`)).toBeHidden();
  await button(phone, 'Back').click();

  await button(phone, 'See all stores').click();
  await expect(phone.getByRole('button', { name: 'Open' }).first()).toBeVisible();
  await checkScreen(phone, 'shop-stores');
  await phone.getByRole('searchbox', { name: 'Search stores' }).fill(storeName);
  await phone.getByRole('button', { name: storeName }).click();
  await expect(phone.getByRole('heading', { name: storeName })).toBeVisible();
  await expect(phone.getByRole('img', { name: 'New' })).toBeVisible();
  await phone.getByRole('button', { name: new RegExp(`^${name}`) }).click();

  await expect(shown(phone, 'Baked on stone.')).toBeVisible();
  await button(phone, 'Increase quantity').click();
  await expect(button(phone, 'Increase quantity')).toBeDisabled();
  await button(phone, 'Add to cart').click();
  await expect(button(phone, 'Add to cart')).toBeDisabled();
  await checkScreen(phone, 'shop-product');
  await button(phone, 'Open cart, 2 items').click();
  await expect(quantityOf(phone, name)).toHaveText('2');
});

test('search matches names and tags, and narrows by category, store and price', async ({
  market,
  openAs,
}) => {
  const word = uniqueWord();
  const cafe = await market.vendor({ storeName: `Cafe ${word}` });
  const grocer = await market.vendor();
  await market.product(cafe, { name: `Crème ${word}`, price: 400 });
  await market.product(cafe, { name: 'Cold brew', tags: [word], categoryId: 'drinks', price: 900 });
  await market.product(grocer, { name: `Beans ${word}`, price: 1500 });
  const phone = await openAs(await market.customer(), '/shop');
  const search = phone.getByRole('searchbox', { name: 'Search products' });
  const results = phone.getByRole('button', { name: /^Add .* to cart$/ });
  const sheet = phone.getByRole('dialog');

  for (let visit = 1; visit <= 2; visit++) {
    await openTab(phone, 'Home');
    await button(phone, 'Search products').click();
    await expect(search).toBeFocused();
  }
  await search.fill(`CREME ${word.slice(0, -1)}`);
  await expect(results).toHaveCount(1);
  await search.fill(word);
  await expect(results).toHaveCount(3);

  await button(phone, 'Price').click();
  await sheet.getByLabel('Lowest price').fill('9,00');
  await sheet.getByLabel('Highest price').fill('lots');
  await button(sheet, 'Show products').click();
  await expect(sheet.getByText('Enter an amount, such as 15.00')).toBeVisible();
  await sheet.getByLabel('Highest price').fill('5');
  await expect(sheet.getByText('This is below the lowest price')).toBeVisible();
  await checkScreen(phone, 'shop-search-price');
  await sheet.getByLabel('Highest price').fill('15');
  await button(sheet, 'Show products').click();
  await expect(results).toHaveCount(2);

  await button(phone, 'Store').click();
  await sheet.getByRole('searchbox').fill(cafe.storeName);
  await expect(sheet.getByRole('button', { name: 'Open' })).toHaveCount(1);
  await checkScreen(phone, 'shop-search-store');
  await sheet.getByRole('button', { name: cafe.storeName }).click();
  await expect(results).toHaveCount(1);
  await checkScreen(phone, 'shop-search');

  await button(phone, 'Category').click();
  await sheet.getByRole('radio', { name: 'Groceries' }).click();
  await expect(shown(phone, 'No products found')).toBeVisible();
  await checkScreen(phone, 'shop-search-empty');
  await button(phone, 'Clear filters').click();
  await expect(results).toHaveCount(3);
});

test('a store pages through its products as it scrolls', async ({ market, openAs }) => {
  const vendor = await market.vendor();
  for (let n = 1; n <= 45; n++) await market.product(vendor, { name: `Jar ${n}` });
  const phone = await openAs(await market.customer(), `/shop/store/${vendor.id}`);
  // A browser need never report idle time.
  await phone.addInitScript('window.requestIdleCallback = () => 0');
  await phone.reload();
  await expect(shown(phone, 'Jar 45')).toBeVisible();
  await scrollTo(shown(phone, 'Jar 1'), 2000);

  await phone.goto('/');
  await expect(button(phone, /(Open|Closed)$/).nth(4)).toBeAttached();
});

test('what is sold out, closed or withdrawn cannot be added', async ({ market, openAs }) => {
  const vendor = await market.vendor({ storeName: 'The Very Long Name Of A Store '.repeat(2) });
  const name = 'Extraordinarily slow-roasted single-origin hazelnuts in a large reusable tin';
  const nuts = await market.product(vendor, { name, price: 1234567, compareAt: 2345678 });
  const figs = await market.product(vendor, { name: 'Dried figs', stock: 0 });
  const phone = await openAs(await market.customer(), `/shop/store/${vendor.id}`);
  await expect(shown(phone, 'Out of stock')).toBeVisible();
  await expect(button(phone, 'Add Dried figs to cart')).toBeHidden();
  await button(phone, `Add ${name} to cart`).click();
  await button(phone, `Increase ${name}`).click();
  await checkScreen(phone, 'shop-store');

  await vendor.call('PATCH /vendor/store', { body: { isOpen: false } });
  await phone.goto(`/shop/product/${nuts.id}`);
  await expect(shown(phone, 'Store closed')).toBeVisible();
  await expect(button(phone, 'Add to cart')).toBeDisabled();
  await checkScreen(phone, 'shop-product-closed');
  await button(phone, 'View cart').click();
  await expect(shown(phone, 'Not available now')).toBeVisible();
  await checkScreen(phone, 'shop-cart-closed');

  await vendor.call('DELETE /vendor/products/:id', { params: { id: figs.id } });
  await phone.goto(`/shop/product/${figs.id}`);
  await expect(shown(phone, 'This product is no longer for sale')).toBeVisible();
});

test('with the server out of reach, a restart shows Home from the cache', async ({
  market,
  openAs,
}) => {
  const name = `Oats ${uniqueWord()}`;
  await market.product(await market.vendor(), { name });
  const phone = await openAs(await market.customer(), '/shop');
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain(name);

  await phone.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await phone.reload();
  await expect(shown(phone, "You're offline")).toBeVisible();
  await shown(phone, name).click();
  await button(phone, 'Add to cart').click();
  await button(phone, 'Back').click();
  await openTab(phone, 'Cart');
  await expect(quantityOf(phone, name)).toHaveText('1');
});

test('a category opened from a link has its chip in view', async ({ market, openAs }) => {
  const phone = await openAs(await market.customer(), '/shop/category/pets');
  await expect(phone.getByRole('radio', { name: 'Pets', checked: true })).toBeInViewport();
});
