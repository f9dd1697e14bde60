import { Buffer } from "node:buffer";

import JSZip from "jszip";

import { CLIPS } from "@/domain/speech/clips";

import manifestV1 from "../fixtures/voice-manifest-v1.json";
import { startBridgePage } from "./bridgePage";

/** Returns the entries of a small voice file by path. Its audio and speaker data are not real. */
export function buildVoiceEntries(manifestFields = {}) {
  return {
    "manifest.json": Buffer.from(JSON.stringify({ ...manifestV1, ...manifestFields })),
    "voice.flitevox": Buffer.from("CMU_FLITE_CG_VOXDATA-v2.0\0speaker data"),
    ...Object.fromEntries(CLIPS.map(({ fileName }) => [`clips/${fileName}`, Buffer.from("RIFF")])),
  };
}

/** Zips `entries` as a voice file. */
export function buildVoiceFile(entries = buildVoiceEntries()) {
  const zip = new JSZip();
  Object.entries(entries).forEach(([path, bytes]) => zip.file(path, bytes));
  return zip.generateAsync({ type: "uint8array" });
}

/** Writes a voice to the fake file system as a finished download would. */
export async function installFakeVoice(files, manifestFields = {}) {
  const { id } = { ...manifestV1, ...manifestFields };
  for (const [path, bytes] of Object.entries(buildVoiceEntries(manifestFields))) {
    await files.writeBytes(files.getDocumentUri(`voices/${id}/${path}`), bytes);
  }
}

/** The speech page without Flite: it records each request, and returns the text as the audio. */
export function createFakeSpeechPage() {
  const waitForever = () => new Promise(() => {});

  const speechPage = {
    /** "auto", "loading" (never finishes loading) or "stalled" (never finishes synthesis). */
    mode: "auto",
    /** Synthesis of this text fails. */
    unspeakableText: null,
    /** @type {{ premiumId: string, text: string }[]} */
    requests: [],

    /** Starts one page, and returns the function that delivers a message to it. */
    start(onMessage) {
      let premiumId;
      const handlers = {
        loadVoice({ manifest }) {
          premiumId = manifest.id;
          return speechPage.mode === "loading" ? waitForever() : null;
        },
        synthesizeUtterance({ text }) {
          speechPage.requests.push({ premiumId, text });
          if (speechPage.mode === "stalled") return waitForever();
          if (text === speechPage.unspeakableText) throw new RangeError("Audio is silent");
          return Buffer.from(text).toString("base64");
        },
      };
      return startBridgePage(handlers, onMessage);
    },
  };
  return speechPage;
}

/** Makes the fake feed list and serve a voice file, and returns its feed entry. */
export async function publishFakeVoice({ files, feedClient }, manifestFields = {}, fileBytes) {
  const { id, name, locale, description } = { ...manifestV1, ...manifestFields };
  const bytes = fileBytes ?? (await buildVoiceFile(buildVoiceEntries(manifestFields)));
  const feedVoice = { id, name, locale, description, sizeBytes: bytes.length };
  feedClient.voices = [...feedClient.voices.filter((voice) => voice.id !== id), feedVoice];
  files.remoteBytesByUrl.set(feedClient.getVoiceFileUrl(id), bytes);
  return feedVoice;
}
