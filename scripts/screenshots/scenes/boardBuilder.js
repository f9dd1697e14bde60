import {
  buildPhotoBoardObf,
  chooseFile,
  importBoard,
  openBoardList,
  openOnBoard,
  pressButton,
} from "../../../test/boards/browser";
import { buildObf, buildObz } from "../../../test/boards/obfFiles";
import { PAPER_BOARDS, generateBoardPhoto } from "../../../test/boards/paperBoards";
import { pressRadio } from "../../../test/e2e/support/controls";
import { tapKey } from "../../../test/e2e/support/touch";

async function scanPaperBoard(page, board) {
  const photoPage = await page.context().newPage();
  const { jpeg } = await generateBoardPhoto(photoPage, board, { tiltDegrees: 3, isRuled: false });
  await photoPage.close();
  await chooseFile(page, "Choose photo", jpeg);
}

export default {
  async "builder-edit"({ page, capture }) {
    await openBoardList(page);
    await capture("builder-list");
    await pressButton(page, "More actions for Lunch");
    await capture("builder-menu");
    await pressButton(page, "Close");
    await pressButton(page, "Edit Lunch");
    await pressRadio(page, "Row 1, column 2: Water");
    await capture("builder-editor");
    await pressButton(page, "See all icons");
    await capture("builder-icons");
    await pressButton(page, "Close");
    await pressButton(page, "Move");
    await capture("builder-move");
    await pressButton(page, "Cancel");
    await pressButton(page, "Decrease Columns");
    await capture("builder-shrink");
    await pressButton(page, "Cancel");
    await pressButton(page, "Print");
    await capture("builder-print");
    await pressButton(page, "Close");
    await pressButton(page, "Go back");
    await openOnBoard(page, "Lunch");
    await tapKey(page, "cell-0-1");
    await capture("builder-on-board");
  },

  async "builder-new"({ page, capture }) {
    await openBoardList(page, "Jun");
    await capture("builder-list-empty");
    await pressButton(page, "New board");
    await capture("builder-new");
    await page
      .getByLabel("Label", { exact: true })
      .fill("Grandma’s house on the other side of town");
    await pressRadio(page, "Photo");
    await page.evaluate(() => (window.preview.faults.isCameraDenied = true));
    await pressButton(page, "Take photo");
    await page.getByRole("button", { name: "Open Settings" }).scrollIntoViewIfNeeded();
    await capture("builder-camera-denied");
    await pressButton(page, "Save");
    await capture("builder-name");
  },

  async "builder-scan"({ page, capture }) {
    await openBoardList(page);
    await pressButton(page, "From a photo");
    await capture("builder-scan");
    await scanPaperBoard(page, PAPER_BOARDS.words);
    await page.getByText("Your photo").waitFor();
    await capture("builder-scan-review");
    await pressButton(page, "Go back");
    await pressButton(page, "Discard changes");
    await pressButton(page, "From a photo");
    await scanPaperBoard(page, { fontScale: 1, rows: [[""]] });
    await page.getByText("No text found").waitFor();
    await capture("builder-scan-no-text");
  },

  async "builder-import"({ page, capture }) {
    await openBoardList(page);
    await pressButton(page, "Import");
    await chooseFile(page, "Choose a file", "not a board");
    await page.getByText("This file can't be read").waitFor();
    await capture("builder-import-error");
    const buttons = [
      { label: "food", load_board: {} },
      { label: "play", image_id: "remote" },
      { label: "clear", action: ":clear" },
    ];
    const obz = await buildObz({
      "home.obf": buildObf(buttons, { name: "Home page" }),
      "food.obf": buildObf([{ label: "apple" }], {
        name: "Things that I like to eat at the weekend",
      }),
    });
    await chooseFile(page, "Choose a file", obz);
    await page.getByText("2 boards in this file").waitFor();
    await capture("builder-import-list");
    await pressButton(page, "Home page");
    await page.getByText("Check, then save").waitFor();
    await capture("builder-import-review");
  },

  async "builder-photos"({ page, capture }) {
    await openBoardList(page);
    await importBoard(
      page,
      buildPhotoBoardObf((index) => index % 7 < 3),
    );
    await capture("builder-photos");
    await pressButton(page, "Save");
    await openOnBoard(page, "Trips");
    await capture("builder-photos-on-board");
  },

  async "builder-high-contrast"({ page, capture }) {
    await openBoardList(page, "Noor");
    await capture("builder-list-high-contrast");
    await pressButton(page, "Edit How I feel");
    await capture("builder-editor-high-contrast");
    await pressButton(page, "Go back");
    await openOnBoard(page, "How I feel");
    await capture("builder-on-board-high-contrast");
  },
};
