/** A browser needs no task: a hidden tab keeps its timers, and a closed tab has no session. */
export async function startBackgroundPolling(): Promise<void> {}
