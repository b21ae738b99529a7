/** Coordinates the tabs of one browser, which share the queue in `localStorage`. */
import { runWithProcessLock } from './process-lock';

/** Runs `task` while no tab runs another task that has the same `name`. */
export function runWithLock<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  // Browsers offer Web Locks only over HTTPS and on localhost.
  return window.isSecureContext
    ? navigator.locks.request(name, task)
    : runWithProcessLock(name, task);
}

export function subscribeToOtherTabs(onStorageChange: (key: string) => void): () => void {
  const handleEvent = (event: StorageEvent): void => {
    if (event.key !== null) onStorageChange(event.key);
  };
  window.addEventListener('storage', handleEvent);
  return () => window.removeEventListener('storage', handleEvent);
}

export function warnBeforeTabCloses(shouldWarn: () => boolean): () => void {
  const handleEvent = (event: BeforeUnloadEvent): void => {
    if (shouldWarn()) event.preventDefault();
  };
  window.addEventListener('beforeunload', handleEvent);
  return () => window.removeEventListener('beforeunload', handleEvent);
}
