import type { CacheStorage } from './cache-storage';

/** Ward computers are shared, so cached data ends with its browser tab. */
export const cacheStorage: CacheStorage = {
  getAllKeys: async () => Object.keys(sessionStorage),
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
