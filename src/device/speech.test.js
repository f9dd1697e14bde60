import * as Speech from "expo-speech";
import { Platform } from "react-native";

import { letterlarkDevice } from "../../modules/letterlark-device";
import { speech } from "./speech";

jest.mock("expo", () => ({ requireNativeModule: () => ({ listOfflineVoiceIds: jest.fn() }) }));
jest.mock("expo-speech", () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn() }));

async function listOfflineIds(platformName, identifiers) {
  jest.replaceProperty(Platform, "OS", platformName);
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    identifiers.map((identifier) => ({ identifier, name: identifier, language: "en-US" })),
  );
  const voices = await speech.listVoices();
  return voices.filter((voice) => !voice.requiresNetwork).map((voice) => voice.id);
}

describe("speech", () => {
  it("treats every iOS voice as offline", async () => {
    expect(await listOfflineIds("ios", ["Samantha"])).toEqual(["Samantha"]);
  });

  it("treats an Android voice as offline only if the engine says so", async () => {
    letterlarkDevice.listOfflineVoiceIds.mockResolvedValue(["en-US-SMTf00"]);
    const identifiers = ["en-US-SMTf00", "en-us-x-tpf-local", "en-us-x-tpf-network"];

    expect(await listOfflineIds("android", identifiers)).toEqual(["en-US-SMTf00"]);
  });

  it("uses the -local suffix when the Android engine cannot be asked", async () => {
    letterlarkDevice.listOfflineVoiceIds.mockResolvedValue(null);
    const identifiers = ["en-US-language", "en-us-x-tpf-local", "en-us-x-tpf-network"];

    expect(await listOfflineIds("android", identifiers)).toEqual(["en-us-x-tpf-local"]);
  });

  it("passes the voice and the callbacks", () => {
    const onStopped = jest.fn();
    speech.speak("hello", { voiceId: "Samantha", rate: 0.9, onStopped });
    expect(Speech.speak).toHaveBeenCalledWith("hello", { voice: "Samantha", rate: 0.9, onStopped });
  });

  it("always passes a rate, and never an empty voice id", () => {
    speech.speak("hello", { voiceId: "" });
    expect(Speech.speak).toHaveBeenLastCalledWith("hello", { voice: undefined, rate: 1 });
  });
});
