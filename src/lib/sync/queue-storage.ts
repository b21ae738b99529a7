/** Stores each item under its own key, because Android limits a value to about 2 MB. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorageError } from './errors';
import type { QueueItem } from './types';

const FORMAT_VERSION = 1;

export function getKeyPrefix(userId: string): string {
  return `countersign.queue.v${FORMAT_VERSION}.${userId}.`;
}

/** A corrupt value stays in storage and does not keep the other items from loading. */
function parseItem(key: string, value: string | null): QueueItem | undefined {
  if (value === null) return undefined;
  try {
    return JSON.parse(value);
  } catch (error) {
    console.error(`The value of ${key} is not valid JSON.`, error);
    return undefined;
  }
}

export async function readItems(userId: string): Promise<QueueItem[]> {
  const keys = await AsyncStorage.getAllKeys();
  const prefix = getKeyPrefix(userId);
  const pairs = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix)));
  return pairs
    .flatMap(([key, value]) => parseItem(key, value) ?? [])
    .sort((first, second) => first.changedAt - second.changedAt);
}

export async function readItem(userId: string, itemId: string): Promise<QueueItem | undefined> {
  const key = getKeyPrefix(userId) + itemId;
  return parseItem(key, await AsyncStorage.getItem(key));
}

export async function writeItem(userId: string, item: QueueItem): Promise<void> {
  try {
    await AsyncStorage.setItem(getKeyPrefix(userId) + item.id, JSON.stringify(item));
  } catch (error) {
    throw createStorageError(error);
  }
}

export async function deleteItems(userId: string, itemIds: string[]): Promise<void> {
  try {
    await AsyncStorage.multiRemove(itemIds.map((itemId) => getKeyPrefix(userId) + itemId));
  } catch (error) {
    throw createStorageError(error);
  }
}
