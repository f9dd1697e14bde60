import { randomUUID } from "node:crypto";

import { insertLearnerRecords } from "@/db/learnerRecords.repository";
import { DEFAULT_BOARD_SETTINGS } from "@/domain/boardSettings";

const TIMESTAMP = "2026-03-02T09:30:00.000Z";
const CELLS_PER_BOARD = 100;

const createRows = (count, createRow) =>
  Array.from({ length: count }, (_, index) => ({ id: randomUUID(), ...createRow(index) }));

function createBoardRecords({ learnerId, text, cellPhotoPaths }) {
  const boardCount = Math.max(1, Math.ceil(cellPhotoPaths.length / CELLS_PER_BOARD));
  const boards = createRows(boardCount, () => ({
    learnerId,
    name: text,
    kind: "custom",
    rows: 10,
    cols: 10,
    updatedAt: TIMESTAMP,
  }));
  const cells = createRows(Math.max(2, cellPhotoPaths.length), (index) => ({
    boardId: boards[Math.floor(index / CELLS_PER_BOARD)].id,
    row: Math.floor(index / 10) % 10,
    col: index % 10,
    label: `${text} ${index}`,
    iconKey: null,
    photoUri: cellPhotoPaths[index] ?? null,
    speakText: text,
  }));
  const draft = { learnerId, text, clearedText: "", layoutId: boards[0].id };
  return { boards, board_cells: cells, board_drafts: [draft] };
}

function createLessonRecords({ learnerId, text, feedId }) {
  const lessonFields = { date: "2026-03-02", tier: 1, downloadedAt: null };
  const lessons = [
    { id: randomUUID(), ...lessonFields, learnerId, source: "custom", feedId: null, title: text },
    { id: randomUUID(), ...lessonFields, learnerId: null, source: "feed", feedId, title: "Bees" },
  ];
  const steps = lessons.flatMap(({ id: lessonId, title }) =>
    createRows(2, (index) => ({
      lessonId,
      order: index + 1,
      kind: ["read", "spell"][index],
      text: title,
      answer: [null, "hive"][index],
      acceptedAnswers: ["[]", '["nest"]'][index],
    })),
  );
  const outcome = { learnerId, errors: 2, support: "low" };
  const progress = createRows(2, (index) => ({
    ...outcome,
    lessonId: lessons[index].id,
    stepIndex: 1,
    completed: 0,
    updatedAt: TIMESTAMP,
  }));
  return {
    lessons,
    lesson_steps: steps,
    lesson_progress: progress,
    lesson_answers: createRows(2, (index) => ({
      progressId: progress[index].id,
      stepIndex: 1,
      text,
      isDone: 0,
    })),
    lesson_results: createRows(1, () => ({
      ...outcome,
      id: progress[0].id,
      title: text,
      questionCount: 3,
      answeredCount: 2,
      finishedAt: TIMESTAMP,
    })),
  };
}

function createPracticeRecords({ learnerId, text }) {
  const items = JSON.stringify([text, "bus", "pool", "Nana", "pizza"]);
  const sets = createRows(1, () => ({ learnerId, name: text, items }));
  const round = { learnerId, setId: sets[0].id, correct: 2, helped: 1 };
  const position = { items, itemIndex: 3, text, wrongCount: 0 };
  return {
    prompt_sets: sets,
    practice_rounds: createRows(1, () => ({ ...round, finishedAt: TIMESTAMP })),
    unfinished_rounds: createRows(1, () => ({ ...round, ...position })),
  };
}

/** Every second attempt belongs to a worksheet that was removed. */
function createWorksheetRecords({ learnerId, text, attemptCount, questionCount }) {
  const content = { learnerId, title: text, passage: text, mode: "graded" };
  const worksheets = createRows(1, () => ({ ...content, source: "typed", createdAt: TIMESTAMP }));
  const createQuestion = (index) => ({ order: index, prompt: `${index}. ${text}`, expected: text });
  const questions = createRows(questionCount, (index) => ({
    worksheetId: worksheets[0].id,
    ...createQuestion(index),
  }));
  const attempts = createRows(attemptCount, (index) => ({
    ...content,
    worksheetId: [worksheets[0].id, null][index % 2],
    historyId: `history-${index % 2}`,
    number: Math.floor(index / 2) + 1,
    state: "marked",
    questionIndex: 0,
    startedAt: TIMESTAMP,
    submittedAt: TIMESTAMP,
    markedAt: TIMESTAMP,
    scorePct: 50,
    adultHelp: "verbal",
  }));
  const answers = attempts.flatMap((attempt) =>
    createRows(questionCount, (index) => ({
      attemptId: attempt.id,
      questionId: attempt.worksheetId && questions[index].id,
      ...createQuestion(index),
      text,
      mark: "partial",
      comment: text,
    })),
  );
  return { worksheets, questions, attempts, answers };
}

/**
 * Stores a learner who has rows in every table, and returns their record.
 * @param {{ adapters: object, services: object }} device
 * @param {object} [options] `text` (1-40 characters) fills every free text column. The first of
 *   `photos` is the avatar, and all of them are board cells.
 */
export async function addSampleLearner({ adapters, services }, options = {}) {
  const { name = "Sam", text = "Volcanoes", feedId = "2026-03-02-t1", settings } = options;
  const { attemptCount = 2, questionCount = 2 } = options;
  const { photos = [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5, 6)] } = options;

  const cellPhotoPaths = photos.map(() => services.photos.createPhotoPath());
  for (const [index, path] of cellPhotoPaths.entries()) {
    await adapters.files.writeBytes(adapters.files.getDocumentUri(path), photos[index]);
  }
  const learnerId = randomUUID();
  const profile = { name, avatarUri: cellPhotoPaths[0], avatarColor: "plum", tier: 2 };
  const learner = { id: learnerId, ...profile, voiceId: "", createdAt: TIMESTAMP };
  const context = { learnerId, text, feedId, cellPhotoPaths, attemptCount, questionCount };
  const records = {
    learners: [learner],
    board_settings: [{ learnerId, ...DEFAULT_BOARD_SETTINGS, ...settings }],
    scrap_entries: createRows(2, () => ({ learnerId, text, createdAt: TIMESTAMP })),
    pronunciations: createRows(1, () => ({ learnerId, word: "Siobhan", spokenAs: text })),
    learned_words: [{ learnerId, previousWord: text, word: "lava", useCount: 3 }],
    ...createBoardRecords(context),
    ...createLessonRecords(context),
    ...createPracticeRecords(context),
    ...createWorksheetRecords(context),
  };
  await services.database.transaction((transaction) => insertLearnerRecords(transaction, records));
  return learner;
}
