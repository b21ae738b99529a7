import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, getButton, getField, test } from './support/fixtures';

const TITLE = 'Drains after hernia repair';
const FIRST_DRAFT = createPdf('शोध प्रबंध.pdf');

function createPdf(name: string) {
  const buffer = Buffer.from(`%PDF-1.4\n% ${name}\n%%EOF\n`);
  return { name, mimeType: 'application/pdf', buffer };
}

async function chooseFile(page: Page, buttonName: string | RegExp, file: typeof FIRST_DRAFT) {
  await getButton(page, buttonName).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(file);
}

async function openThesisRequirement(page: Page, expectedState: string) {
  await page.goto('/progress');
  await page.getByRole('radio', { name: 'Exam readiness' }).click();
  const requirement = getButton(page, /^Final thesis/);
  await expect(requirement).toContainText(expectedState);
  await requirement.click();
}

test('a thesis is uploaded, revised, accepted and archived, and readiness follows', async ({
  college,
  openApp,
}) => {
  const resident = await openApp(college.resident);
  const guide = await openApp(college.guide);

  await test.step('the resident uploads from the checklist', async () => {
    await openThesisRequirement(resident, 'To do');
    await chooseFile(resident, /Add a file or photo/, FIRST_DRAFT);
    await getField(resident, 'Title').fill(TITLE);
    await getButton(resident, 'Upload for review').click();
    await expect(getButton(resident, /^Final thesis/)).toContainText('In review');
  });

  await test.step('the guide asks for a revision', async () => {
    await guide.goto('/review');
    await guide.getByRole('radio', { name: /^Thesis/ }).click();
    await getButton(guide, new RegExp(TITLE)).click();
    await getButton(guide, 'Revise').click();
    await getField(guide, 'What needs to change').fill('Recheck the sample size.');
    await getButton(guide, 'Send back version 1').click();
    await expect(guide.getByText('Revision requested')).toBeVisible();
  });

  await test.step('the resident uploads a new version', async () => {
    await openThesisRequirement(resident, 'Revise');
    await expect(resident.getByText('Recheck the sample size.')).toBeVisible();
    await chooseFile(resident, 'Upload new version', createPdf('Corrected.pdf'));
    await getButton(resident, 'Upload version 2').click();
    await expect(getButton(resident, /^Corrected.pdf/)).toContainText('Version 2');
  });

  await test.step('the guide opens the first version and accepts the second', async () => {
    // Without a PDF viewer the browser saves the file, which makes its bytes readable here.
    await guide.addInitScript(() =>
      Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }),
    );
    await guide.reload();
    const pendingDownload = guide.waitForEvent('download');
    await getButton(guide, /Version 1/).click();
    const download = await pendingDownload;
    expect(await readFile(await download.path())).toEqual(FIRST_DRAFT.buffer);
    await getButton(guide, 'Accept').click();
    await getButton(guide, 'Accept version 2').click();
    await expect(guide.getByText('Item accepted')).toBeVisible();
  });

  await test.step('the resident archives it', async () => {
    await openThesisRequirement(resident, 'Accepted by Dr. Anil Rao');
    await getButton(resident, 'Move to archive').click();
    await getButton(resident, 'Archive').click();
    await expect(resident.getByText('This item is read-only.')).toBeVisible();
    await expect(getButton(resident, /Upload new version|Delete item/)).toHaveCount(0);
    await getButton(resident, 'Back').click();
    await expect(resident.getByText('1 of 11 requirements met')).toBeVisible();
    await resident.getByRole('tab', { name: 'Thesis' }).click();
    await getButton(resident, 'Open the archive').click();
    await expect(getButton(resident, new RegExp(TITLE))).toContainText('Archived');
  });
});

test('a cancelled upload keeps the form, and the item can then be sent and deleted', async ({
  college,
  openApp,
}) => {
  const page = await openApp(college.resident, '/thesis');
  await getButton(page, 'Upload').click();
  await chooseFile(page, /Add a file or photo/, FIRST_DRAFT);
  await getButton(page, /^Category/).click();
  await page.getByRole('radio', { name: 'BCLS certificate' }).click();

  // A route without a response holds the request open.
  await page.route(/\/api\/thesis-items$/, () => undefined, { times: 1 });
  const heldRequest = page.waitForRequest(/\/api\/thesis-items$/);
  await getButton(page, 'Upload for review').click();
  await heldRequest;
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Upload for review').click();
  await expect(page.getByText('1 item · 0 archived')).toBeVisible();

  await getButton(page, /^BCLS certificate/).click();
  await expect(getButton(page, /Version 1/)).toContainText(FIRST_DRAFT.name);
  await getButton(page, 'Delete item').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No documents yet')).toBeVisible();
});
