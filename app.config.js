const { version } = require("./package.json");

const APP_ID = "org.letterlark.app";
const PAGE_COLOR = "#F4F7F8";

const feedUrl = process.env.EXPO_PUBLIC_FEED_URL;
if (process.env.NODE_ENV === "production" && feedUrl && !feedUrl.startsWith("https://")) {
  throw new Error(
    `EXPO_PUBLIC_FEED_URL must start with https:// in a release, received ${feedUrl}`,
  );
}

module.exports = {
  name: "Letterlark",
  slug: "letterlark",
  version,
  scheme: "letterlark",
  platforms: ["ios", "android"],
  orientation: "default",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // The board holds the back button through BackHandler.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: PAGE_COLOR,
    },
    permissions: ["android.permission.CAMERA"],
    // The template and the libraries declare these; the app needs none of them.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash-icon.png", imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Take a photo of a learner, a paper board or a worksheet. Photos stay on this device.",
        photosPermission:
          "Choose a photo for a learner, a board or a worksheet. Photos stay on this device.",
        microphonePermission: false,
      },
    ],
    "./plugins/withDataExtractionRules",
    "./plugins/withNavigationConfigChange",
    "./plugins/withoutMlKitUploads",
  ],
};
