import { formatDate, getToday, shiftDate } from '@/lib/dates';
import { createApiClient } from '@test/test-server';

import { expect, getButton, getField, test } from './support/fixtures';

test('a posting that overlaps another is refused with that posting’s name', async ({
  openApp,
  college,
}) => {
  const api = await createApiClient(college.resident);
  await api.post('/drp-postings', {
    district: 'Satara',
    facility: 'Rural Hospital, Wai',
    start_date: shiftDate(getToday(), -30),
    end_date: shiftDate(getToday(), 5),
  });
  const page = await openApp(college.resident, '/postings');

  await getButton(page, 'Add posting').click();
  await getField(page, 'District').fill('Pune');
  await getField(page, 'Facility').fill('District Hospital, Aundh');
  await getButton(page, /^Start date/).click();
  await getButton(page, formatDate(getToday())).click();
  await page.getByRole('radio', { name: '3 months' }).click();
  await getButton(page, 'Save posting').click();

  await expect(
    page.getByText('These dates overlap your posting at Rural Hospital, Wai'),
  ).toBeVisible();
  expect((await api.get('/drp-postings')).data).toHaveLength(1);
});
