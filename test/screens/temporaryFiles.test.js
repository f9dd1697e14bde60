import { createFakeAdapters } from "../fakes";
import { startApp } from "../support";

test("a launch deletes old exports and picker copies, and nothing else in the cache", async () => {
  const adapters = createFakeAdapters();
  const { files } = adapters;
  const stalePaths = [
    "exports/Sam.zip",
    "recognition/page.jpg",
    "DocumentPicker/a.zip",
    "ImagePicker/b.jpg",
    "ImageManipulator/c.jpg",
  ];
  for (const path of [...stalePaths, "ExponentAsset-font.ttf"]) {
    await files.writeBytes(files.getCacheUri(path), Uint8Array.of(1));
  }

  await startApp({ adapters });

  expect(await files.listNames(files.getCacheUri(""))).toEqual(["ExponentAsset-font.ttf"]);
});
