const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const RUNTIME_PACKAGE = "com.google.android.datatransport.runtime";
const UPLOAD_COMPONENTS = {
  service: [
    `${RUNTIME_PACKAGE}.backends.TransportBackendDiscovery`,
    `${RUNTIME_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${RUNTIME_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

/** Removes from the merged manifest the components through which ML Kit uploads usage metrics. */
module.exports = function withoutMlKitUploads(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    for (const [tagName, classNames] of Object.entries(UPLOAD_COMPONENTS)) {
      const otherComponents = (application[tagName] ?? []).filter(
        (component) => !classNames.includes(component.$["android:name"]),
      );
      const removalMarkers = classNames.map((className) => ({
        $: { "android:name": className, "tools:node": "remove" },
      }));
      application[tagName] = [...otherComponents, ...removalMarkers];
    }
    return modConfig;
  });
};
