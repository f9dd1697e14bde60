import { parseWorksheetText } from "./worksheetParser";

function parseLines(...lines) {
  return parseWorksheetText(lines.join("\n"));
}

/** Returns each question as [prompt, expected]. */
function parsePairs(text) {
  return parseWorksheetText(text).questions.map(({ prompt, expected }) => [prompt, expected]);
}

function parsePrompts(text) {
  return parsePairs(text).map(([prompt]) => prompt);
}

test("returns null for everything that is absent", () => {
  expect(parseWorksheetText(" \n")).toEqual({ title: null, passage: null, questions: [] });
});

describe("question markers", () => {
  test.each([
    ["1. ", "2. "],
    ["1.", "2."],
    ["1) ", "2) "],
    ["1.) ", "2.) "],
    ["(1) ", "(2) "],
    ["[1] ", "[2] "],
    ["1: ", "2: "],
    ["1 - ", "2 - "],
    ["1 ", "2 "],
    ["1.\t", "2.\t"],
    ["1.1 ", "1.2 "],
    ["11. ", "12. "],
    ["1. ", "1. "],
    ["#1 ", "#2 "],
    ["No. 1 ", "No. 2 "],
    ["Q: ", "Q: "],
    ["Q1. ", "Q2. "],
    ["Question 1: ", "Question 2: "],
    ["Question 1\n", "Question 2\n"],
    ["### Question 1\n", "### Question 2\n"],
    ["____ 1. ", "____ 2. "],
    ["①", "②"],
    ["I. ", "II. "],
    ["a) ", "b) "],
    ["- ", "- "],
    ["• ", "• "],
    ["", ""],
    ["l. ", "2, "],
  ])("reads questions marked %j and %j", (firstMarker, secondMarker) => {
    const text = `Bees\n${firstMarker}What do bees make?\n${secondMarker}Name a flower.`;
    expect(parsePrompts(text)).toEqual(["What do bees make?", "Name a flower."]);
  });

  test("splits several questions on one line", () => {
    const text = "1. 3 + 4 = ___     2. 5 + 6 = ___\n3. 9 + 1 = ___ 4. 8 + 8 = ___";
    expect(parsePrompts(text)).toEqual(["3 + 4 =", "5 + 6 =", "9 + 1 =", "8 + 8 ="]);
  });

  test("orders by number a grid that was read column by column", () => {
    expect(parsePrompts("1. A?\n3. C?\n2. B?\n4. D?")).toEqual(["A?", "B?", "C?", "D?"]);
  });

  test.each([
    ["1. Start at 2. Count on three.", "Start at 2. Count on three."],
    [
      "1. Sam has 12 and gives away\n6. What is left?",
      "Sam has 12 and gives away 6. What is left?",
    ],
    ["1. How many cups are in\n1.5 pints?", "How many cups are in 1.5 pints?"],
    [
      "1. School always starts at\n8:30. When is that?",
      "School always starts at 8:30. When is that?",
    ],
  ])("does not take the number in %j for a marker", (text, prompt) => {
    expect(parsePrompts(text)).toEqual([prompt]);
  });

  test("makes a question of each lettered part", () => {
    expect(parsePairs("1. Solve:\n(a) 2 + 2 =\n(b) 5 - 1 =\nAnswers\n1a. 4\n1b. four")).toEqual([
      ["Solve:\n2 + 2 =", "4"],
      ["Solve:\n5 - 1 =", "four"],
    ]);
  });

  test("keeps the statement of an unnumbered word problem with its question", () => {
    const text = "Mia has 3 cats.\nHow many?\nAnswer: 3\nLeo has 4 cars.\nHow many?\nAnswer: 4";
    expect(parsePrompts(text)).toEqual(["Mia has 3 cats. How many?", "Leo has 4 cars. How many?"]);
  });

  test("makes a question of each word in a word list", () => {
    expect(parsePrompts("Spelling Week 4\ncat\nship")).toEqual(["cat", "ship"]);
  });
});

