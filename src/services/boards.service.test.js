import { buildGrid, getLabelRows } from "../../test/boards/grids";
import { addLearner, createTestDevice } from "../../test/support/device";

async function arrangeDevice() {
  const { adapters, services } = createTestDevice();
  const { boards, photos } = services;
  const learner = await addLearner(services);
  adapters.photos.nextPhoto = { width: 4000, height: 3000 };
  const saveBoard = (rows, fields) =>
    boards.saveBoard(learner.id, {
      ...boards.createBoard(buildGrid(rows)),
      name: "Lunch",
      ...fields,
    });
  const savePhotoBoard = async (fields) =>
    saveBoard([[{ label: "Mom", photoUri: await photos.addPhoto("library") }]], fields);
  const listFileUris = () => [...adapters.files.bytesByUri.keys()];
  return { adapters, services, boards, learner, saveBoard, savePhotoBoard, listFileUris };
}

test("a saved board keeps its gaps", async () => {
  const { boards, learner, saveBoard } = await arrangeDevice();
  const rows = [
    ["", "yes"],
    ["", ""],
  ];
  const { id } = await saveBoard(rows);
  expect(getLabelRows(await boards.findBoard(learner.id, id))).toEqual(rows);
});

test("saving a board again keeps its name", async () => {
  const { saveBoard } = await arrangeDevice();
  const { id } = await saveBoard([["yes"]]);
  expect((await saveBoard([["no"]], { id })).name).toBe("Lunch");
});

test("a name that another board has gains a number within 40 characters", async () => {
  const { saveBoard } = await arrangeDevice();
  await saveBoard([["yes"]], { name: "a".repeat(40) });
  expect((await saveBoard([["no"]], { name: "A".repeat(40) })).name).toBe(`${"A".repeat(36)} (2)`);
});

test("a failed save keeps the stored board", async () => {
  const { boards, learner, saveBoard } = await arrangeDevice();
  const { id } = await saveBoard([["yes"]]);
  await expect(saveBoard([["x".repeat(61)]], { id })).rejects.toThrow("CHECK");
  expect(getLabelRows(await boards.findBoard(learner.id, id))).toEqual([["yes"]]);
});

test("another learner cannot read a board", async () => {
  const { services, boards, saveBoard } = await arrangeDevice();
  const other = await addLearner(services, { name: "Noor" });
  expect(await boards.findBoard(other.id, (await saveBoard([["yes"]])).id)).toBeNull();
});

test("replacing a photo deletes the previous file", async () => {
  const { savePhotoBoard, listFileUris } = await arrangeDevice();
  const { id } = await savePhotoBoard();
  const { cells } = await savePhotoBoard({ id });
  expect(listFileUris()).toEqual([`file:///documents/${cells[0].photoUri}`]);
});

test("a photo file is deleted with the last board that uses it", async () => {
  const { services, boards, learner, savePhotoBoard, listFileUris } = await arrangeDevice();
  const other = await addLearner(services, { name: "Noor" });
  const board = await savePhotoBoard();
  await boards.copyBoard(board, [other.id]);

  await boards.deleteBoard(learner.id, board.id);
  expect(listFileUris()).toHaveLength(1);

  const [copy] = await boards.listBoards(other.id);
  await boards.deleteBoard(other.id, copy.id);
  expect(listFileUris()).toEqual([]);
});

test("a failed recognition leaves no file", async () => {
  const { adapters, boards, listFileUris } = await arrangeDevice();
  adapters.textRecognition.recognizeText = () => Promise.reject(new Error("no model"));
  await expect(
    boards.scanBoardPhoto(await boards.acquireBoardPhoto("camera")),
  ).rejects.toMatchObject({
    translationKey: "boards.scan.failed",
  });
  expect(listFileUris()).toEqual([]);
});
