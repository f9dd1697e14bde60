const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * A keyboard or switch with arrow keys changes Android's `navigation` configuration each time it
 * connects. Unless the activity declares that change, Android recreates it mid-message.
 */
module.exports = function withNavigationConfigChange(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const changes = new Set([...attributes["android:configChanges"].split("|"), "navigation"]);
    attributes["android:configChanges"] = [...changes].join("|");
    return modConfig;
  });
};
