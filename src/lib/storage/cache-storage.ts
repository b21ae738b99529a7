import AsyncStorage from '@react-native-async-storage/async-storage';

export interface CacheStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Holds cached server data and form autosaves. */
export const cacheStorage: CacheStorage = AsyncStorage;
