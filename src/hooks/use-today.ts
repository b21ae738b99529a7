import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getMsUntilMidnight, getToday } from '@/lib/dates';

/** Timers pause in the background, so a return to the foreground counts as a change too. */
function subscribeToDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkDate(): void {
    clearTimeout(timer);
    timer = setTimeout(checkDate, getMsUntilMidnight());
    onChange();
  }

  checkDate();
  const unsubscribe = focusManager.subscribe(checkDate);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Returns today's date, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, getToday);
}
