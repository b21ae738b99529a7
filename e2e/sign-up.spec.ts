import { getCollegeName } from '@test/test-server';

import { expect, getButton, getField, test } from './support/fixtures';
import { fillAffiliation, fillCourse, signUp } from './support/sign-up';

test('a batch year before 2023 is refused and the profile is not saved', async ({
  page,
  college,
}) => {
  await signUp(page, 'Resident');
  await fillAffiliation(page, 'Dr. Arjun Patil', getCollegeName(college));
  await fillCourse(page, '2022');

  await getButton(page, 'Save profile').click();

  await expect(page.getByText('The batch year must be 2023 or later.')).toBeVisible();
  await page.goto('/');
  await expect(getField(page, 'Full name')).toBeEmpty();
});

test('new faculty wait for approval', async ({ page, college }) => {
  await signUp(page, 'Faculty');
  await fillAffiliation(page, 'Dr. Nisha Verma', getCollegeName(college));
  await getField(page, 'Designation').fill('Assistant Professor');

  await getButton(page, 'Save profile').click();

  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
});

test('sign-out ends the session in the browser', async ({ openApp, college }) => {
  const page = await openApp(college.resident, '/profile');

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog').last(), 'Sign out').click();
  await page.goto('/profile');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('waiting faculty correct their details', async ({ page, college }) => {
  await signUp(page, 'Faculty');
  await fillAffiliation(page, 'Dr. Nisha Verma', getCollegeName(college));
  await getField(page, 'Designation').fill('Tutor');
  await getButton(page, 'Save profile').click();

  await getButton(page, 'Edit details').click();
  await getField(page, 'Designation').fill('Assistant Professor');
  await getButton(page, 'Save profile').click();

  await expect(page.getByText('Assistant Professor')).toBeVisible();
});
