import * as drafts from "./draft";

function buildDraft(pairs, details) {
  const questions = pairs.map(([prompt, expected]) => ({ prompt, expected }));
  return drafts.createDraft({ title: "Bees", questions, ...details });
}

const listPairs = (draft) => draft.questions.map(({ prompt, expected }) => [prompt, expected]);

test("a moved question keeps its key", () => {
  const draft = buildDraft([["A?"], ["B?"], ["C?"]]);
  const [first, second, third] = draft.questions;
  expect(drafts.moveQuestion(draft, 0, 1).questions).toEqual([second, first, third]);
});

test("merging keeps both prompts and both answers", () => {
  const draft = buildDraft([
    ["A?", "one"],
    ["B?", "two"],
  ]);
  expect(listPairs(drafts.mergeWithNextQuestion(draft, 0))).toEqual([["A?\nB?", "one, two"]]);
});

test("splitting gives the answer to the second part", () => {
  const draft = buildDraft([["Look up. What is blue?", "sky"]]);
  const [, secondPart] = drafts.listPromptParts(draft.questions[0].prompt);
  const splitDraft = drafts.splitQuestion(draft, 0, secondPart.offset);
  expect(listPairs(splitDraft)).toEqual([
    ["Look up.", ""],
    ["What is blue?", "sky"],
  ]);
});

test("a prompt of one sentence splits between words", () => {
  expect(drafts.listPromptParts(" cat dog ").map(({ text }) => text)).toEqual(["cat", "dog"]);
});

test("a prompt moves to the end of the passage", () => {
  const draft = buildDraft([["Bees hum."], ["Why?"]], { passage: "Read this." });
  expect(drafts.moveQuestionToPassage(draft, 0)).toMatchObject({
    passage: "Read this.\nBees hum.",
    questions: [{ prompt: "Why?" }],
  });
});

test("each line of the passage becomes a question", () => {
  const draft = buildDraft([], { passage: "Hum.\n\nBuzz." });
  expect(drafts.convertPassageToQuestions(draft)).toMatchObject({
    passage: "",
    questions: [{ prompt: "Hum." }, { prompt: "Buzz." }],
  });
});

test("an appended page has its own keys, and does not repeat the title", () => {
  const draft = drafts.appendDraft(buildDraft([["A?"]]), buildDraft([["B?"]]));
  expect(draft).toMatchObject({ passage: "", questions: [{ key: 1 }, { key: 2, prompt: "B?" }] });
});
