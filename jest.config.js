module.exports = {
  preset: "jest-expo",
  testMatch: ["**/*.test.js"],
};
