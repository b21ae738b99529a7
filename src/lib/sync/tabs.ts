/** A phone runs one instance of the app. tabs.web.ts coordinates a browser's tabs. */
export { runWithProcessLock as runWithLock } from './process-lock';

export function subscribeToOtherTabs(_keyPrefix: string, _onChange: () => void): () => void {
  return () => {};
}

export function warnBeforeTabCloses(_shouldWarn: () => boolean): () => void {
  return () => {};
}
