const os = require("node:os");

const expoPreset = require("jest-expo/jest-preset");

// Name prefixes of the packages that ship untranspiled source or only ES modules.
const TRANSFORMED_PACKAGES = [
  "@bjorn3/browser_wasi_shim",
  "@exodus/bytes",
  "@expo",
  "@react-native",
  "@react-navigation",
  "bignumber.js",
  "expo",
  "i18n-js",
  "make-plural",
  "react-native",
  "standard-navigation",
  "unicode-segmenter",
  "yaml",
];

module.exports = {
  preset: "jest-expo",
  testMatch: ["**/*.test.js"],
  modulePathIgnorePatterns: ["<rootDir>/(artifacts|server|android|ios|dev/dist)/"],
  setupFiles: ["<rootDir>/test/setupGlobals.js"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  transform: {
    "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"],
    "\\.(bin|html|txt|wasm)$": "jest-expo/src/preset/assetFileTransformer.js",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  // With a cold cache, the first screen test of a file also transforms every route.
  testTimeout: 120_000,
  // By default one core stays idle, which on two cores doubles the time.
  maxWorkers: Math.min(4, os.availableParallelism()),
};
