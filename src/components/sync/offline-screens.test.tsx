import { screen, waitFor } from '@testing-library/react-native';

import { clearQueryCache, queryClient, queryPersister } from '@/lib/api/query-client';
import { network, setOnline } from '@test/jest/network';
import { fillField, pressButton, pressRadio, renderApp } from '@test/jest/render-app';
import { FAULTS, sendToServer } from '@test/sync/faults';
import {
  countUnsynced,
  fetchEntries,
  fetchTitles,
  openQueue,
  saveEntry,
  sendQueue,
  signIn,
} from '@test/sync/queue';
import {
  createApiClient,
  createCollege,
  createTestEntry,
  PASSWORD,
  verifyTestEntry,
  type TestCollege,
} from '@test/test-server';

let college: TestCollege;

beforeEach(async () => {
  college = await createCollege();
});

/** Stops the app once it has stored `cachedText`, and starts it again without a connection. */
async function restartOffline(cachedText: string, path: string) {
  await waitFor(async () =>
    expect(JSON.stringify(await queryPersister.restoreClient())).toContain(cachedText),
  );
  await screen.unmount();
  queryClient.clear();
  await setOnline(false);
  await renderApp({ path });
}

it('signs in, logs an entry without a connection and syncs it on reconnection', async () => {
  await renderApp();
  await fillField('Email', college.resident.email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
  await screen.findByText('No entries yet — add your first activity');
  await setOnline(false);
  await pressButton('New entry');
  await fillField('Procedure or diagnostic task', 'Chest drain');
  await pressRadio('Performed');
  await pressButton('Submit');
  await screen.findByText('1 unsynced');

  await setOnline(true);

  await waitFor(async () => expect(await fetchTitles(college.resident)).toEqual(['Chest drain']));
  await waitFor(() => expect(screen.queryByText('1 unsynced')).not.toBeOnTheScreen());
});

it('lists, filters and opens entries after a restart without a connection', async () => {
  await createTestEntry(college, { title: 'Chest drain', status: 'draft', notes: 'Left side.' });
  await createTestEntry(college, { title: 'Hernioplasty' });
  await renderApp({ user: college.resident, path: '/profile' });

  await restartOffline('Left side.', '/logbook');
  expect(await screen.findByText('Hernioplasty')).toBeOnTheScreen();
  await pressRadio(/^Drafts/);
  await waitFor(() => expect(screen.queryByText('Hernioplasty')).toBeNull());
  await pressButton(/^Chest drain/);

  expect(await screen.findByText('Left side.')).toBeOnTheScreen();
});

it('keeps a synced entry in the list while the refetch fails', async () => {
  await saveEntry(await openQueue(college.resident), 'Chest drain', { submit: true });
  jest
    .spyOn(network, 'sendRequest')
    .mockImplementation((config) =>
      config.method === 'get' && config.url === '/api/entries'
        ? FAULTS.serverError(config)
        : sendToServer(config),
    );

  await renderApp({ user: college.resident, path: '/logbook' });
  await waitFor(async () => expect(countUnsynced(await openQueue(college.resident))).toBe(0));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(await screen.findByRole('button', { name: /^Chest drain.*Submitted/ })).toBeOnTheScreen();
});

async function queueEditOfVerifiedEntry() {
  const baseEntry = await createTestEntry(college, { status: 'draft' });
  await saveEntry(await openQueue(college.resident), 'My late edit', { baseEntry });
  const otherDevice = await createApiClient(college.resident);
  await verifyTestEntry(
    college,
    (await otherDevice.post(`/entries/${baseEntry.id}/submit`, {})).data,
  );
}

it('lists an entry as verified after a conflict', async () => {
  await queueEditOfVerifiedEntry();

  await renderApp({ user: college.resident, path: '/logbook' });

  await screen.findByRole('button', { name: /1 needs attention/ });
  expect(await screen.findByRole('button', { name: /^Open append.*Verified$/ })).toBeOnTheScreen();
});

it('tells the resident that a verification won, and keeps their text as a new draft', async () => {
  await queueEditOfVerifiedEntry();

  await renderApp({ user: college.resident, path: '/logbook' });
  await pressButton(/^1 unsynced.*1 needs attention/);
  expect(await screen.findAllByText(/^Dr. Anil Rao has verified this entry/)).not.toEqual([]);
  await pressButton('Keep as new draft');
  await screen.findByText('Everything is synced');

  expect(await fetchEntries(college.resident)).toMatchObject([
    { title: 'Open appendicectomy', status: 'verified' },
    { title: 'My late edit', status: 'draft' },
  ]);
});

it('submits a refused entry after the resident corrects it', async () => {
  const queue = await openQueue(college.resident);
  await saveEntry(queue, 'Chest drain', { patient_ref: '9876543210', submit: true });
  await renderApp({ user: college.resident, path: '/unsynced' });
  await screen.findByText('Not accepted');

  await pressButton('Edit');
  await fillField('Patient reference', 'Case 12');
  await pressButton('Submit');
  await screen.findByText('Everything is synced');

  expect(await fetchTitles(college.guide)).toEqual(['Chest drain']);
});

it('discards an item after a confirmation', async () => {
  await saveEntry(await openQueue(college.resident), 'Chest drain', { patient_ref: '9876543210' });
  await renderApp({ user: college.resident, path: '/unsynced' });

  await pressButton('Discard');
  await pressButton('Discard change');
  await screen.findByText('Everything is synced');

  expect((await openQueue(college.resident)).items).toEqual([]);
});

it('warns of unsynced items at sign-out', async () => {
  await saveEntry(await openQueue(college.resident), 'Chest drain', { patient_ref: '9876543210' });
  await renderApp({ user: college.resident, path: '/profile' });

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 item hasn’t synced yet/)).toBeOnTheScreen();
});

it('does not send a submission while the resident corrects it', async () => {
  await saveEntry(await openQueue(college.resident), 'Chest drian', { submit: true });
  await signIn(college.resident);
  await setOnline(false);
  await renderApp({ path: '/unsynced' });
  await pressButton('Edit');
  await fillField('Procedure or diagnostic task', 'Chest drain');
  await setOnline(true);
  await waitFor(() => expect(queryClient.getQueryData(['dashboard'])).toBeDefined());

  await pressButton('Submit');
  await screen.findByText('Everything is synced');

  expect(await fetchTitles(college.guide)).toEqual(['Chest drain']);
});

it('reports a conflict when a restored edit predates a change on another device', async () => {
  const { id } = await createTestEntry(college, { status: 'draft' });
  await renderApp({ user: college.resident, path: `/entries/${id}/edit` });
  await fillField('Notes', 'From the phone');
  await screen.unmount();
  await (
    await createApiClient(college.resident)
  ).patch(`/entries/${id}`, { notes: 'From the web' });
  await clearQueryCache();
  await renderApp({ path: `/entries/${id}` });
  await screen.findByText('From the web');
  await pressButton('Edit');

  await pressButton('Save draft');

  expect(await screen.findAllByText(/changed on another device/)).not.toEqual([]);
});

it('counts an entry once when only its first write is accepted', async () => {
  const queue = await openQueue(college.resident);
  const baseEntry = await saveEntry(queue, 'Chest drain');
  await saveEntry(queue, 'Chest drain', { baseEntry, patient_ref: '9876543210' });
  await sendQueue(await signIn(college.resident));

  await renderApp({ path: '/home' });

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
});
