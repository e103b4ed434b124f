import {ignoreFailure} from './ignoreFailure';

/**
 * Returns `enqueue(task)`, which runs asynchronous tasks one at a time and returns each result.
 * A failure reaches only a caller that awaits it, and later tasks still run.
 */
export function createTaskQueue() {
  let queueTail = Promise.resolve();

  return function enqueue(task) {
    const result = queueTail.then(() => task());
    queueTail = result.catch(ignoreFailure);
    return result;
  };
}
