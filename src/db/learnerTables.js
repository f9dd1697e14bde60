const OWNED_BY_LEARNER = { filter: "learnerId = ?1", references: { learnerId: "learners" } };

// Feed lessons have no owner; a learner takes along those that they have started.
const LESSON_FILTER = `learnerId = ?1
  OR id IN (SELECT lessonId FROM lesson_progress WHERE learnerId = ?1)`;

function ownedThrough(column, parentName, parentFilter = OWNED_BY_LEARNER.filter) {
  return {
    filter: `${column} IN (SELECT id FROM ${parentName} WHERE ${parentFilter})`,
    references: { [column]: parentName },
  };
}

function addReferences(ownership, references) {
  return { ...ownership, references: { ...ownership.references, ...references } };
}

/**
 * The tables that hold a learner's data. A table follows every table that it refers to.
 * @type {{
 *   name: string,
 *   filter: string,
 *   references: Object<string, string>,
 *   photoColumn?: string,
 *   listColumn?: string,
 * }[]} `filter` is the SQL condition for the rows of learner ?1. `references` maps each foreign key
 *   column to its table. `photoColumn` holds a photo path, and `listColumn` a JSON array of strings.
 */
export const LEARNER_DATA_TABLES = [
  { name: "learners", filter: "id = ?1", references: {}, photoColumn: "avatarUri" },
  { name: "board_settings", ...OWNED_BY_LEARNER },
  { name: "boards", ...OWNED_BY_LEARNER },
  { name: "board_cells", ...ownedThrough("boardId", "boards"), photoColumn: "photoUri" },
  { name: "board_drafts", ...OWNED_BY_LEARNER },
  { name: "scrap_entries", ...OWNED_BY_LEARNER },
  { name: "lessons", ...OWNED_BY_LEARNER, filter: LESSON_FILTER },
  {
    name: "lesson_steps",
    ...ownedThrough("lessonId", "lessons", LESSON_FILTER),
    listColumn: "acceptedAnswers",
  },
  { name: "lesson_progress", ...addReferences(OWNED_BY_LEARNER, { lessonId: "lessons" }) },
  { name: "lesson_answers", ...ownedThrough("progressId", "lesson_progress") },
  { name: "lesson_results", ...OWNED_BY_LEARNER },
  { name: "prompt_sets", ...OWNED_BY_LEARNER, listColumn: "items" },
  { name: "practice_rounds", ...addReferences(OWNED_BY_LEARNER, { setId: "prompt_sets" }) },
  {
    name: "unfinished_rounds",
    ...addReferences(OWNED_BY_LEARNER, { setId: "prompt_sets" }),
    listColumn: "items",
  },
  { name: "worksheets", ...OWNED_BY_LEARNER },
  { name: "questions", ...ownedThrough("worksheetId", "worksheets") },
  { name: "attempts", ...addReferences(OWNED_BY_LEARNER, { worksheetId: "worksheets" }) },
  {
    name: "answers",
    ...addReferences(ownedThrough("attemptId", "attempts"), { questionId: "questions" }),
  },
  { name: "pronunciations", ...OWNED_BY_LEARNER },
  { name: "learned_words", ...OWNED_BY_LEARNER },
];
