import { createStore } from 'zustand/vanilla';

/** Names the screen that a closing one has uncovered, before the router gives it the focus. */
export const uncoveredScreenStore = createStore<{ routeKey?: string }>(() => ({}));
