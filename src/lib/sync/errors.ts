/** A write that the queue could not store or send. `message` is fit to show to the user. */
export class QueueError extends Error {
  override name = 'QueueError';
}

export function createStorageError(cause: unknown): QueueError {
  return new QueueError('Couldn’t save on this device. Free some storage and try again.', {
    cause,
  });
}
