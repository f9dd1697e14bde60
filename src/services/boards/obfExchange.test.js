import { buildGrid } from "../../../test/boards/grids";
import { buildObf, buildObz, encodeJson } from "../../../test/boards/obfFiles";
import { startBridgePage } from "../../../test/fakes/bridgePage";
import { createTestDevice } from "../../../test/support/device";

const PICTURE_BYTES = Buffer.from("picture");
const PICTURE_DATA_URI = `data:image/png;base64,${PICTURE_BYTES.toString("base64")}`;

/** Stands in for the image page: it returns the input's bytes, and rejects an empty image. */
function convertToJpeg({ dataUri }) {
  const base64 = dataUri.split(",")[1];
  if (!base64) throw Object.assign(new Error("cannot decode"), { name: "EncodingError" });
  return base64;
}

function arrangeDevice() {
  const { adapters, services } = createTestDevice();
  services.webViews.subscribe(() => {
    for (const { hostRef, hostProps } of services.webViews.getPages()) {
      hostRef.current ??= { postMessage: startBridgePage({ convertToJpeg }, hostProps.onMessage) };
    }
  });
  function pickFile(bytes, sizeBytes) {
    adapters.documents.nextDocument = { name: "board", bytes, sizeBytes };
    return services.boards.pickBoardFile();
  }
  const importFile = async (bytes, options) =>
    services.boards.prepareImportedBoard(await pickFile(bytes), 0, options);
  const { files } = adapters;
  const readPhoto = async (cell) =>
    Buffer.from(await files.readBytes(files.getDocumentUri(cell.photoUri)));
  return { adapters, services, pickFile, importFile, readPhoto };
}

const buildPictureObf = (image) =>
  buildObf([{ label: "cat", image_id: 7 }], { images: [{ id: "7", ...image }] });

describe("import", () => {
  test("stores an inline image as the cell's photo", async () => {
    const { importFile, readPhoto } = arrangeDevice();
    const { board } = await importFile(encodeJson(buildPictureObf({ data: PICTURE_DATA_URI })));
    expect(await readPhoto(board.cells[0])).toEqual(PICTURE_BYTES);
  });

  test.each([
    ["its own path", { path: "/images/cat.png" }, {}],
    ["the manifest", { path: "cat.png" }, { 7: "images//cat.png" }],
  ])("finds a packaged image by %s", async (_, image, images) => {
    const { importFile, readPhoto } = arrangeDevice();
    const obz = await buildObz({
      "manifest.json": { root: "a.obf", paths: { images } },
      "a.obf": buildPictureObf(image),
      "images/cat.png": PICTURE_BYTES,
    });
    expect(await readPhoto((await importFile(obz)).board.cells[0])).toEqual(PICTURE_BYTES);
  });

  test.each([
    ["externalImages", { url: "https://example.invalid/cat.png" }],
    ["externalImages", { data: "https://example.invalid/cat.png" }],
    ["corruptImages", { data: "data:image/png;base64," }],
  ])("keeps the label and reports %s for %j", async (type, image) => {
    const { board, notices } = await arrangeDevice().importFile(encodeJson(buildPictureObf(image)));
    expect(board.cells).toMatchObject([{ label: "cat", photoUri: null }]);
    expect(notices).toEqual([{ type, labels: ["cat"] }]);
  });

  test("lists the root board first, and counts an unreadable one", async () => {
    const obz = await buildObz({
      "manifest.json": { root: "home.obf" },
      "broken.obf": Buffer.from("{"),
      "food.obf": buildObf([], { name: "Food" }),
      "home.obf": buildObf([], { name: "Home" }),
    });
    expect(await arrangeDevice().pickFile(obz)).toMatchObject({
      boards: [{ name: "Home" }, { name: "Food" }],
      unreadableCount: 1,
    });
  });

  test("reads a file with a byte order mark", async () => {
    const bytes = Buffer.from(`\ufeff${JSON.stringify(buildObf([{ label: "café" }]))}`);
    expect((await arrangeDevice().importFile(bytes)).board.cells[0].label).toBe("café");
  });

  test.each([
    ["an empty file", async () => Buffer.alloc(0)],
    ["other JSON", async () => encodeJson({ name: "Sam" })],
    ["another app's zip", () => buildObz({ "learner.json": {} })],
  ])("rejects %s and leaves no file", async (_, createBytes) => {
    const { adapters, pickFile } = arrangeDevice();
    await expect(pickFile(await createBytes())).rejects.toMatchObject({
      translationKey: "boards.import.notABoard",
    });
    expect(adapters.files.bytesByUri.size).toBe(0);
  });

  test("rejects a file over 100 MB", async () => {
    await expect(arrangeDevice().pickFile(Buffer.alloc(1), 101 * 1024 ** 2)).rejects.toMatchObject({
      translationKey: "common.archive.tooLarge",
    });
  });

  test("a cancelled import leaves no photo", async () => {
    const { adapters, importFile } = arrangeDevice();
    const bytes = encodeJson(buildPictureObf({ data: PICTURE_DATA_URI }));
    expect(await importFile(bytes, { signal: { aborted: true } })).toBeNull();
    expect(await adapters.files.listNames(adapters.files.getDocumentUri("photos"))).toEqual([]);
  });
});

describe("export", () => {
  const photoCell = { label: "Mom", photoUri: "photos/mom.jpg" };

  test("a board with an icon, a photo and a gap imports with the same content", async () => {
    const { adapters, services, importFile, readPhoto } = arrangeDevice();
    await adapters.files.writeBytes(adapters.files.getDocumentUri("photos/mom.jpg"), PICTURE_BYTES);
    const grid = buildGrid([
      [{ label: "Water", iconKey: "water", speakText: "A drink" }, "", photoCell],
    ]);
    await services.boards.shareObf({ id: "1", name: "Lunch", ...grid });

    const { board } = await importFile(adapters.sharing.sharedFiles[0].bytes);

    const cells = [grid.cells[0], { ...grid.cells[1], photoUri: expect.any(String) }];
    expect(board).toMatchObject({ name: "Lunch", ...grid, cells });
    expect(await readPhoto(board.cells[1])).toEqual(PICTURE_BYTES);
  });

  test("the file name has no path characters", async () => {
    const { adapters, services } = arrangeDevice();
    await services.boards.shareObf({ id: "1", name: "../Art / music?", ...buildGrid([["a"]]) });
    expect(adapters.sharing.sharedFiles[0].uri).toBe("file:///cache/exports/Art-music.obf");
  });

  test("a missing photo is counted", async () => {
    const board = { id: "1", name: "Family", ...buildGrid([[photoCell]]) };
    expect(await arrangeDevice().services.boards.shareObf(board)).toEqual({ missingPhotoCount: 1 });
  });
});
