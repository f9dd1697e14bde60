import { shareAsync } from "expo-sharing";

import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

describe("sharing", () => {
  it("passes the MIME type that Android requires", async () => {
    await sharing.shareFile("file:///cache/Sam.zip", { mimeType: "application/zip" });
    expect(shareAsync).toHaveBeenCalledWith("file:///cache/Sam.zip", {
      mimeType: "application/zip",
    });
  });
});
