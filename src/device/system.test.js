import { reloadAppAsync } from "expo";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import { letterlarkDevice } from "../../modules/letterlark-device";
import { system } from "./system";

jest.mock("expo", () => ({
  reloadAppAsync: jest.fn(),
  requireNativeModule: () => ({ excludeDataFromBackup: jest.fn() }),
}));
jest.mock("expo-crypto", () => ({}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe("system", () => {
  beforeEach(() => jest.clearAllMocks());

  it.each([
    ["ios", 1],
    ["android", 0],
  ])("on %s makes %i native calls to exclude data from backup", async (platformName, callCount) => {
    jest.replaceProperty(Platform, "OS", platformName);
    await system.excludeDataFromBackup();
    expect(letterlarkDevice.excludeDataFromBackup).toHaveBeenCalledTimes(callCount);
  });

  it("on Android reloads the runtime only for its second app instance", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    await system.reloadIfActivityWasRecreated();
    expect(reloadAppAsync).not.toHaveBeenCalled();
    await system.reloadIfActivityWasRecreated();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it("releases the same wake lock that it acquired", async () => {
    await system.keepScreenAwake();
    await system.allowScreenSleep();
    expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
  });
});
