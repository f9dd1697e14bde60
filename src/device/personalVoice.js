import { Platform } from "react-native";

import { letterlarkDevice } from "../../modules/letterlark-device";

export const personalVoice = {
  async getStatus() {
    return Platform.OS === "ios" ? letterlarkDevice.getPersonalVoiceStatus() : "unsupported";
  },
  async requestPermission() {
    return Platform.OS === "ios"
      ? letterlarkDevice.requestPersonalVoicePermission()
      : "unsupported";
  },
  async listVoiceIds() {
    return Platform.OS === "ios" ? letterlarkDevice.listPersonalVoiceIds() : [];
  },
};
