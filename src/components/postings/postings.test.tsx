import { screen, waitFor } from '@testing-library/react-native';
import type { AxiosInstance } from 'axios';

import { formatDate, getToday, shiftDate } from '@/lib/dates';
import { setOnline } from '@test/jest/network';
import { fillField, pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { createApiClient, createCollege, type TestCollege } from '@test/test-server';

let college: TestCollege;
let api: AxiosInstance;

beforeEach(async () => {
  college = await createCollege();
  api = await createApiClient(college.resident);
});

async function createPastPosting() {
  const dates = { start_date: shiftDate(getToday(), -40), end_date: shiftDate(getToday(), -11) };
  return (await api.post('/drp-postings', { district: 'Satara', facility: 'Wai', ...dates })).data;
}

async function addPostingFromToday(facility: string) {
  await pressButton('Add posting');
  await fillField('District', 'Pune');
  await fillField('Facility', facility);
  await pressButton(/^Start date/);
  await pressButton(formatDate(getToday()));
  await pressRadio('1 month');
  await pressButton('Save posting');
}

it('refuses, offline, a posting that overlaps an unsynced one', async () => {
  await renderApp({ user: college.resident, path: '/postings' });
  await screen.findByText('No DRP postings yet');
  await setOnline(false);
  await addPostingFromToday('Aundh');
  await screen.findByText('1 unsynced');

  await addPostingFromToday('Junnar');

  expect(await screen.findByText(/^These dates overlap your posting at Aundh/)).toBeOnTheScreen();
});

it('keeps the chosen duration when the start date moves', async () => {
  const month = getToday().slice(0, 7);
  await renderApp({ user: college.resident, path: '/postings/new' });
  await pressButton(/^Start date/);
  await pressButton(formatDate(`${month}-02`));
  await pressRadio('3 months');

  await pressButton(/^Start date/);
  await pressButton(formatDate(`${month}-03`));

  expect(await screen.findByRole('radio', { name: '3 months' })).toBeChecked();
});

it('saves a conflicting edit again when the resident asks', async () => {
  const { id } = await createPastPosting();
  await renderApp({ user: college.resident, path: `/postings/${id}` });
  await pressButton('Edit');
  await fillField('Notes', 'From the phone');
  await api.patch(`/drp-postings/${id}`, { notes: 'From the laptop' });
  await pressButton('Save posting');
  await screen.findByText('From the laptop');

  await pressButton('Review');
  await pressButton('Save my version again');
  await screen.findByText('Everything is synced');

  expect((await api.get('/drp-postings')).data).toMatchObject([{ notes: 'From the phone' }]);
});

it('deletes a posting after a confirmation', async () => {
  await createPastPosting();
  await renderApp({ user: college.resident, path: '/postings' });

  await pressButton(/^Wai.*Completed/);
  await pressButton('Delete');
  await pressButton('Delete posting');

  expect(await screen.findByText('0 of 90 days')).toBeOnTheScreen();
  await waitFor(async () => expect((await api.get('/drp-postings')).data).toEqual([]));
});

it('shows a guide the completed days and no way to add', async () => {
  await createPastPosting();

  await renderApp({ user: college.guide, path: `/postings?residentId=${college.resident.id}` });

  expect(await screen.findByText(/^30 of (89|90) days$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add posting' })).toBeNull();
});

it('does not count the days of a posting that the server refused', async () => {
  await renderApp({ user: college.resident, path: '/postings' });
  await screen.findByText('No DRP postings yet');
  await setOnline(false);
  await addPostingFromToday('Aundh');
  const dates = { start_date: shiftDate(getToday(), -9), end_date: getToday() };
  await api.post('/drp-postings', { district: 'Satara', facility: 'Wai', ...dates });

  await setOnline(true);

  expect(await screen.findByText('10 of 90 days')).toBeOnTheScreen();
});
