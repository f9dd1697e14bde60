// react-native-webview delivers a message by evaluating it as script source, so a message of
// several megabytes blocks the UI thread. Each chunk starts with a one-character flag.
export const MAX_CHUNK_LENGTH = 256 * 1024;
const MORE_CHUNKS_FLAG = "+";
const LAST_CHUNK_FLAG = ".";

/**
 * Serializes `message` as JSON and passes it to `postChunk` in one or more strings.
 * @param {object} message
 * @param {(chunk: string) => void} postChunk
 */
export function postInChunks(message, postChunk) {
  const json = JSON.stringify(message);
  let startIndex = 0;
  while (json.length - startIndex > MAX_CHUNK_LENGTH) {
    const limitIndex = startIndex + MAX_CHUNK_LENGTH;
    // The native side converts each chunk to UTF-8, which corrupts half of a surrogate pair.
    const splitsSurrogatePair = json.codePointAt(limitIndex - 1) > 0xffff;
    const endIndex = splitsSurrogatePair ? limitIndex - 1 : limitIndex;
    postChunk(MORE_CHUNKS_FLAG + json.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  postChunk(LAST_CHUNK_FLAG + json.slice(startIndex));
}

/**
 * Returns a function that takes the chunks of `postInChunks` in order.
 * @param {(message: object) => void} onMessage Called once for each complete message.
 * @returns {(chunk: string) => void}
 */
export function createChunkReceiver(onMessage) {
  let parts = [];
  return function receiveChunk(chunk) {
    parts.push(chunk.slice(1));
    if (chunk[0] === MORE_CHUNKS_FLAG) return;
    const json = parts.join("");
    parts = [];
    onMessage(JSON.parse(json));
  };
}
