const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];

function writeRules(androidDirectory) {
  const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
  return XML.writeXMLAsync({
    path: path.join(androidDirectory, "app/src/main/res/xml", `${RESOURCE_NAME}.xml`),
    xml: {
      "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } },
    },
  });
}

/** Excludes all app data from backup and device transfer; `allowBackup` no longer does both. */
module.exports = function withDataExtractionRules(config) {
  const configWithRules = withDangerousMod(config, [
    "android",
    async (modConfig) => {
      await writeRules(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
