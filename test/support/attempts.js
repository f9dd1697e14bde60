import { insertRows } from "@/db/rows";

export const ANIMAL_QUESTIONS = [
  { prompt: "Which animal purrs?", expected: "cat" },
  { prompt: "Which animal barks?", expected: "dog" },
  { prompt: "Which animal moos?", expected: "cow" },
  { prompt: "Which animal oinks?", expected: "pig" },
];

export function buildWorksheetDraft(overrides) {
  const draft = { title: "Animals", passage: "", mode: "graded", source: "typed" };
  return { ...draft, questions: ANIMAL_QUESTIONS, ...overrides };
}

export function storeWorksheet({ services, learner }, overrides) {
  return services.worksheets.createWorksheet(learner.id, buildWorksheetDraft(overrides));
}

/** Submits an attempt at `worksheet` with `texts`, and gives its first answers `marks`. */
export async function storeAttempt({ services }, worksheet, options = {}) {
  const { texts = ["CAT", "DOG", "COO", "HEN"], marks = [] } = options;
  const attempt = await services.attempts.openAttempt(worksheet.learnerId, worksheet.id);
  await services.attempts.submitAttempt(attempt, texts);
  for (const [index, mark] of marks.entries()) {
    await services.grading.setMarks(attempt.id, [attempt.answers[index].id], mark);
  }
  return attempt;
}

/** Returns `count` marked attempts, one a day from January 2026, at `worksheetCount` worksheets. */
export function buildMarkedAttempts(count, worksheetCount = 12) {
  return Array.from({ length: count }, (_, index) => {
    const timestamp = new Date(2026, 0, 1 + index, 10).toISOString();
    const worksheetIndex = index % worksheetCount;
    return {
      id: `attempt-${index}`,
      historyId: `history-${worksheetIndex}`,
      title: `Worksheet ${worksheetIndex + 1}`,
      mode: "graded",
      number: Math.floor(index / worksheetCount) + 1,
      state: "marked",
      questionIndex: 0,
      startedAt: timestamp,
      submittedAt: timestamp,
      markedAt: timestamp,
      scorePct: Math.round(30 + (40 * index) / count + ((index * 37) % 31)),
      adultHelp: [null, "none", "verbal"][index % 3],
    };
  });
}

/** Stores `buildMarkedAttempts(count, worksheetCount)` with `answerCount` answers each. */
export function storeMarkedAttempts({ services, learner }, options) {
  const { count, worksheetCount, answerCount = 1 } = options;
  const attempts = buildMarkedAttempts(count, worksheetCount).map((attempt) => ({
    ...attempt,
    learnerId: learner.id,
  }));
  const answers = attempts.flatMap(({ id: attemptId }) =>
    Array.from({ length: answerCount }, (_, order) => ({
      id: `${attemptId}-${order}`,
      attemptId,
      order,
      ...ANIMAL_QUESTIONS[0],
      text: "CAT",
      mark: "correct",
    })),
  );
  return services.database.transaction(async (transaction) => {
    await insertRows(transaction, "attempts", attempts);
    await insertRows(transaction, "answers", answers);
  });
}
