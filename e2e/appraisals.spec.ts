import type { Page } from '@playwright/test';

import { SCORE_LABELS } from '@/lib/appraisals/scores';

import { expect, getButton, getField, test } from './support/fixtures';

/** The sample course is over a year old, so the latest Q1 is always one of its quarters. */
async function fillLatestQ1Appraisal(page: Page, score: string) {
  await getButton(page, /^All quarters/).click();
  await page.getByRole('dialog').getByRole('radio', { name: /^Q1/ }).first().click();
  await page.getByRole('button', { name: /Meera Nair/ }).click();
  for (const name of Object.values(SCORE_LABELS)) {
    await page.getByRole('radiogroup', { name }).getByRole('radio', { name: score }).click();
  }
}

async function submitAppraisal(page: Page) {
  await getButton(page, 'Submit appraisal').click();
  await getButton(page.getByRole('dialog'), 'Submit').click();
}

test('refuses a second appraisal for the same quarter', async ({ college, openApp }) => {
  const firstDevice = await openApp(college.hod, '/appraisals');
  const secondDevice = await openApp(college.hod, '/appraisals');
  await fillLatestQ1Appraisal(secondDevice, '2');
  await getField(secondDevice, 'Remarks').fill('From the second device.');
  await fillLatestQ1Appraisal(firstDevice, '4');
  await submitAppraisal(firstDevice);
  await expect(getButton(firstDevice, /Meera Nair.*Submitted/)).toBeVisible();

  await submitAppraisal(secondDevice);

  await expect(secondDevice.getByText(/already has a submitted appraisal for Q1/)).toBeVisible();
  await expect(getField(secondDevice, 'Remarks')).toHaveValue('From the second device.');
  const residentDevice = await openApp(college.resident, '/my-appraisals');
  await expect(residentDevice.getByRole('group', { name: /^AETCOM/ })).toHaveAccessibleName(
    'AETCOM 4 of 5',
  );
});
