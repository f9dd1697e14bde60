import { subDays } from "date-fns/subDays";

import { insertAttempt } from "@/db/attempts.repository";
import { calculateScorePercent } from "@/domain/grading/scoring";

const WORKSHEET_TEXTS = {
  water: `The Water Cycle
    1. What do we call water that falls from clouds? (rain)
    2. What heats the water in the sea? (sun)
    3. What is it called when water turns into a gas? (evaporation)
    4. Where is most of Earth’s water? (oceans)`,
  maps: `Map Skills
    1. Which direction is at the top of most maps? (north)
    2. What explains the symbols on a map? (key)
    3. Which line circles the middle of the Earth? (equator)
    4. What is a book of maps called? (atlas)`,
  homes: `Animal Homes
    1. Where do bees live? (hive)
    2. What does a beaver live in? (lodge)
    3. Where does a rabbit sleep? (burrow)
    4. Describe the home that you would build.`,
  fractions: `Fractions in the Kitchen
    1. How many halves make one cup? (2)
    2. You eat 1 of 4 equal slices. What fraction is left? (3/4)
    3. How many quarter cups make half a cup? (2)`,
};

const MARKS_BY_INITIAL = { c: "correct", p: "partial", i: "incorrect" };

// `marks` has one initial for each answer; `comment` goes on the third answer.
const SAM_ATTEMPTS = [
  {
    name: "maps",
    daysAgo: 51,
    texts: "NORTH|LIST|EQUATOR|BOOK",
    marks: "cici",
    help: "held_tablet",
  },
  {
    name: "water",
    daysAgo: 44,
    texts: "RAIN|SUN|STEAM|CLOUDS",
    marks: "ccpi",
    help: "verbal",
    comment: "Has the idea. We will practice the word evaporation.",
  },
  { name: "homes", daysAgo: 37, texts: "HIVE|RIVER||A TREE HOUSE", marks: "cpic", help: "verbal" },
  { name: "maps", daysAgo: 30, texts: "NORTH|KEY|EQUATOR|GLOBE", marks: "ccci", help: "none" },
  { name: "fractions", daysAgo: 23, texts: "2|1/4|2", marks: "cic" },
  { name: "maps", daysAgo: 16, texts: "NORTH|KEY|EQUATOR|ATLUS", marks: "cccp", help: "none" },
  {
    name: "homes",
    daysAgo: 9,
    texts: "HIVE|LODGE|BUROW|A QUIET ONE BY THE SEA WITH BIG WINDOWS.",
    marks: "ccpc",
    help: "none",
    comment: "One letter short. Spelled the whole worksheet without a break.",
  },
  { name: "homes", daysAgo: 5, texts: "HIVE|LODGE|BURROW|" },
  { name: "fractions", daysAgo: 3, texts: "2|3/4|4" },
  { name: "water", daysAgo: 0, texts: "RAIN|THE SUN|EVAPRATION|LAKES" },
];

async function addAttempt({ attempts, database }, learnerId, worksheetId, sample) {
  const { daysAgo, texts, marks = "", help = null, comment } = sample;
  const attempt = await attempts.openAttempt(learnerId, worksheetId);
  const answers = texts.split("|").map((text, index) => ({
    ...attempt.answers[index],
    text,
    mark: MARKS_BY_INITIAL[marks[index]] ?? null,
    comment: index === 2 ? comment : null,
  }));
  const timestamp = subDays(new Date(), daysAgo).toISOString();
  await insertAttempt(database, {
    ...attempt,
    answers,
    state: marks ? "marked" : "submitted",
    startedAt: timestamp,
    submittedAt: timestamp,
    markedAt: marks ? timestamp : null,
    scorePct: calculateScorePercent(answers),
    adultHelp: help,
  });
}

/** Sam gets seven weeks of work with three attempts to mark, and Noor one to mark. */
export async function seedGrading(services, { Sam, Noor }) {
  const { worksheets, worksheetImport } = services;
  async function addWorksheet(learner, text) {
    const { draft } = worksheetImport.importPastedText(text);
    return (await worksheets.createWorksheet(learner.id, { ...draft, mode: "graded" })).id;
  }

  const worksheetIds = {};
  for (const sample of SAM_ATTEMPTS) {
    worksheetIds[sample.name] ??= await addWorksheet(Sam, WORKSHEET_TEXTS[sample.name]);
    await addAttempt(services, Sam.id, worksheetIds[sample.name], sample);
  }

  const samWorksheets = await worksheets.listWorksheets(Sam.id);
  const practice = samWorksheets.find(({ title }) => title === "Adding to 20");
  await addAttempt(services, Sam.id, practice.id, { daysAgo: 2, texts: "12|15|14|17" });

  const noorWorksheetId = await addWorksheet(Noor, WORKSHEET_TEXTS.water);
  for (const sample of SAM_ATTEMPTS.filter(({ name }) => name === "water")) {
    await addAttempt(services, Noor.id, noorWorksheetId, sample);
  }
}
