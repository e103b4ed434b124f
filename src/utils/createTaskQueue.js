/** Returns `enqueue(task)`, which runs asynchronous tasks one at a time and returns each result. */
export function createTaskQueue() {
  let previousResult = Promise.resolve();

  return function enqueue(task) {
    previousResult = previousResult.then(task, task);
    return previousResult;
  };
}
