/**
 * Settles like `promise`, or rejects after `timeoutMs`.
 * @param {Promise<T>} promise
 * @param {number} timeoutMs
 * @param {string} operationName Names the operation in the error message.
 * @returns {Promise<T>}
 * @template T
 */
export function withTimeout(promise, timeoutMs, operationName) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Resolves when `promise` settles or after `durationMs`; the caller still awaits its result. */
export function waitAtMost(promise, durationMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, durationMs);
    Promise.allSettled([promise]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
