/**
 * Returns a function that runs each operation after the earlier ones have settled, and settles as
 * that operation does.
 */
export function createSerialQueue() {
  let queueTail = Promise.resolve();

  return function enqueueOperation(operation) {
    const result = queueTail.then(operation);
    // Resolving to undefined releases the result, which may be large.
    queueTail = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
