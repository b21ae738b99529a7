import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { formatShortMonth, getToday, shiftDate } from '@/lib/dates';
import { fillField, pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { createLastMonth } from '@test/months';
import {
  createApiClient,
  createCollege,
  createTestEntry,
  verifyTestEntry,
} from '@test/test-server';

it('filters to the residents with pending entries', async () => {
  const college = await createCollege();
  await createTestEntry(college);
  await renderApp({ user: college.hod, path: '/dashboard' });

  await pressRadio('Pending 1');

  expect(await screen.findByRole('button', { name: /Meera Nair.*1 pending/ })).toBeOnTheScreen();
  expect(screen.queryByText('Dr. Sana Khan')).toBeNull();
});

it('opens the checklist of a final-year resident who is not ready', async () => {
  const college = await createCollege();
  const adminApi = await createApiClient(college.admin);
  await adminApi.patch(`/people/${college.resident.id}`, {
    course_end_date: shiftDate(getToday(), 90),
  });
  await renderApp({ user: college.hod, path: '/dashboard' });

  await pressRadio('Final year, not ready');
  await screen.findByRole('radio', { name: 'Final year, not ready 1' });
  await pressButton(/Meera Nair/);

  expect(await screen.findByText('0 of 11 requirements met')).toBeOnTheScreen();
});

it('searches residents by name', async () => {
  const college = await createCollege();
  await renderApp({ user: college.hod, path: '/dashboard' });

  await fillField('Search residents', 'khan SANA');

  expect(await screen.findByText('Dr. Sana Khan')).toBeOnTheScreen();
  expect(screen.queryByText('Dr. Meera Nair')).toBeNull();
});

it('opens the review queue from its tile', async () => {
  const college = await createCollege();
  await createTestEntry(college);
  await renderApp({ user: college.guide, path: '/dashboard' });

  await pressButton('To review: 1');

  expect(await screen.findByText('Open appendicectomy')).toBeOnTheScreen();
});

it('tells a guide without residents whom to ask', async () => {
  const college = await createCollege();

  await renderApp({ user: college.unlinked_guide, path: '/dashboard' });

  expect(await screen.findByText(/Ask your college admin to link/)).toBeOnTheScreen();
});

it('draws a score trend point only for a month with a score', async () => {
  const college = await createCollege();
  await verifyTestEntry(college, await createTestEntry(college));
  await renderApp({ user: college.guide, path: '/dashboard' });
  await pressButton(/Meera Nair/);
  const chart = await screen.findByLabelText(/^Mean score of verified entries: 4 in/);

  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } });

  expect(chart.queryAll(({ type }) => type === 'RNSVGCircle')).toHaveLength(1);
});

it('returns to the open tabs from a resident’s pending entries', async () => {
  const college = await createCollege();
  await createTestEntry(college);
  await renderApp({ user: college.guide, path: '/dashboard' });
  await pressButton(/Meera Nair/);

  await pressButton('1 entry to review');

  expect(await screen.findByRole('button', { name: 'Resident: Dr. Meera Nair' })).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

it('opens the months to sign from their tile, whichever month was viewed last', async () => {
  const college = await createCollege();
  const { month } = await createLastMonth(college);
  await renderApp({ user: college.hod, path: '/monthly' });
  await pressRadio(formatShortMonth(month));
  await fireEvent.press(screen.getByRole('tab', { name: 'Dashboard' }));

  await pressButton(/^Monthly overdue/);

  expect(await screen.findByRole('radio', { name: /^To sign/ })).toBeChecked();
});

it('opens a resident’s competencies from their exam readiness', async () => {
  const { hod, resident } = await createCollege();
  await renderApp({ user: hod, path: `/residents/${resident.id}?segment=readiness` });

  await pressButton(/^Competencies/);

  expect(await screen.findByRole('heading', { name: 'Competencies' })).toBeOnTheScreen();
});
