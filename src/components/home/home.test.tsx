import { screen } from '@testing-library/react-native';

import { formatShortDay, formatWeek, getToday, getWeekStart, shiftDate } from '@/lib/dates';
import { setOnline } from '@test/jest/network';
import { pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { createCollege, createTestEntry } from '@test/test-server';

function getPastWeekStart(weekCount: number) {
  return shiftDate(getWeekStart(getToday()), -7 * weekCount);
}

async function openMissingWeek() {
  const college = await createCollege();
  await createTestEntry(college);
  await renderApp({ user: college.resident, path: '/home' });
  await pressButton('Add');
}

it('opens the form on the latest missing week', async () => {
  await openMissingWeek();

  const dayName = formatShortDay(getPastWeekStart(1));
  expect(await screen.findByRole('radio', { name: dayName })).toBeChecked();
});

it('counts a week as logged while its entry is unsynced', async () => {
  await openMissingWeek();
  await pressRadio('Open appendicectomy');
  await pressRadio('Assisted');
  await setOnline(false);

  await pressButton('Submit');

  const expectedText = `latest ${formatWeek(getPastWeekStart(2))}`;
  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});

it('tells a resident without a guide that they can save drafts', async () => {
  const college = await createCollege();

  await renderApp({ user: college.unlinked_resident, path: '/home' });

  expect(
    await screen.findByText('Awaiting faculty link. You can save drafts meanwhile.'),
  ).toBeOnTheScreen();
});
