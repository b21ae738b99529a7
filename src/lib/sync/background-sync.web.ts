/** A browser has no background tasks. A hidden tab keeps syncing, and closing it warns. */
export function scheduleBackgroundSync(): void {}
