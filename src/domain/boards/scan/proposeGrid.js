import { createCellNotices, fitGrid } from "../fitGrid";
import { MAX_GRID_SIZE, normalizeLabel, createCell, sortCells } from "../grid";

import { assignPositions } from "./lattice";
import { splitLetterRuns } from "./letterRuns";
import { createTextBox, joinLabelWords, removeTilt } from "./textBoxes";

// Recognizers read the ruled lines between cells as these characters.
const RULED_LINE_PATTERN = /^[|_—–[\]]+|[|_—–[\]]+$/g;
const MAX_PRONOUN_HEIGHT_RATIO = 1.5;

function listWords({ lines }) {
  const removeRuledLines = (text) => (text === "|" ? text : text.replace(RULED_LINE_PATTERN, ""));
  return lines
    .flatMap((line) => (line.words.length > 0 ? line.words : line))
    .map(({ text, frame }) => ({ frame, text: removeRuledLines(normalizeLabel(text)) }))
    .filter((word) => word.text !== "");
}

/** A "|" is the word "I" when it starts a label and is as tall as text; otherwise a ruled line. */
function resolveVerticalBars(boxes) {
  return boxes.flatMap((box, index) => {
    if (box.text !== "|") return box;
    const next = boxes[index + 1];
    const isPronoun =
      next?.text.length > 1 &&
      box.height < next.height * MAX_PRONOUN_HEIGHT_RATIO &&
      Math.abs(next.x - next.width / 2 - box.x) < box.height;
    return isPronoun ? { ...box, text: "I" } : [];
  });
}

function positionWords(words) {
  const boxes = resolveVerticalBars(splitLetterRuns(removeTilt(words.map(createTextBox))));
  if (boxes.length === 0) return { placements: [], unplacedTexts: [] };
  return assignPositions(joinLabelWords(boxes));
}

function measureGrid(cells) {
  const getSize = (field) => cells.reduce((size, cell) => Math.max(size, cell[field] + 1), 0);
  return { rows: getSize("row"), cols: getSize("col") };
}

/**
 * Proposes a board for the text recognized in a photo of a paper board. Text with no clear position
 * goes in added rows at the bottom, and a notice names it.
 * @param {{ lines: { text: string, frame: ?object, words: object[] }[] }} recognition
 * @returns {{ grid: import("../grid").Grid, notices: import("../fitGrid").Notice[] } | null} Null
 *   if there is no text.
 */
export function proposeGrid(recognition) {
  const words = listWords(recognition);
  const { placements, unplacedTexts } = positionWords(words.filter((word) => word.frame));
  const placedCells = placements.map((placement) =>
    createCell(placement, { label: placement.text }),
  );

  const placedSize = measureGrid(placedCells);
  const cols = Math.min(placedSize.cols || MAX_GRID_SIZE, MAX_GRID_SIZE);
  const framelessTexts = words.filter((word) => !word.frame).map((word) => word.text);
  const unplacedCells = [...unplacedTexts, ...framelessTexts].map((label, index) =>
    createCell({ row: placedSize.rows + Math.floor(index / cols), col: index % cols }, { label }),
  );

  const cells = sortCells([...placedCells, ...unplacedCells]);
  if (cells.length === 0) return null;
  const { grid, notices } = fitGrid({ ...measureGrid(cells), cells });
  return { grid, notices: [...notices, ...createCellNotices("unplaced", unplacedCells)] };
}
