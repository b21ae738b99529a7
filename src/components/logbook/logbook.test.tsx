import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/lib/api/query-client';
import { getToday, shiftDate } from '@/lib/dates';
import { fillField, pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { createApiClient, createCollege, createTestEntry } from '@test/test-server';

it('searches the notes of entries', async () => {
  const college = await createCollege();
  await createTestEntry(college, { title: 'Chest drain', notes: 'Empyema' });
  await createTestEntry(college, { title: 'Hernioplasty' });
  await renderApp({ user: college.resident, path: '/logbook' });
  await screen.findByText('Hernioplasty');

  await pressButton('Search');
  await fillField('Title, diagnosis, case or notes', 'empyema');

  await waitFor(() => expect(screen.queryByText('Hernioplasty')).not.toBeOnTheScreen());
  expect(await screen.findByText('Chest drain')).toBeOnTheScreen();
});

it('lists an entry from another device after a pull to refresh', async () => {
  const college = await createCollege();
  await createTestEntry(college, { title: 'Hernioplasty' });
  await renderApp({ user: college.resident, path: '/logbook' });
  await screen.findByText('Hernioplasty');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await createTestEntry(college, { title: 'Chest drain' });

  const [list] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));
  await act(() => list.props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Chest drain')).toBeOnTheScreen();
});

it('dates an entry "Yesterday" when the app returns to the foreground a day later', async () => {
  const college = await createCollege();
  await createTestEntry(college);
  await renderApp({ user: college.resident, path: '/logbook' });
  await screen.findByText('Performed · Today');

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 24 * 60 * 60 * 1000);
  await act(() => focusManager.onFocus());

  expect(screen.getByText('Performed · Yesterday')).toBeOnTheScreen();
});

it('submits the checked drafts together', async () => {
  const college = await createCollege();
  for (const title of ['First', 'Second', 'Third']) {
    await createTestEntry(college, { title, status: 'draft' });
  }
  await renderApp({ user: college.resident, path: '/logbook' });
  await pressRadio('Drafts 3');
  await pressButton('Submit drafts');
  await fireEvent.press(await screen.findByRole('checkbox', { name: /^Second/ }));

  await pressButton('Submit 2 drafts');

  expect(await screen.findByRole('radio', { name: 'Submitted 2' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Second/ })).toBeOnTheScreen();
});

it('removes a deleted draft from the list', async () => {
  const college = await createCollege();
  await createTestEntry(college, { status: 'draft' });
  await renderApp({ user: college.resident, path: '/logbook' });
  await pressButton(/^Open appendicectomy/);

  await pressButton('Delete');
  await pressButton('Delete draft');

  expect(await screen.findByText('No entries yet — add your first activity')).toBeOnTheScreen();
});

it('removes a withdrawn entry from the counts', async () => {
  const college = await createCollege();
  const { id, revision } = await createTestEntry(college);
  const guideApi = await createApiClient(college.guide);
  await guideApi.post(`/entries/${id}/return`, { revision, comment: 'A duplicate.' });
  await createTestEntry(college, { title: 'Chest drain' });
  await renderApp({ user: college.resident, path: '/logbook' });
  await pressButton(/^Open appendicectomy/);

  await pressButton('Withdraw');
  await pressButton('Withdraw entry');

  expect(await screen.findByRole('radio', { name: 'Returned 0' })).toBeOnTheScreen();
});

it('logs an entry again for today, without its patient', async () => {
  const college = await createCollege();
  const { id } = await createTestEntry(college, {
    title: 'Interval appendicectomy',
    patient_ref: 'Case 214',
    activity_date: shiftDate(getToday(), -3),
  });
  await renderApp({ user: college.resident, path: `/entries/${id}` });

  await pressButton('Log again');

  expect(await screen.findByDisplayValue('Interval appendicectomy')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  expect(screen.getByLabelText('Patient reference')).toHaveDisplayValue('');
});

it('lists only the entries linked to a competency', async () => {
  const college = await createCollege();
  await createTestEntry(college, { title: 'Linked' });
  await createTestEntry(college, { title: 'Unlinked', competency_id: null });
  await renderApp({ user: college.resident, path: '/progress' });

  await pressButton(/^Open appendicectomy.*\+1 pending/);

  expect(await screen.findByText('Linked')).toBeOnTheScreen();
  expect(screen.queryByText('Unlinked')).not.toBeOnTheScreen();
});

it('shows faculty a resident’s logbook without drafts', async () => {
  const college = await createCollege();
  await createTestEntry(college, { title: 'Chest drain' });
  await createTestEntry(college, { title: 'Private note', status: 'draft' });

  await renderApp({ user: college.guide, path: `/entries?residentId=${college.resident.id}` });

  expect(await screen.findByText('Chest drain')).toBeOnTheScreen();
  expect(screen.queryByText('Private note')).not.toBeOnTheScreen();
});
