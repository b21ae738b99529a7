import type { Page } from '@playwright/test';

import { createTestEntry } from '@test/test-server';

import { fillProcedure } from './support/entries';
import { expect, getButton, getField, test } from './support/fixtures';

async function fillNewEntry(page: Page) {
  await getButton(page, /^Open appendicectomy/).waitFor();
  await fillProcedure(page, 'Chest drain');
}

test.beforeEach(({ college }) => createTestEntry(college));

test('a saved entry is shown before the router closes its form', async ({ openApp, college }) => {
  const page = await openApp(college.resident, '/logbook');
  await fillNewEntry(page);
  // The router waits for an animation frame, which a paused clock withholds.
  await page.clock.pauseAt(Date.now() + 1000);

  await getButton(page, 'Submit').tap();

  await expect(getButton(page, /^Chest drain.*Today/)).toBeVisible();
  await expect(page.locator('#quick-close')).toHaveCSS('opacity', '0');
  await expect(page).toHaveURL(/entries\/new/);
});

test('a tap on the hidden form does not close a second screen', async ({ openApp, college }) => {
  const draft = await createTestEntry(college, { title: 'Chest drain', status: 'draft' });
  const page = await openApp(college.resident, '/logbook');
  await getButton(page, /^Chest drain/).tap();
  await getButton(page, 'Edit').tap();
  await getButton(page, 'Save draft').waitFor();
  await page.clock.pauseAt(Date.now() + 1000);
  await getButton(page, 'Save draft').tap();
  await expect(page.locator('#quick-close')).toHaveCSS('opacity', '0');

  await getButton(page, 'Close').tap({ force: true });
  await page.clock.resume();

  await expect(page.getByText('Entry saved')).toBeVisible();
  await expect(page).toHaveURL(`/entries/${draft.id}`);
});

test('the browser’s Forward button shows a closed form again', async ({ openApp, college }) => {
  const page = await openApp(college.resident, '/logbook');
  await fillNewEntry(page);
  await getButton(page, 'Submit').tap();
  await expect(page).toHaveURL(/logbook$/);

  await page.goForward();

  await expect(getField(page, 'Procedure or diagnostic task')).toHaveValue('');
  await expect(page.locator('#quick-close')).toHaveCSS('opacity', '1');
});
