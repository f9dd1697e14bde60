export const MAX_QUESTION_COUNT = 200;
export const MAX_TITLE_LENGTH = 100;
const MAX_PASSAGE_LENGTH = 100_000;
const MAX_QUESTION_TEXT_LENGTH = 10_000;

/** A question with neither a prompt nor an answer is an unused row, and is not saved. */
export function isFilledQuestion({ prompt, expected }) {
  return prompt.trim() !== "" || expected.trim() !== "";
}

/**
 * @typedef {object} Problem
 * @property {string} code The last segment of its translation key.
 * @property {"title" | "passage" | "questions" | "prompt" | "expected"} field
 * @property {number} [index] Of the question.
 * @property {number} [limit]
 */

function findLengthProblems(record, field, limit, index) {
  return record[field].length > limit ? [{ code: `${field}TooLong`, field, limit, index }] : [];
}

/**
 * Lists the limits that `draft` exceeds.
 * @returns {Problem[]}
 */
export function findLimitProblems(draft) {
  if (draft.questions.filter(isFilledQuestion).length > MAX_QUESTION_COUNT) {
    return [{ code: "tooManyQuestions", field: "questions", limit: MAX_QUESTION_COUNT }];
  }
  return [
    ...findLengthProblems(draft, "title", MAX_TITLE_LENGTH),
    ...findLengthProblems(draft, "passage", MAX_PASSAGE_LENGTH),
    ...draft.questions.flatMap((question, index) => [
      ...findLengthProblems(question, "prompt", MAX_QUESTION_TEXT_LENGTH, index),
      ...findLengthProblems(question, "expected", MAX_QUESTION_TEXT_LENGTH, index),
    ]),
  ];
}

/**
 * Lists everything that prevents saving `draft`.
 * @returns {Problem[]}
 */
export function findDraftProblems(draft) {
  const problems = [];
  if (draft.title.trim() === "") problems.push({ code: "titleMissing", field: "title" });
  if (!draft.questions.some(isFilledQuestion)) {
    problems.push({ code: "noQuestions", field: "questions" });
  }
  draft.questions.forEach((question, index) => {
    if (isFilledQuestion(question) && question.prompt.trim() === "") {
      problems.push({ code: "promptMissing", field: "prompt", index });
    }
  });
  return [...problems, ...findLimitProblems(draft)];
}