describe("inline answers", () => {
  test.each([
    "\nAnswer: honey",
    "\nanswer - honey",
    "\nAns. honey",
    "\nA: honey.",
    "\nA. honey",
    "\nA1: honey",
    "\nCorrect answer: honey",
    "\n**Answer:** honey",
    "\n(Answer: honey)",
    "\nAnswer:\nhoney",
    "\n→ honey",
    "\nhoney",
    " Answer: honey",
    " (Answer: honey)",
    " (honey)",
    " [honey]",
    " - honey",
    " = honey",
    " -> honey",
    " | honey",
    "\thoney",
    " honey",
  ])("reads the answer written as %j", (answerText) => {
    expect(parsePairs(`1. What do bees make?${answerText}`)).toEqual([
      ["What do bees make?", "honey"],
    ]);
  });

  test.each([" Explain.", " (2 points)", " (circle one)", " Yes / No", " (Hint: it is sweet)"])(
    "keeps %j in the prompt",
    (note) => {
      expect(parsePairs(`1. Do bees sleep?${note}`)).toEqual([[`Do bees sleep?${note}`, null]]);
    },
  );

  test.each([
    "\nAnswer: ______",
    "\nAnswer: ____ cm",
    "\n________\n________",
    " _______",
    "\nAnswer: Answers will vary.",
  ])("finds no answer in %j", (answerText) => {
    expect(parsePairs(`1. How long?${answerText}`)).toEqual([["How long?", null]]);
  });

  test("splits a solved sum at its equals sign", () => {
    expect(parsePairs("7 + 5 = 12\n10 - 4 = 6")).toEqual([
      ["7 + 5 =", "12"],
      ["10 - 4 =", "6"],
    ]);
  });

  test("splits a list of dashed pairs", () => {
    expect(parsePairs("Opposites\nhot - cold\nup - down")).toEqual([
      ["hot", "cold"],
      ["up", "down"],
    ]);
  });

  test("keeps lowercase questions on their own lines", () => {
    expect(parsePairs("what color is grass? green\nwhat color is snow? white")).toEqual([
      ["what color is grass?", "green"],
      ["what color is snow?", "white"],
    ]);
  });

  test("does not take an initial for a choice", () => {
    expect(parsePairs("1. Who wrote it?\nAnswer\nE. B. White")).toEqual([
      ["Who wrote it?", "E. B. White"],
    ]);
  });
});

describe("choices", () => {
  test.each(["\na) shark\nb) whale", "\na) shark     b) whale", " a) shark b) whale"])(
    "keeps the choices %j with their question",
    (choices) => {
      expect(parsePrompts(`1. Which is a mammal?${choices}`)).toEqual([
        "Which is a mammal?\na) shark\nb) whale",
      ]);
    },
  );

  test.each(["*B. whale", "B. whale *", "B. whale (correct)", "B. whale ✓"])(
    "takes the answer from %j and hides the mark",
    (choice) => {
      expect(parsePairs(`1. Which?\nA. shark\n${choice}`)).toEqual([
        ["Which?\nA. shark\nB. whale", "whale"],
      ]);
    },
  );

  test("moves the choices of a matching exercise to the passage", () => {
    const worksheet = parseLines("1. huge      a. very small", "2. tiny      b. very big");
    expect(worksheet.passage).toBe("a. very small\nb. very big");
    expect(worksheet.questions.map(({ prompt }) => prompt)).toEqual(["huge", "tiny"]);
  });
});

describe("answer keys", () => {
  const SHEET = "The Moon\n1. The moon orbits the ______.\n2. Who walked on it first?\n";

  test.each([
    "Answer Key\n1. Earth\n2. Neil Armstrong",
    "ANSWERS:\n2) Neil Armstrong\n1) Earth",
    "--- Key ---\n1. Earth  2. Neil Armstrong",
    "Answers: 1. Earth, 2. Neil Armstrong",
    "Answers: Earth, Neil Armstrong",
    "Solutions\nEarth\nNeil Armstrong",
    "\fThe Moon - Answer Key\n1. The moon orbits the Earth.\n2. Who walked on it first? Neil Armstrong",
  ])("reads the key %j", (key) => {
    expect(parsePairs(SHEET + key)).toEqual([
      ["The moon orbits the ____.", "Earth"],
      ["Who walked on it first?", "Neil Armstrong"],
    ]);
  });

  test("follows numbering that restarts in each section", () => {
    const text = "Part A\n1. Red?\nPart B\n1. Blue?\nAnswer Key\nPart A\n1. yes\nPart B\n1. no";
    expect(parsePairs(text)).toEqual([
      ["Red?", "yes"],
      ["Blue?", "no"],
    ]);
  });

  test("lists an answer that matches no question, with an empty prompt", () => {
    expect(parsePairs("1. Red?\nAnswer Key\n1. yes\n2. no")).toEqual([
      ["Red?", "yes"],
      ["", "no"],
    ]);
  });

  test("keeps a bracketed cue in the prompt when there is a key", () => {
    expect(parsePairs("1. She ____ home. (walk)\nKey\n1. walked")).toEqual([
      ["She ____ home. (walk)", "walked"],
    ]);
  });
});

