module.exports = function configureBabel(api) {
  return {
    presets: ["babel-preset-expo"],
    // Jest's CommonJS runtime has no import(); Metro implements it in the app.
    plugins: api.env("test") ? ["dynamic-import-node"] : [],
  };
};
