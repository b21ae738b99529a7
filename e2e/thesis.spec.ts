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
  const residentPage = await openApp(college.resident);
  const guidePage = await openApp(college.guide);

  await test.step('the resident uploads from the checklist', async () => {
    await openThesisRequirement(residentPage, 'To do');
    await chooseFile(residentPage, /Add a file or photo/, FIRST_DRAFT);
    await getField(residentPage, 'Title').fill(TITLE);
    await getButton(residentPage, 'Upload for review').click();
    await expect(getButton(residentPage, /^Final thesis/)).toContainText('Under review');
  });

  await test.step('the guide asks for a revision', async () => {
    await guidePage.goto('/review');
    await guidePage.getByRole('radio', { name: /^Thesis/ }).click();
    await getButton(guidePage, new RegExp(TITLE)).click();
    await getButton(guidePage, 'Return').click();
    await getField(guidePage, 'What needs to change').fill('Recheck the sample size.');
    await getButton(guidePage, 'Send back version 1').click();
    await expect(guidePage.getByText('Revision requested')).toBeVisible();
  });

  await test.step('the resident uploads a new version', async () => {
    await openThesisRequirement(residentPage, 'Revise');
    await expect(residentPage.getByText('Recheck the sample size.')).toBeVisible();
    await chooseFile(residentPage, 'Upload new version', createPdf('Corrected.pdf'));
    await getButton(residentPage, 'Upload version 2').click();
    await expect(getButton(residentPage, /^Corrected.pdf/)).toContainText('Version 2');
  });

  await test.step('the guide opens the first version and accepts the second', async () => {
    // Without a PDF viewer the browser saves the file, which makes its bytes readable here.
    await guidePage.addInitScript(() =>
      Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }),
    );
    await guidePage.reload();
    const pendingDownload = guidePage.waitForEvent('download');
    await getButton(guidePage, /Version 1/).click();
    const download = await pendingDownload;
    expect(await readFile(await download.path())).toEqual(FIRST_DRAFT.buffer);
    await getButton(guidePage, 'Accept').click();
    await getButton(guidePage, 'Accept version 2').click();
    await expect(guidePage.getByText('Item accepted')).toBeVisible();
  });

  await test.step('the resident archives it', async () => {
    await openThesisRequirement(residentPage, 'Accepted by Dr. Anil Rao');
    await getButton(residentPage, 'Move to archive').click();
    await getButton(residentPage, 'Archive').click();
    await expect(residentPage.getByText('This item is read-only.')).toBeVisible();
    await expect(getButton(residentPage, /Upload new version|Delete item/)).toHaveCount(0);
    await getButton(residentPage, 'Back').click();
    await expect(residentPage.getByText('1 of 11 requirements met')).toBeVisible();
    await residentPage.getByRole('tab', { name: 'Thesis' }).click();
    await getButton(residentPage, 'Open the archive').click();
    await expect(getButton(residentPage, new RegExp(TITLE))).toContainText('Archived');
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
