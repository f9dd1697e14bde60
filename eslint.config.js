const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

// A directory may import from the layers after its own, never from the layers before it.
const LAYERS = [
  ["app"],
  ["src/components"],
  ["src/hooks"],
  ["src/store"],
  ["src/services"],
  ["src/db", "src/print", "src/webview"],
  ["src/config", "src/i18n", "src/theme", "src/utils"],
  ["src/domain"],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: "Imports run app > components > hooks > store > services > db, print > domain.",
}));

const boundaryZones = [
  {
    target: "src/db",
    from: ["src/print", "src/webview"],
    message: "src/db holds storage only; combine it with other modules in a service.",
  },
  {
    target: ["src/print", "src/webview"],
    from: "src/db",
    message: "Query src/db in a service, and pass the rows as an argument.",
  },
  {
    target: [...LAYERS.flat(), "src/registerApp.js"],
    from: "src/device",
    message: "Only an entry point imports src/device; receive the adapter as an argument.",
  },
  {
    target: "src/device",
    from: ["app", "src/components", "src/hooks", "src/store", "src/services", "src/db"],
    message: "An adapter holds library calls only; move the logic to a service.",
  },
  {
    target: ["app", "src", "modules", "index.js"],
    from: ["dev", "test", "scripts"],
    message: "The released app must not import from dev/, test/ or scripts/.",
  },
];

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/dist/",
    "**/generated/",
    "**/*.generated.*",
    "**/*.d.ts",
    "android/",
    "artifacts/",
    "ios/",
    "server/",
  ]),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: {
      "import/resolver": { typescript: { project: `${__dirname}/jsconfig.json` } },
      // Parsing packages to list their exports doubles the lint time and misreads CommonJS.
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/named": "error",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["{app,src,modules}/**/*.js", "index.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, ...boundaryZones] },
      ],
    },
  },
  {
    files: ["src/domain/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|expo|@react-native|@expo)",
              message: "src/domain imports neither React nor a native module.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.config.js", "dev/server/**/*.js", "{plugins,scripts,test}/**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["**/*.test.js", "test/**/*.js"],
    ignores: ["test/e2e/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // A Playwright fixture destructures its dependencies, even none, and calls `use`.
    files: ["test/e2e/**/*.js"],
    rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" },
  },
]);
