import * as worksheetRepository from "@/db/worksheets.repository";
import { collapseWhitespace } from "@/domain/text";
import { findDraftProblems, isFilledQuestion } from "@/domain/worksheets/draftRules";
import { createAppError } from "@/utils/appError";

import { createProblemError } from "./worksheets/problemError";

/** Returns the trimmed content of a valid draft, with null for absent text. */
function readDraft(draft) {
  const [problem] = findDraftProblems(draft);
  if (problem) throw createProblemError(problem);
  return {
    title: collapseWhitespace(draft.title),
    passage: draft.passage.trim() || null,
    mode: draft.mode,
    questions: draft.questions.filter(isFilledQuestion).map(({ id, prompt, expected }) => ({
      id,
      prompt: prompt.trim(),
      expected: expected.trim() || null,
    })),
  };
}

async function getWorksheet(executor, learnerId, worksheetId) {
  const worksheet = await worksheetRepository.findWorksheet(executor, learnerId, worksheetId);
  if (worksheet) return worksheet;
  throw createAppError("common.missing.text", `worksheet ${worksheetId} does not exist`);
}

export function createWorksheetService({ adapters, database }) {
  const { system } = adapters;

  function createQuestionRow(worksheetId, { prompt, expected }, order, id = system.createId()) {
    return { id, worksheetId, order, prompt, expected };
  }

  async function insertWorksheet(transaction, learnerId, content) {
    const id = system.createId();
    const questions = content.questions.map((question, order) =>
      createQuestionRow(id, question, order),
    );
    const worksheet = { ...content, id, learnerId, createdAt: new Date().toISOString(), questions };
    await worksheetRepository.insertWorksheet(transaction, worksheet);
    return worksheet;
  }

  return {
    /** Returns the learner's worksheets, newest first, without their questions. */
    listWorksheets: (learnerId) => worksheetRepository.listWorksheetSummaries(database, learnerId),

    /** Returns the worksheet with its `questions`, or null if the learner has no such worksheet. */
    findWorksheet: (learnerId, worksheetId) =>
      worksheetRepository.findWorksheet(database, learnerId, worksheetId),

    /**
     * Stores a new worksheet and returns it.
     * @param {string} learnerId
     * @param {import("@/domain/worksheets/draft").Draft} draft
     */
    createWorksheet: (learnerId, draft) =>
      database.transaction((transaction) =>
        insertWorksheet(transaction, learnerId, { ...readDraft(draft), source: draft.source }),
      ),

    /** Replaces a worksheet's content. Attempts hold their own copy, and do not change. */
    updateWorksheet: (learnerId, worksheetId, draft) =>
      database.transaction(async (transaction) => {
        await getWorksheet(transaction, learnerId, worksheetId);
        const content = readDraft(draft);
        const questions = content.questions.map((question, order) =>
          createQuestionRow(worksheetId, question, order, question.id),
        );
        await worksheetRepository.updateWorksheet(transaction, worksheetId, {
          ...content,
          questions,
        });
      }),

    /** Gives each of `targetLearnerIds` an independent copy, without attempts. */
    copyWorksheet: (learnerId, worksheetId, targetLearnerIds) =>
      database.transaction(async (transaction) => {
        const worksheet = await getWorksheet(transaction, learnerId, worksheetId);
        for (const targetLearnerId of targetLearnerIds) {
          await insertWorksheet(transaction, targetLearnerId, worksheet);
        }
      }),

    /** Removes a worksheet. Its attempts and their scores stay. */
    removeWorksheet: (worksheetId) => worksheetRepository.deleteWorksheet(database, worksheetId),
  };
}
