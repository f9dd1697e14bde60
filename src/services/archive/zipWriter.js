import { concatenateBytes } from "@/domain/bytes";
import { YIELD_INTERVAL_MS } from "@/utils/createYielder";

/**
 * Builds a zip archive. JPEG files are stored as they are, and other files are deflated.
 * @param {Map<string, Uint8Array>} contentsByPath
 * @param {{ onProgress?: (fraction: number) => void }} [options]
 * @returns {Promise<Uint8Array>}
 */
export async function writeZipEntries(contentsByPath, { onProgress } = {}) {
  const { default: JSZip } = await import("jszip");
  const zip = new JSZip();
  for (const [path, bytes] of contentsByPath) {
    const compression = path.endsWith(".jpg") ? "STORE" : "DEFLATE";
    zip.file(path, bytes, { compression, compressionOptions: { level: 1 }, createFolders: false });
  }

  const stream = zip.generateInternalStream({ type: "uint8array" });
  const chunks = [];
  let lastYieldTime = Date.now();
  let isPaused = false;

  function resumeStream() {
    isPaused = false;
    lastYieldTime = Date.now();
    stream.resume();
  }

  stream.on("data", (chunk, { percent }) => {
    chunks.push(chunk);
    if (isPaused || Date.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
    onProgress?.(percent / 100);
    // jszip schedules with setImmediate, a microtask in React Native; only a timer lets it render.
    isPaused = true;
    stream.pause();
    setTimeout(resumeStream, 0);
  });
  await new Promise((resolve, reject) => stream.on("end", resolve).on("error", reject).resume());
  return concatenateBytes(chunks);
}
