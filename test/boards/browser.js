// Drives the Board Builder in the preview, for browser tests, screenshots and benchmarks.
import { openLearner, passGate } from "../e2e/support/navigation";

import { buildObf, encodeJson } from "./obfFiles";

export const pressButton = (page, name) =>
  page.getByRole("button", { name, exact: true }).filter({ visible: true }).last().click();

export async function openBoardList(page, learnerName = "Sam") {
  await openLearner(page, learnerName);
  await passGate(page, page.getByRole("button", { name: "Settings" }));
  await pressButton(page, "Boards");
  await page.getByRole("button", { name: "New board" }).waitFor();
}

/** Presses the button `buttonName`, and answers the file chooser that it opens with `bytes`. */
export async function chooseFile(page, buttonName, bytes) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({ name: "file", mimeType: "", buffer: Buffer.from(bytes) });
}

/** From the list of boards, opens `obf` in the review. */
export async function importBoard(page, obf) {
  await pressButton(page, "Import");
  await chooseFile(page, "Choose a file", encodeJson(obf));
  await page.getByLabel("Label", { exact: true }).waitFor();
}

function createPictureDataUri(index) {
  const hue = (index * 47) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="hsl(${hue} 55% 80%)"/>
    <circle cx="${150 + ((index * 130) % 500)}" cy="160" r="90" fill="#FFC940"/>
    <path d="M0 600 250 260 430 480 580 340 800 600Z" fill="hsl(${hue} 45% 35%)"/></svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString("base64")}`;
}

/** Builds a 10×10 board with a picture in each position for which `isFilled(index)` is true. */
export function buildPhotoBoardObf(isFilled = () => true) {
  const indexes = Array.from({ length: 100 }, (_, index) => index);
  const order = Array.from({ length: 10 }, (_, row) =>
    indexes.slice(row * 10, row * 10 + 10).map((index) => (isFilled(index) ? index : null)),
  );
  const filledIndexes = indexes.filter(isFilled);
  return buildObf(
    filledIndexes.map((id) => ({ id, label: `Trip ${id + 1}`, image_id: id })),
    {
      name: "Trips",
      grid: { rows: 10, columns: 10, order },
      images: filledIndexes.map((id) => ({ id, data: createPictureDataUri(id) })),
    },
  );
}

/** From the list of boards, makes `boardName` the learner's layout and returns to their Board. */
export async function openOnBoard(page, boardName) {
  await pressButton(page, `More actions for ${boardName}`);
  await page.getByRole("button", { name: /current board/ }).click();
  await pressButton(page, "Go back");
  await pressButton(page, "Lock");
  await page.getByTestId("key-cell-0-0").waitFor();
}
