import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getToday } from '@/lib/dates';

/** Reads today's date on every render, and again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(focusManager.subscribe, getToday);
}
