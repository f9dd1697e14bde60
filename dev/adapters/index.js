import AsyncStorage from "@react-native-async-storage/async-storage";
import { openDatabaseAsync } from "expo-sqlite";
import { Fragment } from "react";

import { createFeedClient } from "@/services/feed/feedClient";

import { createAudio } from "./audio";
import { createBlobStore } from "./blobStore";
import { createFiles } from "./files";
import { createKeyboard } from "./keyboard";
import { createPrinter, createSharing } from "./output";
import { createDocuments, createPhotos } from "./pickers";
import { createHaptics, createNetwork, createSystem } from "./platform";
import { createPersonalVoice, createSpeech } from "./speech";
import { createTextRecognition } from "./textRecognition";
import { createWebViewHost } from "./webViewHost";

/**
 * Creates browser stand-ins for the adapters in src/device.
 * @param {ReturnType<import("./inspector").createInspector>} inspector
 */
export function createPreviewAdapters(inspector) {
  const blobStore = createBlobStore();
  return {
    sqlite: { openDatabase: () => openDatabaseAsync("letterlark.db", { useNewConnection: true }) },
    flags: AsyncStorage,
    system: createSystem(inspector),
    haptics: createHaptics(inspector),
    speech: createSpeech(inspector),
    personalVoice: createPersonalVoice(inspector),
    audio: createAudio(blobStore, inspector),
    files: createFiles(blobStore, inspector),
    photos: createPhotos(blobStore, inspector),
    documents: createDocuments(blobStore),
    sharing: createSharing(blobStore),
    printer: createPrinter(inspector),
    textRecognition: createTextRecognition(blobStore),
    network: createNetwork(),
    keyboard: createKeyboard(),
    feedClient: createFeedClient({ baseUrl: "/feed", userAgent: null }),
    LayoutRoot: Fragment,
    WebViewHost: createWebViewHost(blobStore, inspector),
  };
}
