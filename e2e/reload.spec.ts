import { createTestEntry } from '@test/test-server';

import { expect, getButton, getField, test } from './support/fixtures';

test('a review keeps its unsent feedback after a reload', async ({ college, openApp }) => {
  const entry = await createTestEntry(college);
  const page = await openApp(college.guide, `/reviews/${entry.id}`);
  await getField(page, 'Strengths').fill('Careful haemostasis');

  await page.reload();

  await expect(getField(page, 'Strengths')).toHaveValue('Careful haemostasis');
});

test('the browser’s Back asks before it drops the text in a sheet', async ({
  college,
  openApp,
}) => {
  const page = await openApp(college.admin, '/college');
  await getButton(page, /^General Surgery/).click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Name').fill('Surgery');

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Name')).toHaveValue('Surgery');
});

test('a password reset stays at its code step after a reload', async ({ college, page }) => {
  await page.goto(`/set-password?email=${college.resident.email}`);
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();

  await page.reload();

  await expect(getField(page, '6-digit code')).toBeVisible();
});
