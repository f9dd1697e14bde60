import { listAcceptedAnswers } from "./choices";

const PROMPT = "Which is a mammal?\nA. shark\nB. blue whale";

test.each(["B", "b) blue whale", "Blue whale"])(
  "accepts the letter and the text of the choice that %j names",
  (expected) => {
    expect(listAcceptedAnswers({ prompt: PROMPT, expected })).toEqual(
      expect.arrayContaining([expected, "b", "blue whale"]),
    );
  },
);

test("accepts only expected when the prompt has no choices", () => {
  expect(listAcceptedAnswers({ prompt: "First letter?", expected: "a" })).toEqual(["a"]);
});

test("accepts nothing for an open question", () => {
  expect(listAcceptedAnswers({ prompt: PROMPT, expected: null })).toEqual([]);
});
