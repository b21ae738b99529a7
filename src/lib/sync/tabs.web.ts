/** Coordinates the tabs of one browser, which share the queue in `localStorage`. */
import { runWithProcessLock } from './process-lock';

const CHANGE_THROTTLE_MS = 1000;

/** Takes the process lock `name`, and then runs `task` while no other tab holds that lock. */
export function runWithLock<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  // Browsers offer Web Locks only over HTTPS and on localhost.
  return runWithProcessLock(name, () =>
    window.isSecureContext ? navigator.locks.request(name, task) : task(),
  );
}

/** Calls `onChange`, throttled, when another tab changes a key that starts with `keyPrefix`. */
export function subscribeToOtherTabs(keyPrefix: string, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const handleEvent = (event: StorageEvent): void => {
    if (!event.key?.startsWith(keyPrefix)) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      onChange();
    }, CHANGE_THROTTLE_MS);
  };
  window.addEventListener('storage', handleEvent);
  return () => {
    clearTimeout(timer);
    window.removeEventListener('storage', handleEvent);
  };
}

export function warnBeforeTabCloses(shouldWarn: () => boolean): () => void {
  const handleEvent = (event: BeforeUnloadEvent): void => {
    if (shouldWarn()) event.preventDefault();
  };
  window.addEventListener('beforeunload', handleEvent);
  return () => window.removeEventListener('beforeunload', handleEvent);
}
