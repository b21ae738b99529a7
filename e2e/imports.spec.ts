import type { FileChooser, Page } from '@playwright/test';

import { readLatestEmail } from '@test/test-server';

import { expect, getButton, test } from './support/fixtures';

async function chooseFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (await fileChooser).setFiles(file);
}

test('an office roster creates a department, its module and invited accounts', async ({
  college,
  openApp,
}) => {
  const [residentEmail, hodEmail] = ['asha', 'binod'].map(
    (name) => `${name}.${college.admin.email}`,
  );
  const roster = [
    'List of PG students and teachers',
    'Name;E-mail ID;Dept.;Role;Designation;Batch;Date of Joining;Reg. No.;Guide email',
    `Dr. Asha Pillai;${residentEmail};Anatomy;;;2024-25;01/08/2024;KMC 1234;${hodEmail}`,
    `Dr. Binod Sen;${hodEmail};Anatomy;HOD;Professor`,
  ].join('\r\n');
  const page = await openApp(college.admin, '/roster-import');

  await chooseFile(page, {
    name: 'PG list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(roster),
  });
  await expect(page.getByText('Admitted 1 Aug 2024 · Guide: Dr. Binod Sen')).toBeVisible();
  await getButton(page, 'Import 2 people').click();

  await expect(page.getByText('2 people imported')).toBeVisible();
  expect(await readLatestEmail(residentEmail)).toContain('/set-password?email=');
  await page.goto('/modules');
  await expect(getButton(page, /MD Anatomy/)).toContainText('Starter list');
});

test('an exported module imports again without changes', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/modules');
  await getButton(page, /MD Paediatrics/).click();
  await getButton(page, 'Import from the curriculum').click();
  await getButton(page, 'Import 84 items').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('84 active items')).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  const exportPath = await (await download).path();
  await getButton(page, 'Import').click();
  await getButton(page, /From a spreadsheet/).click();
  await chooseFile(page, exportPath);

  await expect(page.getByRole('radio', { name: 'No change 84' })).toBeVisible();
});
