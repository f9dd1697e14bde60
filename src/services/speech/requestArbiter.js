/** Keeps one speech request active at a time, and publishes its `messageId` in the status. */
export function createRequestArbiter(updateStatus) {
  let activeRequest = null;

  function replaceRequest(request) {
    activeRequest?.controller.abort();
    activeRequest = request;
    updateStatus({ speakingMessageId: request?.messageId ?? null });
  }

  return {
    isIdle: () => activeRequest === null,

    abortRequest: () => replaceRequest(null),

    /**
     * Aborts the active request and resolves to the result of `speak`. Feedback replaces only other
     * feedback, and is otherwise dropped.
     * @param {{ isFeedback?: boolean, messageId?: string }} options
     * @param {(signal: AbortSignal) => Promise<*>} speak
     */
    async runRequest({ isFeedback = false, messageId }, speak) {
      if (isFeedback && activeRequest && !activeRequest.isFeedback) return undefined;
      const request = { isFeedback, messageId, controller: new AbortController() };
      replaceRequest(request);
      try {
        return await speak(request.controller.signal);
      } finally {
        if (activeRequest === request) replaceRequest(null);
      }
    },
  };
}
