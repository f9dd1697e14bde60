import AsyncStorage from "@react-native-async-storage/async-storage";

import { audio } from "./audio";
import { documents } from "./documents";
import { files } from "./files";
import { haptics } from "./haptics";
import { keyboard } from "./keyboard";
import { LayoutRoot } from "./LayoutRoot";
import { network } from "./network";
import { personalVoice } from "./personalVoice";
import { photos } from "./photos";
import { printer } from "./printer";
import { sharing } from "./sharing";
import { speech } from "./speech";
import { sqlite } from "./sqlite";
import { system } from "./system";
import { textRecognition } from "./textRecognition";
import { WebViewHost } from "./WebViewHost";

export const deviceAdapters = {
  sqlite,
  flags: AsyncStorage,
  system,
  haptics,
  speech,
  personalVoice,
  audio,
  files,
  photos,
  documents,
  sharing,
  printer,
  textRecognition,
  network,
  keyboard,
  LayoutRoot,
  WebViewHost,
};
