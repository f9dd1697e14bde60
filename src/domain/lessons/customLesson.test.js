import { expandSteps, findDraftProblem, findStepProblems, toDraftSteps } from "./customLesson";

const buildDraft = (text) => ({ title: "Space", tier: 1, steps: [{ kind: "read", text }] });

test("stored steps become the draft that produced them", () => {
  const steps = [
    { kind: "read", text: "A *cat* sat.", answer: "", otherAnswers: "" },
    { kind: "spell", text: "Where?", answer: "mat", otherAnswers: "a mat\nrug" },
  ];

  expect(toDraftSteps(expandSteps(steps, String))).toEqual(steps);
});

test("marked words count toward the 200-step limit", () => {
  expect(findDraftProblem(buildDraft("*a* ".repeat(199)))).toBeUndefined();
  expect(findDraftProblem(buildDraft("*a* ".repeat(200)))).toMatchObject({
    reason: "tooManySteps",
    stepCount: 201,
  });
});

test.each([
  [{ kind: "read", text: " " }, "text", "textMissing"],
  [{ kind: "read", text: "A *猫*" }, "text", "untypeable"],
  [{ kind: "spell", text: "Spell *cat*" }, "text", "markInQuestion"],
  [{ kind: "spell", text: "Who?", answer: "?" }, "answer", "empty"],
  [{ kind: "spell", text: "Who?", otherAnswers: "me" }, "answer", "answerMissing"],
])("the step %j has a problem in %s: %s", (step, fieldName, reason) => {
  expect(findStepProblems(step)[fieldName].reason).toBe(reason);
});
