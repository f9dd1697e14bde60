import { createFakeAudio } from "./audio";
import { createFakeFeedClient } from "./feedClient";
import { createFakeFiles } from "./files";
import { createFakeDocuments, createFakePhotos } from "./pickers";
import {
  createFakeEventSource,
  createFakeFlags,
  createFakeHaptics,
  createFakePrinter,
  createFakeSharing,
  createFakeSystem,
  createFakeTextRecognition,
} from "./platform";
import { createFakePersonalVoice, createFakeSpeech } from "./speech";
import { createFakeSqlite } from "./sqlite";
import { createFakeWebViewHost } from "./webViewHost";

export { createFakeFiles, createFakeSqlite, createFakeWebViewHost };

/**
 * Creates the adapters of one simulated device, for Jest and for Node benchmarks. Starting the app
 * again with the same object is a restart on that device.
 * @param {object} [overrides] Adapters that replace the default fakes, by name.
 */
export function createFakeAdapters(overrides = {}) {
  const files = overrides.files ?? createFakeFiles();
  return {
    sqlite: createFakeSqlite(),
    flags: createFakeFlags(),
    system: createFakeSystem(),
    haptics: createFakeHaptics(),
    speech: createFakeSpeech(),
    personalVoice: createFakePersonalVoice(),
    audio: createFakeAudio(),
    files,
    photos: createFakePhotos(files),
    documents: createFakeDocuments(files),
    sharing: createFakeSharing(files),
    printer: createFakePrinter(),
    textRecognition: createFakeTextRecognition(),
    network: createFakeEventSource(),
    keyboard: createFakeEventSource(),
    feedClient: createFakeFeedClient(),
    WebViewHost: createFakeWebViewHost(),
    ...overrides,
  };
}
