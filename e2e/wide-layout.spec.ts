import type { Page } from '@playwright/test';

import { createTestEntry } from '@test/test-server';

import { expect, getButton, getField, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('the entry beside the list stays open after a reload', async ({ openApp, college }) => {
  await createTestEntry(college);
  const page = await openApp(college.resident, '/logbook');
  await getButton(page, /^Open appendicectomy/).click();
  await expect(page).toHaveURL(/openEntry=/);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Logbook' })).toBeVisible();
  await expect(getButton(page, 'Log again')).toBeVisible();
});

test('the document title follows the browser’s Back button', async ({ openApp, college }) => {
  const page = await openApp(college.resident, '/logbook');
  await getButton(page, 'New entry').first().click();
  await expect(page).toHaveTitle('New entry · Countersign');

  await page.goBack();

  await expect(page).toHaveTitle('Logbook · Countersign');
});

test('the browser’s Back button returns to the previous tab', async ({ openApp, college }) => {
  const page = await openApp(college.resident);
  await selectTab(page, 'Logbook');
  await selectTab(page, 'Thesis');
  await expect(page).toHaveURL('/thesis');

  await page.goBack();

  await expect(page).toHaveURL('/logbook');
});

test('an inactive tab hides its controls', async ({ openApp, college }) => {
  const page = await openApp(college.resident, '/profile');
  await page.getByText('Change password').waitFor();

  await selectTab(page, 'Logbook');

  await expect(page.getByText('Change password')).toBeHidden();
});

test('a tab keeps its filter while another is open', async ({ openApp, college }) => {
  const page = await openApp(college.resident, '/logbook?status=draft');
  await selectTab(page, 'Thesis');
  await expect(page).toHaveURL('/thesis');

  await selectTab(page, 'Logbook');

  await expect(page).toHaveURL('/logbook?status=draft');
});

test('the side rail leads out of a screen that a link opened', async ({ openApp, college }) => {
  const page = await openApp(college.resident, '/postings');

  await selectTab(page, 'Thesis');

  await expect(page).toHaveTitle('Thesis & research · Countersign');
});

test('the side rail asks before it closes an unsaved form', async ({ openApp, college }) => {
  const page = await openApp(college.resident, '/logbook');
  await getButton(page, 'New entry').first().click();
  await getField(page, 'Notes').fill('Perforated tip');

  await selectTab(page, 'Thesis');
  await getButton(page, 'Discard').click();

  await expect(page).toHaveURL('/thesis');
});
