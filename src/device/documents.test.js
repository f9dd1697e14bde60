import { getDocumentAsync } from "expo-document-picker";

import { documents } from "./documents";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 512 })) }));

const ASSET = { uri: "file:///cache/3F2A.pdf", name: "Fractions.pdf" };
const pickPdf = () => documents.pickDocument({ mimeTypes: ["application/pdf"] });

describe("documents", () => {
  it("returns the original name with the cache copy", async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ ...ASSET, size: 2048 }] });
    expect(await pickPdf()).toEqual({ ...ASSET, sizeBytes: 2048 });
  });

  it("measures the file when the provider reports no size", async () => {
    getDocumentAsync.mockResolvedValue({ assets: [ASSET] });
    expect(await pickPdf()).toEqual({ ...ASSET, sizeBytes: 512 });
  });

  it("returns null for a cancelled pick", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickPdf()).toBeNull();
  });
});
