import { reloadAppAsync } from "expo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { BackHandler, Linking, Platform } from "react-native";

import { letterlarkDevice } from "../../modules/letterlark-device";

const KEEP_AWAKE_TAG = "spelling";

let launchCount = 0;

export const system = {
  appVersion: Constants.expoConfig?.version,
  createId: () => randomUUID(),
  openSettings: () => Linking.openSettings(),
  keepScreenAwake: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  allowScreenSleep: () => deactivateKeepAwake(KEEP_AWAKE_TAG),

  /** Makes Android's back button and gesture do nothing, until the returned function is called. */
  blockBackButton() {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  },

  /**
   * Call once for each app instance. Android can start a new activity in a running JavaScript
   * runtime. By then expo-speech has shut its engine down, and an interrupted image picker cancels
   * every later pick; only a reload creates those modules again.
   */
  async reloadIfActivityWasRecreated() {
    launchCount += 1;
    if (Platform.OS === "android" && launchCount > 1)
      await reloadAppAsync("activity was recreated");
  },

  /** On Android the manifest excludes the data. */
  async excludeDataFromBackup() {
    if (Platform.OS === "ios") await letterlarkDevice.excludeDataFromBackup();
  },
};
