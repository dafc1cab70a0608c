export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/** Returns a function that enqueues `task`. Calls made before a queued run starts share that run. */
export function createCoalescedTask(
  enqueueTask: TaskQueue,
  task: () => Promise<void>,
): () => Promise<void> {
  let queuedRun: Promise<void> | undefined;
  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = undefined;
      return task();
    });
    return queuedRun;
  };
}
