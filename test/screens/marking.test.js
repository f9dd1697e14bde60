import { fireEvent, screen } from "@testing-library/react-native";

import {
  addLearner,
  failStatements,
  fillField,
  PHONE,
  pressControl,
  startAsAdult,
} from "../support";
import { storeAttempt, storeMarkedAttempts, storeWorksheet } from "../support/attempts";

const MARKS_FOR_63 = ["correct", "correct", "partial", "incorrect"];

function startWithAttempt(url, { marks, ...options } = {}) {
  return startAsAdult({
    url,
    ...options,
    arrange: async (device) => storeAttempt(device, await storeWorksheet(device), { marks }),
  });
}

async function markAnswers(...labels) {
  for (const [index, label] of labels.entries()) {
    await pressControl(`${label}, question ${index + 1}`, "radio");
  }
}

test("acceptance check 8: 2 correct, 1 partial and 1 incorrect show 63% in the gradebook", async () => {
  await startWithAttempt("/marking");
  await markAnswers("Correct", "Correct", "Partial", "Incorrect");

  await pressControl("Gradebook");

  expect(screen.getByRole("button", { name: "Animals, 1 attempt, Today, 63%" })).toBeOnTheScreen();
});

test("acceptance check 12: Print report opens the print sheet with the table and chart", async () => {
  const { adapters } = await startWithAttempt("/gradebook", { marks: MARKS_FOR_63 });

  await pressControl("Print report");

  const [{ html }] = adapters.printer.documents;
  expect(html).toMatch(/<table>.*<td>Animals<\/td>.*>63%<\/td>/s);
  expect(html).toMatch(/<svg[^>]*Score chart with one attempt, at 63%.*<path d="M[^"]*a6 6/s);
});

test("the running total shows points until every answer is marked", async () => {
  await startWithAttempt("/marking");

  await markAnswers("Correct", "Partial");

  expect(screen.getByText("1.5 / 4")).toBeOnTheScreen();
  expect(screen.getByText("1 correct · 1 partial · 2 to mark")).toBeOnTheScreen();
});

test("matches are marked only when the adult accepts them", async () => {
  await startWithAttempt("/marking");
  expect(screen.getByText("4 to mark")).toBeOnTheScreen();

  await pressControl("Mark 2 matches correct");

  expect(screen.getByText("2 correct · 2 to mark")).toBeOnTheScreen();
});

test("a mark that cannot be saved is reported and not shown as chosen", async () => {
  const { adapters } = await startWithAttempt("/marking");
  failStatements(adapters, /^UPDATE/);

  await markAnswers("Correct");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Correct, question 1" })).not.toBeChecked();
});

test("a comment is shown with its answer", async () => {
  await startWithAttempt("/marking");
  await pressControl("Comment on question 3");
  await fillField("Comment", "One letter off");

  await pressControl("Save");

  expect(screen.getByText("One letter off")).toBeOnTheScreen();
});

test("a comment that cannot be saved stays in its field", async () => {
  const { adapters } = await startWithAttempt("/marking");
  await pressControl("Comment on question 3");
  await fillField("Comment", "One letter off");
  failStatements(adapters, /^UPDATE/);

  await pressControl("Save");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("One letter off")).toBeOnTheScreen();
});

test("Next attempt opens another learner's work when the queue shows all learners", async () => {
  await startAsAdult({
    url: "/marking",
    async arrange({ services, learner }) {
      const other = await addLearner(services, { name: "Noor" });
      const otherWorksheet = await storeWorksheet({ services, learner: other });
      await storeAttempt({ services }, otherWorksheet, { texts: ["KITTEN", "", "", ""] });
      await storeAttempt({ services }, await storeWorksheet({ services, learner }));
    },
  });
  expect(screen.queryByText(/Noor/)).toBeNull();
  await pressControl("All learners", "radio");

  await pressControl("Next attempt");

  expect(screen.getByText("KITTEN")).toBeOnTheScreen();
});

