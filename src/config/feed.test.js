import { getFeedUrl } from "./feed";

describe("getFeedUrl", () => {
  it("accepts HTTPS in a release", () => {
    const url = "https://feed.example";
    expect(getFeedUrl({ url, isDevelopment: false })).toBe(url);
  });

  it("accepts HTTP in development only", () => {
    const url = "http://feed.example:8080";
    expect(getFeedUrl({ url, isDevelopment: true })).toBe(url);
    expect(getFeedUrl({ url, isDevelopment: false })).toBeNull();
  });

  it.each([null, "", "feed.example"])("returns null for the address %p", (url) => {
    expect(getFeedUrl({ url, isDevelopment: true })).toBeNull();
  });
});
