import { expect, getButton, getField, signIn, test } from './support/fixtures';

test('a home screen that keeps failing leads to sign-in', async ({ college, page }) => {
  await page.route('**/api/college/overview', (route) => route.fulfill({ json: {} }));
  await signIn(page, college.admin);

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getField(page, 'Email')).toBeVisible();
});
