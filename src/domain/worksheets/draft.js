/**
 * A worksheet while it is reviewed or edited. Absent text is "".
 * @typedef {object} Draft
 * @property {string} title
 * @property {string} passage
 * @property {"graded" | "practice"} mode
 * @property {"typed" | "file" | "pdf" | "photo"} source
 * @property {{ key: number, id?: string, prompt: string, expected: string }[]} questions `key`
 *   identifies a question within the draft; `id` is that of its stored row.
 * @property {number} nextKey
 */

const SENTENCE_END = /\n\s*|(?<=[.?!:])\s+/g;
const MAX_SPLIT_PART_COUNT = 40;

function joinTexts(texts, separator) {
  return texts.filter((text) => text.trim() !== "").join(separator);
}

function spliceQuestions(draft, index, deleteCount, addedQuestions) {
  let { nextKey } = draft;
  const keyedQuestions = addedQuestions.map(({ key = nextKey++, id, prompt, expected }) => ({
    key,
    id,
    prompt,
    expected: expected ?? "",
  }));
  const { questions } = draft;
  return {
    ...draft,
    nextKey,
    questions: [
      ...questions.slice(0, index),
      ...keyedQuestions,
      ...questions.slice(index + deleteCount),
    ],
  };
}

/**
 * Creates a draft from a parsed or a stored worksheet.
 * @returns {Draft}
 */
export function createDraft({ title, passage, mode = "graded", source = "typed", questions }) {
  const draft = {
    title: title ?? "",
    passage: passage ?? "",
    mode,
    source,
    questions: [],
    nextKey: 1,
  };
  return spliceQuestions(draft, 0, 0, questions);
}

export function insertQuestion(draft, index, question = { prompt: "" }) {
  return spliceQuestions(draft, index, 0, [question]);
}

export function updateQuestion(draft, index, changes) {
  return spliceQuestions(draft, index, 1, [{ ...draft.questions[index], ...changes }]);
}

export function removeQuestion(draft, index) {
  return spliceQuestions(draft, index, 1, []);
}

export function moveQuestion(draft, index, targetIndex) {
  return insertQuestion(removeQuestion(draft, index), targetIndex, draft.questions[index]);
}

/** Joins the question at `index` and the next one, keeping both prompts and both answers. */
export function mergeWithNextQuestion(draft, index) {
  const [first, second] = draft.questions.slice(index, index + 2);
  const prompt = joinTexts([first.prompt, second.prompt], "\n");
  const expected = joinTexts([first.expected, second.expected], ", ");
  return spliceQuestions(draft, index, 2, [{ id: first.id, prompt, expected }]);
}

/**
 * Divides `prompt` into its sentences and lines or, if it has only one, into its words.
 * @returns {{ text: string, offset: number }[]}
 */
export function listPromptParts(prompt) {
  const findOffsets = (separator) =>
    [...prompt.trimEnd().matchAll(separator)]
      .filter((match) => match.index > 0)
      .map((match) => match.index + match[0].length);
  const sentenceOffsets = findOffsets(SENTENCE_END);
  const innerOffsets = sentenceOffsets.length > 0 ? sentenceOffsets : findOffsets(/\s+/g);
  const offsets = [0, ...innerOffsets].slice(0, MAX_SPLIT_PART_COUNT);
  return offsets.map((offset, index) => ({
    offset,
    text: prompt.slice(offset, offsets[index + 1]).trim(),
  }));
}

/** Splits the prompt before the character at `offset`. The answer follows the second part. */
export function splitQuestion(draft, index, offset) {
  const { id, prompt, expected } = draft.questions[index];
  return spliceQuestions(draft, index, 1, [
    { id, prompt: prompt.slice(0, offset).trim() },
    { prompt: prompt.slice(offset).trim(), expected },
  ]);
}

/** Moves a prompt to the end of the passage. The question must have no answer. */
export function moveQuestionToPassage(draft, index) {
  const passage = joinTexts([draft.passage, draft.questions[index].prompt], "\n");
  return { ...removeQuestion(draft, index), passage };
}

export function listPassageLines({ passage }) {
  return passage.split("\n").filter((line) => line.trim() !== "");
}

/** Replaces the passage with one question for each of its lines. */
export function convertPassageToQuestions(draft) {
  const questions = listPassageLines(draft).map((prompt) => ({ prompt }));
  return { ...spliceQuestions(draft, draft.questions.length, 0, questions), passage: "" };
}

/** Adds the draft of a further page. Its title is a heading, unless it repeats the first. */
export function appendDraft(draft, pageDraft) {
  const heading = pageDraft.title === draft.title ? "" : pageDraft.title;
  const questions = pageDraft.questions.map(({ prompt, expected }) => ({ prompt, expected }));
  return {
    ...spliceQuestions(draft, draft.questions.length, 0, questions),
    passage: joinTexts([draft.passage, heading, pageDraft.passage], "\n\n"),
  };
}
