/** Every call returns the result of the first, unless that one rejected. */
export function memoizeTask(task: () => Promise<void>): () => Promise<void> {
  let result: Promise<void> | undefined;
  return () =>
    (result ??= task().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}

/**
 * Runs task one at a time. Calls made during a run share one further run, so each call resolves
 * after a run that started no earlier than the call.
 */
export function serializeTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunScheduled = false;
  const startRun = () => {
    isRunScheduled = false;
    return task();
  };
  return () => {
    if (!isRunScheduled) {
      isRunScheduled = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}

/** Lets input and rendering run between the slices of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Resolves to undefined if promise is still pending after timeoutMs. */
export function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Returns a function that runs each task after all earlier ones have settled. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
