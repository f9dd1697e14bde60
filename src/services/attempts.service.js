import * as attemptsRepository from "@/db/attempts.repository";
import { findWorksheet } from "@/db/worksheets.repository";
import { isBlankAnswer } from "@/domain/grading/scoring";

/** Deletes an attempt with only blank answers, so that the next one copies the current worksheet. */
async function resumeAttempt(transaction, attemptId) {
  const attempt = await attemptsRepository.findAttempt(transaction, attemptId);
  if (!attempt.answers.every(isBlankAnswer)) return attempt;
  await attemptsRepository.deleteAttempt(transaction, attemptId);
  return null;
}

async function writeAnswerText(transaction, attempt, questionIndex, text) {
  const answerId = attempt.answers[questionIndex].id;
  const { changes } = await attemptsRepository.updateAnswer(transaction, answerId, { text });
  if (changes > 0) return;
  // Only an attempt with nothing typed has no rows, so its other answers are blank.
  const answers = attempt.answers.map((answer) => ({
    ...answer,
    text: answer.id === answerId ? text : "",
  }));
  await attemptsRepository.insertAttempt(transaction, { ...attempt, questionIndex, answers });
}

/** The learner's side of attempts: starting, resuming, answering and submitting. */
export function createAttemptService({ adapters, database }) {
  const { system } = adapters;

  function createAttempt(worksheet, pastAttempts) {
    const { learnerId, title, passage, mode, questions } = worksheet;
    const id = system.createId();
    const latestOfMode = pastAttempts.find((attempt) => attempt.mode === mode);
    return {
      id,
      worksheetId: worksheet.id,
      learnerId,
      historyId: pastAttempts[0]?.historyId ?? system.createId(),
      title,
      passage,
      mode,
      number: (latestOfMode?.number ?? 0) + 1,
      state: "in_progress",
      questionIndex: 0,
      startedAt: new Date().toISOString(),
      answers: questions.map(({ id: questionId, order, prompt, expected }) => ({
        id: system.createId(),
        attemptId: id,
        questionId,
        order,
        prompt,
        expected,
        text: "",
      })),
    };
  }

  return {
    /**
     * Returns the attempt in progress with its `answers`, or else a new one, which is stored with
     * its first answer. Returns null if the learner has no such worksheet.
     */
    openAttempt: (learnerId, worksheetId) =>
      database.transaction(async (transaction) => {
        const worksheet = await findWorksheet(transaction, learnerId, worksheetId);
        if (!worksheet?.questions.length) return null;
        const attempts = await attemptsRepository.listWorksheetAttempts(transaction, worksheetId);
        const unfinished = attempts.find(({ state }) => state === "in_progress");
        const resumed = unfinished && (await resumeAttempt(transaction, unfinished.id));
        const pastAttempts = attempts.filter((attempt) => attempt !== unfinished);
        return resumed ?? createAttempt(worksheet, pastAttempts);
      }),

    /** Stores the `text` of one answer of `attempt`, which comes from `openAttempt`. */
    saveAnswer: (attempt, questionIndex, text) =>
      database.transaction((transaction) =>
        writeAnswerText(transaction, attempt, questionIndex, text),
      ),

    /** Stores the question at which the attempt resumes. */
    saveQuestionIndex: (attemptId, questionIndex) =>
      attemptsRepository.updateAttempt(database, attemptId, { questionIndex }),

    /**
     * Ends the attempt. It writes all `texts` again, which repairs any `saveAnswer` that failed.
     * @param {string[]} texts One for each question.
     */
    submitAttempt: (attempt, texts) =>
      database.transaction(async (transaction) => {
        for (const [questionIndex, text] of texts.entries()) {
          await writeAnswerText(transaction, attempt, questionIndex, text);
        }
        const submittedAt = new Date().toISOString();
        await attemptsRepository.setAttemptSubmitted(transaction, attempt.id, submittedAt);
      }),
  };
}
