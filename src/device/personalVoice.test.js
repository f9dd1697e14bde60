import { Platform } from "react-native";

import { personalVoice } from "./personalVoice";

jest.mock("expo", () => ({
  requireNativeModule: () => ({
    getPersonalVoiceStatus: async () => "undetermined",
    requestPersonalVoicePermission: async () => "granted",
    listPersonalVoiceIds: async () => ["personal-1"],
  }),
}));

function callEachMethod(platformName) {
  jest.replaceProperty(Platform, "OS", platformName);
  const { getStatus, requestPermission, listVoiceIds } = personalVoice;
  return Promise.all([getStatus(), requestPermission(), listVoiceIds()]);
}

describe("personalVoice", () => {
  it("asks the local module on iOS", async () => {
    expect(await callEachMethod("ios")).toEqual(["undetermined", "granted", ["personal-1"]]);
  });

  it("is unsupported on Android", async () => {
    expect(await callEachMethod("android")).toEqual(["unsupported", "unsupported", []]);
  });
});
