import { isSingleCharacter } from "../../message";
import { findCell } from "../grid";

const getButtonId = ({ row, col }) => `button-${row + 1}-${col + 1}`;
const getImageId = ({ row, col }) => `image-${row + 1}-${col + 1}`;

function createButton(cell, hasImage) {
  return {
    id: getButtonId(cell),
    label: cell.label,
    ...(cell.speakText && { vocalization: cell.speakText }),
    // Without this action other apps add a space after each letter.
    ...(isSingleCharacter(cell.label) && { action: `+${cell.label.toLowerCase()}` }),
    ...(hasImage && { image_id: getImageId(cell) }),
    ...(cell.iconKey && { ext_letterlark_icon: cell.iconKey }),
  };
}

/**
 * Returns the content of a self-contained .obf file.
 * @param {import("../grid").Grid & { id: string, name: string }} board
 * @param {(cell: object) => ?{ data: string, content_type: string }} getImage Returns the fields of
 *   a cell's image record, with the picture as a data URI, or null if it has none.
 */
export function writeObf(board, getImage) {
  const entries = board.cells.map((cell) => ({ cell, image: getImage(cell) }));
  const order = Array.from({ length: board.rows }, (_, row) =>
    Array.from({ length: board.cols }, (_, col) =>
      findCell(board, { row, col }) ? getButtonId({ row, col }) : null,
    ),
  );
  return {
    format: "open-board-0.1",
    id: board.id,
    locale: "en",
    name: board.name,
    grid: { rows: board.rows, columns: board.cols, order },
    buttons: entries.map(({ cell, image }) => createButton(cell, Boolean(image))),
    images: entries
      .filter(({ image }) => image)
      .map(({ cell, image }) => ({ id: getImageId(cell), ...image })),
    sounds: [],
  };
}
