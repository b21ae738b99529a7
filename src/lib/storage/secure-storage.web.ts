import type { StateStorage } from 'zustand/middleware';

/** Ward computers are shared, so a session ends with its browser tab. */
export const secureStorage: StateStorage = sessionStorage;