describe("tables", () => {
  test.each([
    "Question\tAnswer\nWhat follows 1, 2?\t3\nWhat is up?\t",
    "```text\nQuestion\tAnswer\nWhat follows 1, 2?\t3\nWhat is up?\n```",
    "Question      Answer\nWhat follows 1, 2?   3\nWhat is up?",
    "1\tWhat follows 1, 2?\t3\nWhat is up?",
    'Question,Answer\n"What follows 1, 2?",3\nWhat is up?,',
    'Answer;Question\n3;"What follows\n1, 2?"\n;What is up?',
    "| # | Question | Answer |\n|---|---|---|\n| 1 | What follows 1, 2? | 3 |\n| 2 | What is up? | |",
  ])("reads the table %j", (text) => {
    expect(parsePairs(text)).toEqual([
      ["What follows 1, 2?", "3"],
      ["What is up?", null],
    ]);
  });

  test("takes the title from the row above the header", () => {
    expect(parseLines("Capitals\t", "Question\tAnswer", "Peru\tLima").title).toBe("Capitals");
  });

  test("reads choice columns", () => {
    expect(parsePairs("Question,A,B,Answer\nWhich swims?,cat,cod,B")).toEqual([
      ["Which swims?\na) cat\nb) cod", "B"],
    ]);
  });
});

describe("title and passage", () => {
  test("keeps the title, instructions and passage, and joins wrapped lines", () => {
    const worksheet = parseLines(
      "Name ____________  Date ______",
      "Frogs and Toads",
      "Directions: Read, then answer.",
      "",
      "Frogs are well-",
      "known amphibians that lay their eggs in wa-",
      "ter. Did you know that?",
      "Questions:",
      "1. Where do frogs lay eggs?",
    );
    expect(worksheet).toEqual({
      title: "Frogs and Toads",
      passage:
        "Directions: Read, then answer.\n\nFrogs are well-known amphibians that lay their eggs in water. Did you know that?",
      questions: [{ prompt: "Where do frogs lay eggs?", expected: null }],
    });
  });

  test("prefers a heading to the line above it", () => {
    expect(parseLines("Room 12", "# Frogs", "1. Why?").title).toBe("Frogs");
  });

  test("does not take an instruction for the title", () => {
    expect(parseLines("Answer each question.", "1. Why?")).toMatchObject({
      title: null,
      passage: "Answer each question.",
    });
  });

  test("labels the text of a later section with its questions", () => {
    const worksheet = parseLines("1. cat", "II. Verbs", "Write the past tense.", "2. run", "3. go");
    expect(worksheet.passage).toBe("(2–3) II. Verbs\nWrite the past tense.");
  });

  test("returns text without questions as the passage", () => {
    expect(parseLines("Notes", "It rained all day.", "We stayed in.")).toEqual({
      title: "Notes",
      passage: "It rained all day.\nWe stayed in.",
      questions: [],
    });
  });

  test("drops fields, page numbers, running headers and footers", () => {
    const pages = [
      "Counting     Name: ____     Date: ____\nCounting On\n1. After 4?\nAnswer:\nRoom 12\n1",
      "Counting     (continued)\n2. After 9?\nRoom 12\nPage 2 of 2",
    ];
    expect(parseWorksheetText(pages.join("\f"))).toEqual({
      title: "Counting",
      passage: "Counting On",
      questions: [
        { prompt: "After 4?", expected: null },
        { prompt: "After 9?", expected: null },
      ],
    });
  });

  test("keeps questions that start with the name of a field", () => {
    expect(parsePrompts("Name a fruit.\nScore 3 goals. How many?")).toEqual([
      "Name a fruit.",
      "Score 3 goals. How many?",
    ]);
  });
});

describe("a pasted chat reply", () => {
  const worksheet = ["## Rain", "1. What is 3 + 4?", "Answer Key", "1. 7"];

  test("loses its greeting and sign-off", () => {
    const reply = ["Sure! Here's a worksheet:", "", ...worksheet, "", "Let me know if that works!"];

    expect(parseLines(...reply)).toEqual(parseLines(...worksheet));
  });

  test("has choices that are written as list items", () => {
    expect(parsePrompts("1. What falls?\n   - A) rain\n   - B) sand")).toEqual([
      "What falls?\nA) rain\nB) sand",
    ]);
  });
});

test("an instruction between questions is not joined to the question above it", () => {
  const { passage, questions } = parseLines(
    "1. A ____ moos.",
    "",
    "Circle T or F",
    "2. Cats bark.",
  );

  expect(questions.map(({ prompt }) => prompt)).toEqual(["A ____ moos.", "Cats bark."]);
  expect(passage).toBe("(2) Circle T or F");
});

test("the line above a list of words is the title, not the start of the first word's line", () => {
  expect(parseLines("Spelling test week 4", "because", "friend")).toMatchObject({
    title: "Spelling test week 4",
    questions: [{ prompt: "because" }, { prompt: "friend" }],
  });
});
