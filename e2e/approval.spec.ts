import type { Page } from '@playwright/test';

import { getCollegeName, type TestCollege } from '@test/test-server';

import { expect, getButton, test } from './support/fixtures';
import { fillAffiliation, fillCourse, selectOption, signUp } from './support/sign-up';

async function applyAsResident(page: Page, college: TestCollege) {
  await signUp(page, 'Resident');
  await fillAffiliation(page, 'Dr. Arjun Patil', getCollegeName(college));
  await fillCourse(page);
  await getButton(page, 'Save profile').click();
  await expect(page).toHaveURL('/home');
}

test('a new sign-up is approved and linked to a guide and the HOD', async ({
  page,
  openApp,
  college,
}) => {
  await applyAsResident(page, college);
  const adminPage = await openApp(college.admin, '/people');
  await expect(adminPage.getByText('Head of department: Dr. Kavita Shah')).toBeVisible();

  await selectOption(adminPage, 'Guide', 'Dr. Anil Rao');
  await getButton(adminPage, 'Approve and link').click();

  await expect(adminPage.getByRole('radio', { name: 'Waiting 0' })).toBeVisible();
  await page.goto('/profile');
  await expect(page.getByText('Dr. Anil Rao')).toBeVisible();
  await expect(page.getByText('Dr. Kavita Shah')).toBeVisible();
});
