import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { photos } from "./photos";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

function mockSourceImage(size) {
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: "file:///cache/out.jpg", ...size })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

const reencodePhoto = () => photos.reencodePhoto("file:///cache/in.heic", { maxSizePx: 1000 });

describe("photos", () => {
  it("returns the uri of a picked photo", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///a.heic" }] });
    expect(await photos.pickPhoto()).toEqual({ uri: "file:///a.heic" });
  });

  it("returns null for a cancelled pick", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pickPhoto()).toBeNull();
  });

  it("returns null when no pick was interrupted", async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
    expect(await photos.getPendingPhoto()).toBeNull();
  });

  it.each([
    [{ width: 4000, height: 3000 }, { width: 1000 }],
    [{ width: 3000, height: 4000 }, { height: 1000 }],
  ])("limits the longer side of %p", async (size, expectedResize) => {
    const { context } = mockSourceImage(size);
    await reencodePhoto();
    expect(context.resize).toHaveBeenCalledWith(expectedResize);
  });

  it("saves a small photo as JPEG without enlarging it", async () => {
    const { context, image } = mockSourceImage({ width: 300, height: 200 });

    expect(await reencodePhoto()).toEqual({
      uri: "file:///cache/out.jpg",
      width: 300,
      height: 200,
    });
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
    expect(context.resize).not.toHaveBeenCalled();
  });

  it("releases the native image and context when saving fails", async () => {
    const { context, image } = mockSourceImage({ width: 300, height: 200 });
    image.saveAsync.mockRejectedValue(new Error("No space left"));

    await expect(reencodePhoto()).rejects.toThrow("No space left");
    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});
