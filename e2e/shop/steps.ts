import type { VendorProduct } from '@marketplace/contract';
import type { Locator, Page } from '@playwright/test';
import type { Customer, Vendor } from '../../test-support/fixtures';
import { expect } from '../support';
import { button, shown } from '../support/locators';

export const quantityOf = (phone: Page, name: string): Locator =>
  phone.getByRole('group', { name, exact: true }).getByText(/^\d+$/);

/** Adds each product from its own page, and ends in the cart. */
export async function fillCart(phone: Page, lines: [VendorProduct, number][]): Promise<void> {
  for (const [product, qty] of lines) {
    await phone.goto(`/shop/product/${product.id}`);
    for (let n = 1; n < qty; n++) await button(phone, 'Increase quantity').click();
    await button(phone, 'Add to cart').click();
    await expect(shown(phone, `${qty} in your cart`)).toBeVisible();
  }
  await button(phone, 'View cart').click();
  await expect(phone.getByRole('heading', { name: 'Cart', exact: true })).toBeVisible();
}

export async function checkOut(phone: Page): Promise<void> {
  await button(phone, 'Checkout').click();
  await button(phone, 'Place order').click();
}

export async function ordersOf(customer: Customer) {
  return (await customer.call('GET /orders')).items;
}

export async function stockOf(vendor: Vendor, { id }: VendorProduct): Promise<number> {
  return (await vendor.call('GET /vendor/products/:id', { params: { id } })).stock;
}
