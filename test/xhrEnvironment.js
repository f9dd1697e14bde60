const { TestEnvironment } = require("jest-environment-jsdom");

/** jsdom, for its working XMLHttpRequest, plus the globals that a phone has and jsdom lacks. */
module.exports = class XhrEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { ReadableStream, TextDecoder, TextEncoder });
  }
};
