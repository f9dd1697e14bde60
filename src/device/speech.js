import * as Speech from "expo-speech";
import { Platform } from "react-native";

import { letterlarkDevice } from "../../modules/letterlark-device";

/** expo-speech does not mark Android's network voices, which send their text off the device. */
async function createOfflinePredicate() {
  if (Platform.OS !== "android") return () => true;
  const offlineVoiceIds = await letterlarkDevice.listOfflineVoiceIds();
  return (voiceId) => offlineVoiceIds?.includes(voiceId) ?? voiceId.endsWith("-local");
}

export const speech = {
  async listVoices() {
    const [voices, isOffline] = await Promise.all([
      Speech.getAvailableVoicesAsync(),
      createOfflinePredicate(),
    ]);
    return voices.map(({ identifier, name, language }) => ({
      id: identifier,
      name,
      locale: language,
      requiresNetwork: !isOffline(identifier),
    }));
  },

  // Android keeps the previous rate when none is passed, and iOS throws on an empty voice id.
  speak(text, { voiceId, rate = 1, ...callbacks } = {}) {
    Speech.speak(text, { voice: voiceId || undefined, rate, ...callbacks });
  },

  stop: () => Speech.stop(),
};
