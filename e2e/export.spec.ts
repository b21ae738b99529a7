import { execFileSync } from 'node:child_process';

import { formatDate, getToday } from '@/lib/dates';
import { createTestEntry, verifyTestEntry } from '@test/test-server';

import { expect, getButton, test } from './support/fixtures';

const PRINT_PDF_TEXT =
  'import pypdf, sys; print(*(page.extract_text() for page in pypdf.PdfReader(sys.argv[1]).pages))';

function readPdfText(path: string) {
  const output = execFileSync('server/.venv/bin/python', ['-c', PRINT_PDF_TEXT, path], {
    stdio: 'pipe',
  });
  return String(output).replace(/\s+/g, ' ');
}

test('the PDF lists verified entries with verifier and date, and omits a draft', async ({
  college,
  openApp,
}) => {
  const verifiedTitles = ['Chest drain', 'Hernioplasty', 'Wound debridement'];
  for (const title of verifiedTitles) {
    await verifyTestEntry(college, await createTestEntry(college, { title }));
  }
  await createTestEntry(college, { title: 'Tracheostomy', status: 'draft' });
  const page = await openApp(college.resident);
  await getButton(page, 'Export').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export PDF').click();

  const text = readPdfText(await (await download).path());
  const verification = `Dr. Anil Rao Associate Professor ${formatDate(getToday())}`;
  expect(text).toMatch(
    new RegExp(verifiedTitles.map((title) => `${title}.*?${verification}`).join('.*')),
  );
  expect(text).not.toContain('Tracheostomy');
});
