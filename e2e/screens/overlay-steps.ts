/** The steps and mocked responses of the overlays that a button alone does not open. */
import type { Page } from '@playwright/test';

import type { BulkVerificationResult, LogbookExport } from '@/lib/api/generated/api.schemas';
import { getToday, shiftDate } from '@/lib/dates';

import { getButton, getField } from '../support/fixtures';

export type PageAction = (page: Page) => Promise<unknown>;

const ROSTER = [
  'Name,Email,Department,Role,Designation,Batch,Admission date,Registration number,Guide email',
  'Dr. Asha Pillai,asha.pillai@example.edu,Anatomy,,,2024,01/08/2024,KMC 1234,binod.sen@example.edu',
  'Dr. Binod Sen,binod.sen@example.edu,Anatomy,HOD,Professor',
  'Dr. Tara Bose,tara,Paediatrics,,Professor',
].join('\n');

export function clickControl(role: 'radio' | 'checkbox', name: string | RegExp): PageAction {
  return (page) => page.getByRole(role, { name }).first().click();
}

export function fillField(label: string, text: string): PageAction {
  return (page) => getField(page, label).fill(text);
}

export async function chooseAllScores(page: Page) {
  for (const score of await page.getByRole('radio', { name: /^4/ }).all()) await score.click();
}

export async function chooseRoster(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  const file = { name: 'PG list.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER) };
  await (await fileChooser).setFiles(file);
  await getButton(page, /^Import \d/).waitFor();
}

export function mockPastExport(page: Page) {
  const logbookExport: LogbookExport = {
    id: crypto.randomUUID(),
    created_at: new Date().toISOString(),
    updated_at: new Date().toISOString(),
    exporter_name: 'Dr. Meera Nair',
    start_date: shiftDate(getToday(), -365),
    end_date: getToday(),
    entry_count: 214,
    sha256: '',
    authenticity_url: '',
    revoked_at: null,
  };
  return page.route(/\/api\/exports(\?|$)/, (route) =>
    route.fulfill({ json: { results: [logbookExport], next: null } }),
  );
}

export function mockChangedEntry(page: Page) {
  const result: BulkVerificationResult = {
    verified_count: 0,
    done_month_count: 0,
    changed_entries: [
      {
        id: crypto.randomUUID(),
        title: 'Wound debridement',
        status: 'submitted',
        revision: 2,
        activity_date: getToday(),
      },
    ],
  };
  return page.route('**/bulk-verify', (route) => route.fulfill({ json: result }));
}

export function mockEntryConflict(page: Page) {
  const json = {
    code: 'conflict',
    message: 'This entry was changed on another device.',
    fields: {},
  };
  return page.route('**/api/entries/*', (route) =>
    route.request().method() === 'PATCH' ? route.fulfill({ status: 409, json }) : route.fallback(),
  );
}

/** A department without its fields makes the College tab throw while it renders. */
export function mockMalformedDepartments(page: Page) {
  return page.route('**/api/departments', (route) => route.fulfill({ json: [{}] }));
}
