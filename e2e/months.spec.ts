import { formatMonth } from '@/lib/dates';
import { createLastMonth } from '@test/months';
import { createApiClient, createTestEntry } from '@test/test-server';

import { expect, getButton, getRadio, test } from './support/fixtures';
import { countInputEvents } from './support/input-events';

test('the HOD scores and verifies a resident’s month in 4 taps', async ({ openApp, college }) => {
  const { month } = await createLastMonth(college);
  await createTestEntry(college, { activity_date: month });
  await createTestEntry(college, { activity_date: month, title: 'Chest drain' });
  const page = await openApp(college.hod, '/monthly');
  const counts = await countInputEvents(page);

  await getButton(page, /Dr. Meera Nair/).tap();
  await getRadio(page, '3').tap();
  await getButton(page, 'Verify 2 entries').tap();
  await getButton(page, 'Verify').tap();

  await expect(page.getByText('Head of department: Dr. Kavita Shah')).toBeVisible();
  await expect(page.getByText('3.0', { exact: true })).toBeVisible();
  expect(await counts.jsonValue()).toEqual({ tapCount: 4, inputCount: 0 });
});

test('the HOD signs off 45 reviewed months in 2 taps', async ({ openApp, college }) => {
  await createLastMonth(college, 44);
  const page = await openApp(college.hod, '/monthly');
  const counts = await countInputEvents(page);

  await getButton(page, 'Sign off 45 ready months').tap();
  await getButton(page, 'Sign off 45 months').tap();

  await expect(page.getByText('Nothing to sign off')).toBeVisible();
  expect(await counts.jsonValue()).toEqual({ tapCount: 2, inputCount: 0 });
});

test('a late entry reopens a verified month and keeps its history', async ({
  openApp,
  college,
}) => {
  const { id, month } = await createLastMonth(college);
  const api = await createApiClient(college.hod);
  await api.post('/monthly-verifications/sign-off', { ids: [id] });

  await createTestEntry(college, { activity_date: month });

  const page = await openApp(college.resident, '/months');
  await getButton(page, new RegExp(`^${formatMonth(month)}.*Pending$`)).tap();
  await expect(page.getByText('Reopened by a late entry')).toBeVisible();
  await expect(page.getByText('Dr. Kavita Shah verified')).toBeVisible();
});
