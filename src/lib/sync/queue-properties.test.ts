/** Runs random writes, faults and restarts against the real queue and the test server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as fc from 'fast-check';

import type { Entry } from '@/lib/api/generated/api.schemas';
import { FAULTS, injectFaults, sendToServer, type Fault } from '@test/sync/faults';
import {
  countUnsynced,
  fetchEntries,
  openQueue,
  saveEntry,
  sendQueue,
  signIn,
} from '@test/sync/queue';
import { createCollege, type TestUser } from '@test/test-server';

import { enqueueEntryRemoval } from './entry-writes';
import { QueueError } from './errors';
import type { Queue } from './queue';

const SEED = 2023;
const RUN_COUNT = 20;

const setItem = jest.mocked(AsyncStorage.setItem);
const NETWORK_OUTCOMES = {
  ...FAULTS,
  success: sendToServer,
  crashAfterResponse: (config) =>
    sendToServer(config).finally(() => setItem.mockRejectedValueOnce(new Error('process killed'))),
} satisfies Record<string, Fault>;

const writeArbitrary = fc.record({
  name: fc.constantFrom('create', 'edit', 'delete'),
  index: fc.nat(),
  submit: fc.constantFrom(false, false, true),
  hasStorageFault: fc.constantFrom(false, false, false, true),
});
const replayArbitrary = fc.record({
  name: fc.constant('replay'),
  outcomes: fc.array(fc.constantFrom(...Object.entries(NETWORK_OUTCOMES)), { maxLength: 4 }),
});
const commandArbitrary = fc.oneof(
  { weight: 3, arbitrary: writeArbitrary },
  { weight: 2, arbitrary: replayArbitrary },
  { weight: 1, arbitrary: fc.record({ name: fc.constantFrom('restart', 'prune') }) },
);

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

interface Device {
  user: TestUser;
  queue: Queue;
  /** Identifies the entries of this run, because all runs share one resident. */
  runId: string;
  /** The entries as of the writes that were reported as saved. */
  expectedEntries: Map<string, Entry>;
}

async function applyWrite(device: Device, write: Generated<typeof writeArbitrary>) {
  const { queue, expectedEntries, runId } = device;
  const drafts = [...expectedEntries.values()].filter(({ status }) => status === 'draft');
  const baseEntry = write.name === 'create' ? undefined : drafts[write.index % drafts.length];
  if (write.hasStorageFault) setItem.mockRejectedValueOnce(new Error('disk is full'));
  if (write.name === 'delete' && baseEntry) {
    await enqueueEntryRemoval(queue, baseEntry, 'delete');
    expectedEntries.delete(baseEntry.id);
  } else {
    const entry = await saveEntry(queue, randomUUID(), {
      baseEntry,
      submit: write.submit,
      notes: runId,
    });
    expectedEntries.set(entry.id, entry);
  }
}

/** A screen reads the revision from the cache, which is refreshed before items are pruned. */
async function pruneQueue({ queue, expectedEntries }: Device) {
  for (const { record } of queue.items) {
    const entry = expectedEntries.get(record.id);
    if (entry) expectedEntries.set(entry.id, { ...entry, revision: record.revision });
  }
  await queue.pruneItems(queue.items);
}

async function runCommand(device: Device, command: Generated<typeof commandArbitrary>) {
  switch (command.name) {
    case 'restart':
      device.queue = await openQueue(device.user);
      return;
    case 'prune':
      return pruneQueue(device);
    case 'replay': {
      const spy = injectFaults(...command.outcomes.map(([, fault]) => fault));
      return sendQueue(device.queue).finally(() => spy.mockRestore());
    }
    default:
      return applyWrite(device, command);
  }
}

function summarizeEntries(entries: Iterable<Entry>) {
  return [...entries].map(({ id, title, status }) => [id, title, status]).sort();
}

it('syncs exactly the writes that were reported as saved', async () => {
  const user = (await createCollege()).resident;
  await signIn(user);
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 30 });

  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    await AsyncStorage.clear();
    const queue = await openQueue(user);
    const device: Device = { user, queue, runId: randomUUID(), expectedEntries: new Map() };

    for (const command of commands) {
      await runCommand(device, command).catch((error) => expect(error).toBeInstanceOf(QueueError));
    }
    await sendQueue(device.queue);

    const serverEntries = await fetchEntries(user, { search: device.runId });
    expect(countUnsynced(device.queue)).toBe(0);
    expect(summarizeEntries(serverEntries)).toEqual(
      summarizeEntries(device.expectedEntries.values()),
    );
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
