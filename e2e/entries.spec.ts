import type { Account, PaginatedEntryList } from '@/lib/api/generated/api.schemas';
import {
  createApiClient,
  createTestEntry,
  verifyTestEntry,
  type TestCollege,
} from '@test/test-server';

import { expect, getButton, getField, getRadio, test } from './support/fixtures';
import { countInputEvents } from './support/input-events';

const PROCEDURES = [
  'Chest drain',
  'Circumcision',
  'Colostomy',
  'CVP line',
  'Hernioplasty',
  'Proctoscopy',
  'Skin graft',
  'Vasectomy',
  'Wound debridement',
];

async function listSubmittedTitles(college: TestCollege) {
  const api = await createApiClient(college.guide);
  const { data } = await api.get<PaginatedEntryList>('/entries?status=submitted&ordering=oldest');
  return data.results.map(({ title }) => title);
}

/** Adds `PROCEDURES` to the module, each with a draft that makes it recent. */
async function createRecentProcedures(college: TestCollege) {
  const residentApi = await createApiClient(college.resident);
  const adminApi = await createApiClient(college.admin);
  const { resident_profile } = (await residentApi.get<Account>('/me')).data;
  for (const [index, title] of PROCEDURES.entries()) {
    const { data: item } = await adminApi.post(`/modules/${resident_profile?.specialty.id}/items`, {
      code: `P-${index}`,
      title,
      category: 'procedure',
      required_performed: 5,
    });
    await createTestEntry(college, { competency_id: item.id, status: 'draft' });
  }
}

test('submitting without a guide keeps a draft and says why', async ({ openApp, college }) => {
  const page = await openApp(college.unlinked_resident, '/entries/new');
  await getRadio(page, 'Open appendicectomy').tap();
  await getRadio(page, 'Performed').tap();

  await getButton(page, 'Submit').tap();

  await expect(page.getByText('Awaiting faculty link.', { exact: true })).toBeVisible();
  await page.goto('/logbook');
  await expect(getButton(page, /^Open appendicectomy.*Draft$/)).toBeVisible();
});

test('a procedure without a role is not saved and the role is highlighted', async ({
  openApp,
  college,
}) => {
  const page = await openApp(college.resident, '/entries/new');
  await getRadio(page, 'Open appendicectomy').tap();

  await getButton(page, 'Save draft').tap();

  await expect(page.getByRole('radiogroup', { name: 'Your role' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expect(page.getByText('Choose your role.')).toBeInViewport();
  await page.goto('/logbook');
  await expect(page.getByText('No entries yet — add your first activity')).toBeVisible();
});

test('a verified entry cannot be edited or deleted', async ({ openApp, college }) => {
  const entry = await createTestEntry(college);
  await verifyTestEntry(college, entry);

  const page = await openApp(college.resident, `/entries/${entry.id}/edit`);

  await expect(page).toHaveURL(`/entries/${entry.id}`);
  await expect(getButton(page, 'Edit')).toBeDisabled();
  await expect(getButton(page, 'Delete')).toBeDisabled();
});

test('a recent procedure is submitted from Home in 4 taps', async ({ openApp, college }) => {
  await createTestEntry(college, { status: 'draft' });
  const page = await openApp(college.resident);
  await expect(getButton(page, 'Unverified: 0')).toBeVisible();
  const counts = await countInputEvents(page);

  await getButton(page, 'New entry').tap();
  await getRadio(page, 'Open appendicectomy').tap();
  await getRadio(page, 'Performed').tap();
  await getButton(page, 'Submit').tap();

  await expect.poll(() => listSubmittedTitles(college)).toEqual(['Open appendicectomy']);
  expect(await counts.jsonValue()).toEqual({ tapCount: 4, inputCount: 0 });
});

test('nine different recent procedures are submitted in 28 taps', async ({ openApp, college }) => {
  await createRecentProcedures(college);
  const page = await openApp(college.resident);
  await expect(getButton(page, 'Unverified: 0')).toBeVisible();
  const counts = await countInputEvents(page);

  await getButton(page, 'New entry').tap();
  for (const title of PROCEDURES) {
    await expect(getRadio(page, 'Performed')).not.toBeChecked();
    await getRadio(page, title).tap();
    await getRadio(page, 'Performed').tap();
    await getButton(page, title === PROCEDURES.at(-1) ? 'Submit' : 'Submit, add another').tap();
  }

  await expect.poll(() => listSubmittedTitles(college)).toEqual(PROCEDURES);
  expect(await counts.jsonValue()).toEqual({ tapCount: 28, inputCount: 0 });
});

test('chips keep their order during a batch', async ({ openApp, college }) => {
  await createRecentProcedures(college);
  const page = await openApp(college.resident, '/entries/new');
  const chips = page.getByRole('radiogroup', { name: 'Suggested competencies' }).getByRole('radio');
  await getRadio(page, 'Chest drain').tap();
  await getRadio(page, 'Performed').tap();
  const initialTitles = await chips.allTextContents();

  await getButton(page, 'Submit, add another').tap();

  await expect.poll(() => listSubmittedTitles(college)).toEqual(['Chest drain']);
  await expect(chips).toHaveText(initialTitles);
});

test('an unfinished entry survives a reload and is not stored beyond the tab', async ({
  openApp,
  college,
}) => {
  const page = await openApp(college.resident, '/entries/new');
  await getField(page, 'Notes').fill('Perforated tip');

  await page.reload();

  await expect(getField(page, 'Notes')).toHaveValue('Perforated tip');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Perforated tip');
});

test('deleting a draft returns to a Logbook with the others', async ({ openApp, college }) => {
  for (const title of PROCEDURES.slice(0, 3)) {
    await createTestEntry(college, { title, status: 'draft' });
  }
  const page = await openApp(college.resident, '/logbook');
  await getButton(page, /^Circumcision/).click();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete draft').click();

  await expect(getButton(page, /Draft$/)).toHaveText([/^Colostomy/, /^Chest drain/]);
});
