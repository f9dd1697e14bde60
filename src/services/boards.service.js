import * as boardRepository from "@/db/boards.repository";
import { listBoardNames } from "@/db/layouts.repository";
import { normalizeLabel, listPhotoPaths, normalizeGrid } from "@/domain/boards/grid";
import { createUniqueName } from "@/domain/learnerNames";

import { createBoardPrinting } from "./boards/boardPrinting";
import { createBoardScanning } from "./boards/boardScanning";
import { createCellPhotos } from "./boards/cellPhotos";
import { createObfExport } from "./boards/obfExport";
import { createObfImport } from "./boards/obfImport";

/**
 * @typedef {import("@/domain/boards/grid").Grid & { id: string, name: string }} Board
 *
 * An unsaved board, with what the adult needs to review it.
 * @typedef {object} BoardReview
 * @property {Board} board
 * @property {import("@/domain/boards/fitGrid").Notice[]} notices
 * @property {string} [sourcePhotoPath] The photo of a paper board.
 */

const NEW_BOARD_SIZE = { rows: 3, cols: 4 };

export function createBoardService(shared) {
  const { adapters, database, photos } = shared;
  const { createId } = adapters.system;

  /** Returns an unsaved board with a new id; by default it is empty and has no name. */
  function createBoard(fields) {
    return { name: "", ...NEW_BOARD_SIZE, cells: [], ...fields, id: createId() };
  }

  async function insertBoard(transaction, learnerId, board) {
    const takenNames = (await listBoardNames(transaction, learnerId)).map(({ name }) => name);
    const name = createUniqueName(normalizeLabel(board.name), takenNames);
    const storedBoard = { ...normalizeGrid(board), name };
    await boardRepository.insertBoard(transaction, {
      ...storedBoard,
      learnerId,
      updatedAt: new Date().toISOString(),
      cells: storedBoard.cells.map((cell) => ({ ...cell, id: createId() })),
    });
    return storedBoard;
  }

  /** Deletes a board's rows, and returns the photo paths that they referred to. */
  async function removeBoard(transaction, learnerId, boardId) {
    const board = await boardRepository.findBoard(transaction, learnerId, boardId);
    await boardRepository.deleteBoard(transaction, learnerId, boardId);
    return board ? listPhotoPaths(board) : [];
  }

  return {
    ...createBoardPrinting(shared),
    ...createBoardScanning(shared, createBoard),
    ...createCellPhotos(shared),
    ...createObfExport(shared),
    ...createObfImport(shared, createBoard),
    createBoard,

    findBoard: (learnerId, boardId) => boardRepository.findBoard(database, learnerId, boardId),

    /** Returns the learner's boards with their cells, by name. */
    async listBoards(learnerId) {
      const names = await listBoardNames(database, learnerId);
      return Promise.all(names.map(({ id }) => boardRepository.findBoard(database, learnerId, id)));
    },

    /**
     * Creates or replaces a board, and deletes the photos that it alone used before.
     * @param {Board} board
     * @returns {Promise<Board>} As stored: a name that another board has gains a number.
     */
    async saveBoard(learnerId, board) {
      const { previousPaths, storedBoard } = await database.transaction(async (transaction) => ({
        previousPaths: await removeBoard(transaction, learnerId, board.id),
        storedBoard: await insertBoard(transaction, learnerId, board),
      }));
      await photos.deleteUnreferencedPhotos(previousPaths);
      return storedBoard;
    },

    /** Gives each of `learnerIds` a copy of `board`, or none. The copies share its photo files. */
    copyBoard(board, learnerIds) {
      return database.transaction(async (transaction) => {
        for (const learnerId of learnerIds) {
          await insertBoard(transaction, learnerId, createBoard(board));
        }
      });
    },

    /** Deletes a board, and those of its photos that no other board uses. */
    async deleteBoard(learnerId, boardId) {
      const paths = await database.transaction((transaction) =>
        removeBoard(transaction, learnerId, boardId),
      );
      await photos.deleteUnreferencedPhotos(paths);
    },
  };
}
