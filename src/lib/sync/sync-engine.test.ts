import { waitFor } from '@testing-library/react-native';

import { setOnline } from '@test/jest/network';
import { FAULTS, injectFaults, sendToServer } from '@test/sync/faults';
import { fetchTitles, saveEntry, sendQueue, signIn } from '@test/sync/queue';
import { createCollege, type TestCollege } from '@test/test-server';

import { getRetryDelay, SyncEngine } from './sync-engine';

describe('a running engine', () => {
  let college: TestCollege;
  let engine: SyncEngine;
  let stopEngine: () => void;

  beforeEach(async () => {
    college = await createCollege();
    const queue = await signIn(college.resident);
    await saveEntry(queue, 'First');
    await saveEntry(queue, 'Second');
    await setOnline(false);
    engine = new SyncEngine(college.resident.id, jest.fn());
    stopEngine = engine.start();
    await engine.queue.load();
  });

  afterEach(() => stopEngine());

  it('empties the queue when the connection returns', async () => {
    await setOnline(true);

    await waitFor(() => expect(engine.queue.items).toEqual([]));
    expect(await fetchTitles(college.resident)).toEqual(['First', 'Second']);
  });

  it('retries by itself after a timeout', async () => {
    injectFaults(FAULTS.timeout);

    await setOnline(true);

    await waitFor(() => expect(engine.queue.items).toEqual([]));
  });

  it('sends nothing as another user who signs in during replay', async () => {
    injectFaults((config) => sendToServer(config).finally(() => signIn(college.unlinked_resident)));

    await setOnline(true);
    await waitFor(() => expect(engine.store.getState().isSyncing).toBe(false));

    expect(await fetchTitles(college.resident)).toEqual(['First']);
    expect(await fetchTitles(college.unlinked_resident)).toEqual([]);
  });

  it('hides the items from another user and syncs them when their owner returns', async () => {
    stopEngine();
    await setOnline(true);

    expect((await signIn(college.unlinked_resident)).items).toEqual([]);
    await sendQueue(await signIn(college.resident));

    expect(await fetchTitles(college.resident)).toEqual(['First', 'Second']);
  });
});

it('doubles the retry delay up to a minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect([1, 2, 3, 6, 2000].map(getRetryDelay)).toEqual([2000, 4000, 8000, 60_000, 60_000]);
});
