import { subHours } from "date-fns/subHours";

import { insertRows } from "@/db/rows";
import { AVATAR_COLORS } from "@/domain/learner";
import wordsByTier from "@/domain/practice/words.json";

const LEARNER_COUNT = 40;
const WORKSHEET_COUNT = 100;
const QUESTION_COUNT = 5;
const ATTEMPT_COUNT = 500;
const UNMARKED_COUNT = 20;
const ENTRY_COUNT = 2000;
const BOARD_COUNT = 50;
const BOARD_SIZE = { rows: 4, cols: 5 };
const HISTORY_COUNT = 300;
const LONG_DRAFT_LENGTH = 9800;

const WORDS = Object.values(wordsByTier).flat();
const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));
const getWord = (index) => WORDS[(index * 7919) % WORDS.length];
const getSentence = (index) => createList(8, (offset) => getWord(index * 8 + offset)).join(" ");
const getTimestamp = (index) => subHours(new Date(), index * 9).toISOString();

function buildWorksheetTables(learnerId) {
  const worksheets = createList(WORKSHEET_COUNT, (index) => ({
    id: `${learnerId}-worksheet-${index}`,
    learnerId,
    title: `Worksheet ${index + 1}: ${getWord(index)}`,
    mode: "graded",
    source: "typed",
    createdAt: getTimestamp(index),
  }));
  const buildQuestions = (parentId) =>
    createList(QUESTION_COUNT, (order) => ({
      id: `${parentId}-${order}`,
      order,
      prompt: `${getSentence(order)}?`,
      expected: getWord(order),
    }));

  const attempts = createList(ATTEMPT_COUNT, (index) => {
    const { id: worksheetId, title } = worksheets[index % WORKSHEET_COUNT];
    const isMarked = index >= UNMARKED_COUNT;
    return {
      id: `${learnerId}-attempt-${index}`,
      worksheetId,
      learnerId,
      historyId: worksheetId,
      title,
      mode: "graded",
      number: Math.ceil((ATTEMPT_COUNT - index) / WORKSHEET_COUNT),
      state: isMarked ? "marked" : "submitted",
      questionIndex: 0,
      startedAt: getTimestamp(index),
      submittedAt: getTimestamp(index),
      markedAt: isMarked ? getTimestamp(index) : null,
      scorePct: isMarked ? (100 * (1 + (index % QUESTION_COUNT))) / QUESTION_COUNT : null,
    };
  });
  const buildAnswers = (attempt, index) =>
    buildQuestions(attempt.id).map((question) => {
      const mark = question.order <= index % QUESTION_COUNT ? "correct" : "incorrect";
      const text = question.expected.toUpperCase();
      return { ...question, attemptId: attempt.id, text, mark: attempt.markedAt && mark };
    });

  return {
    worksheets,
    questions: worksheets.flatMap(({ id }) =>
      buildQuestions(id).map((question) => ({ ...question, worksheetId: id })),
    ),
    attempts,
    answers: attempts.flatMap(buildAnswers),
  };
}

function buildBoardTables(learnerId) {
  const boards = createList(BOARD_COUNT, (index) => ({
    id: `${learnerId}-board-${index}`,
    learnerId,
    name: `Board ${index + 1}`,
    kind: "custom",
    ...BOARD_SIZE,
    updatedAt: getTimestamp(index),
  }));
  const buildCells = ({ id, rows, cols }) =>
    createList(rows * cols, (index) => ({
      id: `${id}-${index}`,
      boardId: id,
      row: Math.floor(index / cols),
      col: index % cols,
      label: getWord(index),
    }));
  return { boards, board_cells: boards.flatMap(buildCells) };
}

function buildHistoryTables(learnerId) {
  return {
    scrap_entries: createList(ENTRY_COUNT, (index) => ({
      id: `${learnerId}-entry-${index}`,
      learnerId,
      text: `ENTRY ${index + 1} ${getSentence(index).toUpperCase()}.`,
      createdAt: getTimestamp(index),
    })),
    lesson_results: createList(HISTORY_COUNT, (index) => ({
      id: `${learnerId}-result-${index}`,
      learnerId,
      title: `Lesson ${index + 1}`,
      support: "low",
      errors: index % 9,
      questionCount: 6,
      answeredCount: 6,
      finishedAt: getTimestamp(index),
    })),
    practice_rounds: createList(HISTORY_COUNT, (index) => ({
      id: `${learnerId}-round-${index}`,
      learnerId,
      correct: 5,
      helped: index % 4,
      finishedAt: getTimestamp(index),
    })),
  };
}

/** Ten times a real classroom, for benchmarks. The message of "Learner 02" is almost full. */
export async function seedLargeClassroom({ database, learners }) {
  for (let index = 0; index < LEARNER_COUNT; index += 1) {
    const { id } = await learners.createLearner({
      name: `Learner ${String(index + 1).padStart(2, "0")}`,
      tier: 1 + (index % 3),
      avatarColor: AVATAR_COLORS[index % AVATAR_COLORS.length],
    });
    const tables = {
      ...buildWorksheetTables(id),
      ...buildBoardTables(id),
      ...buildHistoryTables(id),
    };
    await database.transaction(async (transaction) => {
      for (const [table, rows] of Object.entries(tables))
        await insertRows(transaction, table, rows);
    });
    if (index === 1) {
      const text = createList(200, getSentence)
        .join(". ")
        .toUpperCase()
        .slice(0, LONG_DRAFT_LENGTH);
      await learners.saveDraft(id, { text });
    }
  }
}
