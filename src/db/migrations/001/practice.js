export const PRACTICE_TABLES = `
-- items is a JSON array of strings.
CREATE TABLE prompt_sets (
  id TEXT PRIMARY KEY,
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  items TEXT NOT NULL CHECK (json_array_length(items) BETWEEN 1 AND 50)
) STRICT;
CREATE INDEX prompt_sets_by_learner ON prompt_sets (learnerId);

CREATE TABLE practice_rounds (
  id TEXT PRIMARY KEY,
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  setId TEXT REFERENCES prompt_sets (id) ON DELETE SET NULL,
  correct INTEGER NOT NULL CHECK (correct BETWEEN 0 AND 5),
  helped INTEGER NOT NULL CHECK (helped BETWEEN 0 AND 5),
  finishedAt TEXT NOT NULL
) STRICT;
CREATE INDEX practice_rounds_by_learner ON practice_rounds (learnerId, finishedAt);
CREATE INDEX practice_rounds_by_set ON practice_rounds (setId);

-- The round that a learner can resume. items is a JSON array of strings; text and wrongCount
-- belong to the item at itemIndex.
CREATE TABLE unfinished_rounds (
  id TEXT PRIMARY KEY,
  learnerId TEXT NOT NULL UNIQUE REFERENCES learners (id) ON DELETE CASCADE,
  setId TEXT REFERENCES prompt_sets (id) ON DELETE CASCADE,
  items TEXT NOT NULL CHECK (json_array_length(items) = 5),
  itemIndex INTEGER NOT NULL CHECK (itemIndex BETWEEN 0 AND 4),
  text TEXT NOT NULL,
  wrongCount INTEGER NOT NULL CHECK (wrongCount >= 0),
  correct INTEGER NOT NULL CHECK (correct BETWEEN 0 AND itemIndex),
  helped INTEGER NOT NULL CHECK (helped BETWEEN 0 AND itemIndex)
) STRICT;
CREATE INDEX unfinished_rounds_by_set ON unfinished_rounds (setId);
`;
