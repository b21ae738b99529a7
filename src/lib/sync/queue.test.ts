import AsyncStorage from '@react-native-async-storage/async-storage';

import { countJsonBytes } from '@/lib/storage/json-size';
import { openQueue, saveEntry } from '@test/sync/queue';

import { MAX_QUEUE_SIZE, type Queue } from './queue';
import { getKeyPrefix } from './queue-storage';

const USER = { id: '7c1f4a52-9d0e-4b6a-8f3c-2e5d6a7b8c90', email: 'resident@example.edu' };

let queue: Queue;

beforeEach(async () => {
  queue = await openQueue(USER);
});

it('reports a failed storage write and shows nothing as saved', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(saveEntry(queue, 'Chest drain')).rejects.toThrow('Couldn’t save on this device.');

  expect(queue.items).toEqual([]);
});

it('keeps the previous version when the storage write of an edit fails', async () => {
  const baseEntry = await saveEntry(queue, 'Chest drain');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(saveEntry(queue, 'Edited', { baseEntry })).rejects.toThrow();

  expect((await openQueue(USER)).items).toMatchObject([{ record: { title: 'Chest drain' } }]);
});

it('loads the other items when one stored value is corrupt', async () => {
  await saveEntry(queue, 'Chest drain');
  await AsyncStorage.setItem(`${getKeyPrefix(USER.id)}corrupt`, '{"id":');
  jest.spyOn(console, 'error').mockImplementation();

  expect((await openQueue(USER)).items).toEqual(queue.items);
});

describe('a full queue', () => {
  beforeEach(async () => {
    for (let index = 0; index < MAX_QUEUE_SIZE; index += 1) {
      await saveEntry(queue, `Case ${index}`, { notes: 'n'.repeat(500) });
    }
  });

  it('takes less than half of the 6 MB that Android allows', () => {
    expect(countJsonBytes(queue.items)).toBeLessThan(3_000_000);
  });

  it('refuses another record and names the limit', async () => {
    await expect(saveEntry(queue, 'One more')).rejects.toThrow('1,000 unsynced items');
  });

  it('accepts an edit of a queued record', async () => {
    const entry = await saveEntry(queue, 'Edited', { id: queue.items[0].record.id });

    expect(entry.title).toBe('Edited');
  });
});
