import { z } from "zod";

import { createCellNotices, fitGrid, truncateText } from "../fitGrid";
import { MAX_BOARD_NAME_LENGTH, normalizeLabel, createCell } from "../grid";

const MAX_SOURCE_GRID_SIZE = 200;

// The format specifies strings, but its own samples use numbers.
const stringOrNumber = z.union([z.string(), z.number()]).transform(String);
const optionalText = stringOrNumber.nullish();
const gridSize = z.coerce.number().int().min(0).max(MAX_SOURCE_GRID_SIZE).nullish();

const buttonSchema = z.object({
  id: stringOrNumber,
  label: optionalText,
  vocalization: optionalText,
  image_id: optionalText,
  sound_id: optionalText,
  action: optionalText,
  hidden: z.unknown().optional(),
  load_board: z.unknown().optional(),
  ext_letterlark_icon: optionalText,
});

const boardSchema = z.object({
  format: z.string().startsWith("open-board-"),
  name: optionalText,
  locale: optionalText,
  strings: z.record(z.string(), z.record(z.string(), z.unknown())).nullish(),
  buttons: z.array(buttonSchema),
  images: z
    .array(
      z.object({
        id: stringOrNumber,
        data: optionalText,
        path: optionalText,
        content_type: optionalText,
      }),
    )
    .nullish(),
  grid: z.object({
    rows: gridSize,
    columns: gridSize,
    order: z.array(z.array(optionalText).max(MAX_SOURCE_GRID_SIZE)).max(MAX_SOURCE_GRID_SIZE),
  }),
});

/** Returns the board's buttons with their label and spoken text in the board's own locale. */
function listButtons({ buttons, strings, locale }) {
  const translations = strings?.[locale] ?? strings?.[locale?.split(/[-_]/)[0]] ?? {};
  const readText = (text) =>
    normalizeLabel(typeof translations[text] === "string" ? translations[text] : (text ?? ""));

  return buttons.map((button) => {
    const vocalization = readText(button.vocalization);
    // Some apps store the action in `vocalization`.
    const action = button.action || /^(:\w+|\+\S+)$/.exec(vocalization)?.[0] || "";
    const speakText = vocalization === action ? "" : vocalization;
    const spelledText = action.startsWith("+") ? action.slice(1).trim() : "";
    const label = readText(button.label) || spelledText || speakText;
    return {
      ...button,
      action,
      label,
      speakText: speakText && speakText !== label ? speakText : null,
    };
  });
}

const isCommand = (button) => button.action.startsWith(":");
const hasContent = (button) => Boolean(button.label || button.image_id);

/**
 * Converts one Open Board Format board. Nothing is fetched: a cell's `image` is the board's own
 * record of it, which holds a picture only if it has `data` or the package has its file.
 * @param {unknown} json The parsed content of an .obf file.
 * @returns {{ name: string, grid: import("../grid").Grid, notices: import("../fitGrid").Notice[] }}
 * @throws {z.ZodError} If `json` is not such a board.
 */
export function readObf(json) {
  const board = boardSchema.parse(json);
  const { order } = board.grid;
  const buttons = listButtons(board).filter(hasContent);
  const buttonsById = new Map(buttons.map((button) => [button.id, button]));
  const imagesById = new Map(board.images?.map((image) => [image.id, image]));

  const placedButtons = order.flatMap((ids, row) =>
    ids.flatMap((id, col) => (buttonsById.has(id) ? { ...buttonsById.get(id), row, col } : [])),
  );
  const placedIds = new Set(placedButtons.map((button) => button.id));
  const hiddenButtons = buttons.filter((button) => button.hidden || !placedIds.has(button.id));
  const visibleButtons = placedButtons.filter((button) => !button.hidden);
  const keptButtons = visibleButtons.filter((button) => !isCommand(button));

  const { grid, notices } = fitGrid({
    rows: Math.max(1, board.grid.rows ?? 0, order.length),
    cols: Math.max(1, board.grid.columns ?? 0, ...order.map((ids) => ids.length)),
    cells: keptButtons.map((button) =>
      createCell(button, {
        label: button.label,
        speakText: button.speakText,
        iconKey: button.ext_letterlark_icon ?? null,
        image: button.image_id
          ? (imagesById.get(button.image_id) ?? { id: button.image_id })
          : null,
      }),
    ),
  });
  const listKeptWith = (field) => keptButtons.filter((button) => button[field]);
  return {
    name: truncateText(normalizeLabel(board.name ?? ""), MAX_BOARD_NAME_LENGTH),
    grid,
    notices: [
      ...notices,
      ...createCellNotices("links", listKeptWith("load_board")),
      ...createCellNotices("sounds", listKeptWith("sound_id")),
      ...createCellNotices("commands", visibleButtons.filter(isCommand)),
      ...createCellNotices("hidden", hiddenButtons),
    ],
  };
}
