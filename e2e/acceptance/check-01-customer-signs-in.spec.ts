import { newPhone, STAND_IN_CODE } from '../../test-support/fixtures';
import { expect, test } from '../support';
import { askForCode, startAs } from '../support/entry-steps';
import { field } from '../support/locators';

test('check 1: a new customer signs in, and finds Home and an empty cart', async ({ page }) => {
  await startAs(page, 'Shop');
  await askForCode(page, newPhone().replace('+1', ''));
  await field(page, 'Sign-in code').fill(STAND_IN_CODE);

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});
