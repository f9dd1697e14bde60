import { subDays } from "date-fns/subDays";

import { insertRows } from "@/db/rows";

const createReadStep = (text) => ({ kind: "read", text });
const createQuestion = (text, answer, otherAnswers) => ({
  kind: "spell",
  text,
  answer,
  otherAnswers,
});

const LESSONS = [
  {
    title: "Inside a Volcano",
    tier: 2,
    steps: [
      createReadStep(
        "Deep under a volcano, rock gets hot enough to melt. Melted rock is called *magma* until it reaches the air. Then we call it *lava*.",
      ),
      createReadStep(
        "The island of Hawaii was built by 5 volcanoes that rose from the floor of the Pacific Ocean.",
      ),
      createQuestion("How many volcanoes built the island of Hawaii?", "5", "five"),
      createQuestion("Which ocean is Hawaii in?", "Pacific", "Pacific Ocean"),
      createQuestion("Would you like to visit a volcano? Say why."),
    ],
  },
  {
    title: "Our Trip to the Aquarium",
    tier: 1,
    steps: [
      createReadStep("On Friday we will ride the *bus* to the aquarium and meet a sea *otter*."),
      createQuestion("What do you want to see first?"),
    ],
  },
];

const PROMPT_SETS = [
  { name: "My Family", items: ["Grandma", "Dad", "Maya", "Uncle Leo", "Biscuit", "cousin"] },
  { name: "Places I Like", items: ["library", "pool", "train station", "beach"] },
];

// [title, age in days, support, wrong letters]
const LESSON_RESULTS = [
  ["Why Bees Dance", 33, "high", 19],
  ["Bread Rises", 30, "high", 16],
  ["Bridges That Move", 25, "high", 14],
  ["Reading Tree Rings", 23, "low", 12],
  ["How Octopuses Hide", 16, "low", 9],
  ["The First Bicycles", 11, "low", 7],
  ["Where Rain Goes", 9, "none", 6],
  ["Night at the Pole", 2, "low", 3],
  ["A Map of the Moon", 0, "none", 2],
];

// [age in days, items spelled, items with a hint]
const ROUNDS = [
  [31, 3, 4],
  [24, 4, 3],
  [22, 5, 3],
  [15, 5, 2],
  [10, 4, 2],
  [8, 5, 1],
  [1, 5, 0],
];

const getPastTimestamp = (ageInDays) => subDays(new Date(), ageInDays).toISOString();

async function seedHistory({ adapters, database }, learnerId, setId) {
  const createRow = (ageInDays, columns) => ({
    id: adapters.system.createId(),
    learnerId,
    finishedAt: getPastTimestamp(ageInDays),
    ...columns,
  });
  const results = LESSON_RESULTS.map(([title, ageInDays, support, errors]) =>
    createRow(ageInDays, { title, support, errors, questionCount: 6, answeredCount: 6 }),
  );
  const rounds = ROUNDS.map(([ageInDays, correct, helped], index) =>
    createRow(ageInDays, { setId: index % 2 === 0 ? setId : null, correct, helped }),
  );
  await insertRows(database, "lesson_results", results);
  await insertRows(database, "practice_rounds", rounds);
}

/** Gives Sam and Noor custom lessons, prompt sets and a history. The daily list stays empty. */
export async function seedLessons(services, { Sam, Noor }) {
  const learnerIds = [Sam.id, Noor.id];
  for (const lesson of LESSONS) await services.customLessons.createLessons(learnerIds, lesson);
  const setIds = await services.practice.createPromptSets(learnerIds, PROMPT_SETS[0]);
  await services.practice.createPromptSets(learnerIds, PROMPT_SETS[1]);
  for (const [index, learnerId] of learnerIds.entries()) {
    await seedHistory(services, learnerId, setIds[index]);
  }
}
