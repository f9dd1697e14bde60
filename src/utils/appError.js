/**
 * Creates an Error whose `translationKey` selects the text that the user sees.
 * @param {string} translationKey
 * @param {string} message Technical description for developers.
 * @param {{ values?: object, cause?: unknown }} [options] `values` are interpolated in the text.
 */
export function createAppError(translationKey, message, { values, cause } = {}) {
  return Object.assign(new Error(message, { cause }), { translationKey, values });
}
