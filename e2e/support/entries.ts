import type { Page } from '@playwright/test';

import { getButton, getField } from './fixtures';

export async function fillProcedure(page: Page, title: string) {
  await getButton(page, 'New entry').first().click();
  await getField(page, 'Procedure or diagnostic task').fill(title);
  await page.getByRole('radio', { name: 'Performed' }).click();
}
