import { printAsync } from "expo-print";

import { printer } from "./printer";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

const createCodedError = (code) => Object.assign(new Error(code), { code });

describe("printer", () => {
  it("passes the orientation and margins", async () => {
    await printer.printHtml("<p>Report</p>", { orientation: "landscape" });
    expect(printAsync).toHaveBeenCalledWith({
      html: "<p>Report</p>",
      orientation: "landscape",
      margins: { left: 36, top: 36, right: 36, bottom: 36 },
    });
  });

  it("resolves when the user cancels the iOS sheet", async () => {
    printAsync.mockRejectedValueOnce(createCodedError("ERR_PRINT_INCOMPLETE"));
    await expect(printer.printHtml("<p>Report</p>")).resolves.toBeUndefined();
  });

  it("rejects on any other error", async () => {
    printAsync.mockRejectedValueOnce(createCodedError("ERR_PRINTING_JOB_FAILED"));
    await expect(printer.printHtml("<p>Report</p>")).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
  });
});
