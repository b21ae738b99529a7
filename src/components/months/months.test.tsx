import { fireEvent, screen } from '@testing-library/react-native';

import { formatDate, formatMonth, getMonthEnd, getToday, shiftDate } from '@/lib/dates';
import { limitPageSize } from '@test/jest/network';
import { pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { createLastMonth } from '@test/months';
import { createCollege, createTestEntry, verifyTestEntry } from '@test/test-server';

it('leaves a deselected entry awaiting review', async () => {
  const college = await createCollege();
  const { id, month } = await createLastMonth(college);
  await createTestEntry(college, { activity_date: month });
  await createTestEntry(college, { activity_date: month, title: 'Chest drain' });
  await renderApp({ user: college.hod, path: `/months/${id}` });

  await fireEvent.press(await screen.findByRole('checkbox', { name: /Chest drain/ }));
  await pressButton('Verify 1 entry');
  await pressButton('Verify');

  expect(await screen.findByText('1 of 2 reviewed')).toBeOnTheScreen();
});

it('lets the guide sign a month found by resident', async () => {
  const college = await createCollege();
  const monthName = formatMonth((await createLastMonth(college)).month);
  await renderApp({ user: college.guide, path: '/monthly' });
  await pressRadio('By resident');
  await pressButton(/Dr. Meera Nair/);
  await pressButton(new RegExp(monthName));

  await pressButton(`Sign off ${monthName}`);

  expect(await screen.findByText(/^Signed /)).toBeOnTheScreen();
});

it('reports a month that received an entry before its sign-off', async () => {
  const college = await createCollege();
  const { month } = await createLastMonth(college);
  await renderApp({ user: college.hod, path: '/monthly' });
  await pressButton('Sign off 1 ready month');
  await createTestEntry(college, { activity_date: month });

  await pressButton('Sign off 1 month');

  expect(await screen.findByText('1 month not signed off')).toBeOnTheScreen();
});

it('shows a resident their months and the next verification date', async () => {
  const college = await createCollege();
  const { month } = await createLastMonth(college);
  const nextDate = formatDate(shiftDate(getMonthEnd(getToday()), 1));

  await renderApp({ user: college.resident, path: '/months' });

  expect(await screen.findByText(`Next verification: ${nextDate}`)).toBeOnTheScreen();
  expect(await screen.findByText(formatMonth(month))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sign off/ })).toBeNull();
});

it('offers the submitted entries of a month whose first page is verified', async () => {
  const college = await createCollege();
  const { id, month } = await createLastMonth(college);
  await verifyTestEntry(college, await createTestEntry(college, { activity_date: month }));
  await createTestEntry(college, { activity_date: getMonthEnd(month) });
  limitPageSize('/api/entries');

  await renderApp({ user: college.hod, path: `/months/${id}` });

  expect(await screen.findByRole('button', { name: 'Verify 1 entry' })).toBeOnTheScreen();
});
