import { newPhone, STAND_IN_CODE } from '../../test-support/fixtures';
import { checkScreen, expect, test } from '../support';
import { askForCode, startAs } from '../support/entry-steps';
import { button, field } from '../support/locators';

test('check 2: a number that is not an approved partner is refused', async ({ page, market }) => {
  const pending = newPhone();
  await market.sql(`INSERT INTO delivery_partners (phone, name, vehicle, status)
    VALUES ('${pending}', 'Sam Reyes', 'bike', 'pending')`);
  await startAs(page, 'Deliver');

  for (const phone of [newPhone(), pending]) {
    await askForCode(page, phone);
    await field(page, 'Sign-in code').fill(STAND_IN_CODE);
    await expect(page.getByText('Number not registered as an approved partner')).toBeVisible();
    await checkScreen(page, 'entry-partner-refused');
    await button(page, 'Use another number').click();
  }

  await page.goto('/deliver');
  await expect(page.getByRole('heading', { name: 'Sign in to deliver' })).toBeVisible();
});
