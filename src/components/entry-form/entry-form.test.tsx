import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';

import type { PaginatedEntryList } from '@/lib/api/generated/api.schemas';
import { queryClient } from '@/lib/api/query-client';
import { getToday, shiftDate } from '@/lib/dates';
import { getAutosaveKey, readAutosave } from '@/lib/entries/autosave';
import { setOnline } from '@test/jest/network';
import { fillField, pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { createApiClient, createCollege, createTestEntry, type TestUser } from '@test/test-server';

const TITLE_LABEL = 'Procedure or diagnostic task';

async function openForm() {
  const college = await createCollege();
  await renderApp({ user: college.resident, path: '/home' });
  await screen.findByText('No entries yet — add your first activity');
  await pressButton('New entry');
  await screen.findByRole('radio', { name: 'Open appendicectomy' });
  return college;
}

async function openFormWithItem(item: Record<string, string | number>, path = '/entries/new') {
  const college = await createCollege();
  const residentApi = await createApiClient(college.resident);
  const { specialty } = (await residentApi.get('/me')).data.resident_profile;
  const adminApi = await createApiClient(college.admin);
  const { id } = (await adminApi.post(`/modules/${specialty.id}/items`, item)).data;
  await renderApp({ user: college.resident, path: path.replace('{id}', id) });
}

async function chooseProcedure() {
  await pressRadio('Open appendicectomy');
  await pressRadio('Performed');
}

async function waitForServerEntries(resident: TestUser, entryCount: number) {
  const api = await createApiClient(resident);
  return waitFor(async () => {
    const { results } = (await api.get<PaginatedEntryList>('/entries')).data;
    expect(results).toHaveLength(entryCount);
    return results;
  });
}

it('keeps the date and clears the role for the next entry of a batch', async () => {
  const { resident } = await openForm();
  await chooseProcedure();
  await pressRadio('Yesterday');

  await pressButton('Submit, add another');

  await screen.findByRole('radio', { name: 'Performed', checked: false });
  expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
  const [entry] = await waitForServerEntries(resident, 1);
  expect(entry).toMatchObject({ status: 'submitted', activity_date: shiftDate(getToday(), -1) });
});

it('searches the module without a connection', async () => {
  await openForm();
  await setOnline(false);

  await fillField(TITLE_LABEL, 'append');
  await pressButton(/^Open appendicectomy/);

  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Open appendicectomy');
  expect(screen.getByRole('radio', { name: 'Open appendicectomy' })).toBeChecked();
});

it('counts an unsynced entry as pending in the progress hint', async () => {
  await openForm();
  await setOnline(false);
  await chooseProcedure();
  await pressButton('Submit, add another');
  await screen.findByRole('radio', { name: 'Performed', checked: false });

  await chooseProcedure();

  expect(screen.getByText('0/2 performed so far, 1 more pending')).toBeOnTheScreen();
});

it('queues one entry when Submit is tapped twice', async () => {
  await openForm();
  await setOnline(false);
  await chooseProcedure();
  const submitButton = screen.getByRole('button', { name: 'Submit' });

  await fireEvent.press(submitButton);
  await fireEvent.press(submitButton);

  expect(await screen.findByRole('button', { name: 'Unverified: 1' })).toBeOnTheScreen();
});

it('asks for a new topic when “Submit, add another” is tapped twice', async () => {
  await openForm();
  await pressRadio('Academic');
  await fillField('Topic', 'Obstructive jaundice');
  await pressButton('Submit, add another');
  await waitFor(() => expect(screen.getByLabelText('Topic')).toHaveDisplayValue(''));

  await pressButton('Submit, add another');

  expect(await screen.findByText('Enter the topic.')).toBeOnTheScreen();
});

it('warns that a procedure without a competency adds no progress', async () => {
  await openForm();

  await fillField(TITLE_LABEL, 'Chest drain');
  await pressRadio('Performed');

  expect(screen.getByText(/^No competency is linked/)).toBeOnTheScreen();
});

it('links a typed title that names a module item', async () => {
  await openForm();

  await fillField(TITLE_LABEL, 'open Appendicectomy');
  await pressRadio('Performed');

  expect(screen.getByText('0/2 performed so far')).toBeOnTheScreen();
});

it('saves a journal club without the role chosen on another tab', async () => {
  const { resident } = await openForm();
  await chooseProcedure();
  await pressRadio('Academic');
  await pressRadio('Journal club');
  await fillField('Topic', 'Early feeding trial');
  await pressRadio('Presented');

  await pressButton('Save draft');

  const [entry] = await waitForServerEntries(resident, 1);
  expect(entry).toMatchObject({
    status: 'draft',
    type: 'journal_club',
    title: 'Early feeding trial',
    participation_type: 'presented',
    role: null,
    competency_id: null,
  });
});

it('restores the form after the app is killed', async () => {
  await openForm();
  await fillField('Notes', 'Perforated tip');

  await cleanup();
  await renderApp({ path: '/home' });
  await pressButton('Continue');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Perforated tip');
});

it('does not restore the form of another user', async () => {
  const college = await openForm();
  await fillField('Notes', 'Perforated tip');

  await cleanup();
  await renderApp({ user: college.unlinked_resident, path: '/entries/new' });

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
});

it('keeps unsaved input when the system’s Back action is cancelled', async () => {
  await openForm();
  await fillField('Notes', 'Perforated tip');

  await act(() =>
    Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : router.back(),
  );
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Perforated tip');
});

it('moves through the details with the Next key', async () => {
  await openForm();
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  await fireEvent(screen.getByLabelText('Patient reference'), 'submitEditing');
  await fireEvent(screen.getByLabelText('Diagnosis'), 'submitEditing');

  await waitFor(() => {
    const focusedLabels = focus.mock.contexts.map((input) => input.props['aria-label']);
    expect(focusedLabels).toEqual(['Diagnosis', 'Notes']);
  });
});

it('does not restore a form that was discarded', async () => {
  await openForm();
  await fillField('Notes', 'Perforated tip');
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('New entry');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
});

it('removes the unfinished edit of a draft that is submitted from its detail', async () => {
  const college = await createCollege();
  const draft = await createTestEntry(college, { status: 'draft' });
  await renderApp({ user: college.resident, path: `/entries/${draft.id}/edit` });
  await fillField('Notes', 'Perforated tip');
  await cleanup();
  await renderApp({ path: `/entries/${draft.id}` });

  await pressButton('Submit');

  await screen.findByText('Entry submitted');
  expect(await readAutosave(getAutosaveKey(college.resident.id, draft.id))).toBeNull();
});

it('keeps the form and says so when the device cannot store the entry', async () => {
  await openForm();
  await chooseProcedure();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  await pressButton('Submit');

  expect(await screen.findByText(/Couldn’t save on this device/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Performed' })).toBeChecked();
});

it('keeps a chosen competency’s topic when the session type changes', async () => {
  const item = { title: 'Wound healing', category: 'knowledge', required_sessions: 1 };
  await openFormWithItem(item, '/entries/new?type=seminar&title=Wound healing&competencyId={id}');
  await screen.findByLabelText('Topic');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  await pressRadio('Case presentation');

  expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Wound healing');
});

it('reverts to a procedure when a diagnostic item is deselected', async () => {
  await openFormWithItem({ title: 'FAST scan', category: 'diagnostic', required_performed: 1 });
  await pressRadio('FAST scan');

  await pressRadio('FAST scan');

  expect(screen.getByRole('checkbox', { name: /diagnostic/i })).not.toBeChecked();
});

it('warns while the module is not on the device', async () => {
  await openForm();
  await setOnline(false);

  await act(() => void queryClient.resetQueries({ queryKey: ['competencies'] }));

  expect(await screen.findByText(/^Your competencies didn’t load/)).toBeOnTheScreen();
});