describe("the gradebook of a learner who is not open", () => {
  function startWithNoorsAttempt(url) {
    return startAsAdult({
      url,
      async arrange({ services }) {
        const learner = await addLearner(services, { name: "Noor" });
        await storeAttempt({ services }, await storeWorksheet({ services, learner }));
      },
    });
  }

  async function openNoorsGradebook() {
    await startWithNoorsAttempt("/gradebook");
    await pressControl("Other learners");
    await pressControl("Noor", "radio");
  }

  test("opens from their attempt in the queue, and prints their report", async () => {
    const { adapters } = await startWithNoorsAttempt("/marking");
    await pressControl("Show 1 from another learner");

    await pressControl("Gradebook");
    await pressControl("Print report");

    expect(adapters.printer.documents[0].html).toMatch(/Noor.*Animals/s);
  });

  test("leads to their attempt history", async () => {
    await openNoorsGradebook();

    await pressControl(/^Animals/);

    expect(screen.getByText("Noor · Attempt history")).toBeOnTheScreen();
  });

  test("leads to their unmarked attempts", async () => {
    await openNoorsGradebook();

    await pressControl(/Waiting to be marked/);

    expect(screen.getByText("Noor · 1 attempt waiting")).toBeOnTheScreen();
  });
});

test("on a phone, Back returns from an attempt to the queue", async () => {
  await startWithAttempt("/marking", { size: PHONE });
  await pressControl(/^Animals/);

  await pressControl("Go back");

  expect(screen.getByText("Sam · 1 attempt waiting")).toBeOnTheScreen();
});

test("unmarked work reads Awaiting marking, never 0%", async () => {
  await startWithAttempt("/gradebook");

  expect(screen.getByText("Awaiting marking")).toBeOnTheScreen();
  expect(screen.queryByText("0%")).toBeNull();
});

test("an unfinished attempt at a removed worksheet can be read and submitted", async () => {
  await startAsAdult({
    url: "/gradebook",
    async arrange({ services, learner }) {
      const { id } = await storeWorksheet({ services, learner });
      const attempt = await services.attempts.openAttempt(learner.id, id);
      await services.attempts.saveAnswer(attempt, 0, "KITT");
      await services.worksheets.removeWorksheet(id);
    },
  });
  await pressControl("Animals, 0 attempts, Today, Not finished");
  await pressControl(/^Attempt 1/);

  await pressControl("Submit it as it is");
  await pressControl("Submit");

  expect(screen.getByText("KITT")).toBeOnTheScreen();
  expect(screen.getByText("4 to mark")).toBeOnTheScreen();
});

test("a mark changed through the history shows in the gradebook", async () => {
  await startWithAttempt("/gradebook", { marks: MARKS_FOR_63 });
  await pressControl(/^Animals/);
  await pressControl(/^Attempt 1/);

  await pressControl("Correct, question 4", "radio");
  await pressControl("Go back");
  await pressControl("Go back");

  expect(screen.getByRole("button", { name: /^Animals.*88%$/ })).toBeOnTheScreen();
});

test("a voided attempt can be restored with its score", async () => {
  await startWithAttempt(({ id }) => `/attempt/${id}`, { marks: MARKS_FOR_63 });
  await pressControl("Void this attempt");
  expect(screen.queryByText("63%")).toBeNull();

  await pressControl("Restore");

  expect(screen.getByText("63%")).toBeOnTheScreen();
});

test("a gradebook of 500 worksheets renders only its first rows", async () => {
  await startAsAdult({
    url: "/gradebook",
    arrange: (device) => storeMarkedAttempts(device, { count: 500, worksheetCount: 500 }),
  });

  expect(screen.getAllByText(/^Worksheet \d+$/).length).toBeLessThan(50);
});

test("the chart is drawn once its width is known", async () => {
  await startWithAttempt("/gradebook", { marks: MARKS_FOR_63 });
  const chart = screen.getByRole("img", { name: "Score chart with one attempt, at 63%" });

  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 800 } } });

  expect(chart.findAllByType("RNSVGPath")).toHaveLength(1);
});

test("a failed print is reported", async () => {
  const printer = { printHtml: () => Promise.reject(new Error("no print service")) };
  await startWithAttempt("/gradebook", { adapterOverrides: { printer } });

  await pressControl("Print report");

  expect(screen.getByText(/couldn’t be printed/)).toBeOnTheScreen();
});

test("an empty gradebook leads to the worksheets and locks the gate", async () => {
  const { stores } = await startAsAdult({ url: "/gradebook" });

  await pressControl("Go to worksheets");

  expect(screen).toHavePathname("/worksheets");
  expect(stores.gate.getState().isUnlocked).toBe(false);
});
