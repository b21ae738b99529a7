const lastTasks = new Map<string, Promise<unknown>>();

/** Runs `task` after every earlier task of this process that has the same `name` has settled. */
export function runWithProcessLock<Result>(
  name: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = Promise.allSettled([lastTasks.get(name)]).then(task);
  lastTasks.set(name, result);
  return result;
}
