const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const rootPattern = __dirname.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

config.resolver.assetExts.push("bin", "txt", "wasm");
config.resolver.blockList.push(
  new RegExp(`^${rootPattern}[\\\\/](artifacts|server|dev[\\\\/]dist)([\\\\/]|$)`),
);

module.exports = config;
