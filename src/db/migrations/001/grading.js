// An attempt and its answers copy the worksheet's text and mode, so a later edit changes no grade.
// historyId is shared by a learner's attempts at one worksheet, and outlives that worksheet. It
// references no table and is compared only within one learner, so an import may keep its value.
export const GRADING_TABLES = `
CREATE TABLE attempts (
  id TEXT PRIMARY KEY,
  worksheetId TEXT REFERENCES worksheets (id) ON DELETE SET NULL,
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  historyId TEXT NOT NULL,
  title TEXT NOT NULL,
  passage TEXT,
  mode TEXT NOT NULL CHECK (mode IN ('graded', 'practice')),
  number INTEGER NOT NULL CHECK (number >= 1),
  state TEXT NOT NULL CHECK (state IN ('in_progress', 'submitted', 'marked')),
  questionIndex INTEGER NOT NULL CHECK (questionIndex >= 0),
  startedAt TEXT NOT NULL,
  submittedAt TEXT,
  markedAt TEXT,
  voidedAt TEXT,
  scorePct REAL CHECK (scorePct BETWEEN 0 AND 100),
  adultHelp TEXT CHECK (adultHelp IN ('none', 'verbal', 'held_tablet', 'physical')),
  CHECK ((state = 'in_progress') = (submittedAt IS NULL)),
  CHECK ((state = 'marked') = (scorePct IS NOT NULL)),
  CHECK (state <> 'marked' OR mode = 'graded')
) STRICT;
CREATE INDEX attempts_by_learner ON attempts (learnerId, historyId);
CREATE INDEX attempts_by_worksheet ON attempts (worksheetId);
-- For the marking queue. '9999' sorts an attempt that is still waiting after every timestamp.
CREATE INDEX attempts_by_settled_time ON attempts (coalesce(markedAt, voidedAt, '9999'))
  WHERE mode = 'graded' AND state <> 'in_progress';
CREATE UNIQUE INDEX attempts_in_progress ON attempts (worksheetId) WHERE state = 'in_progress';

CREATE TABLE answers (
  id TEXT PRIMARY KEY,
  attemptId TEXT NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
  questionId TEXT REFERENCES questions (id) ON DELETE SET NULL,
  "order" INTEGER NOT NULL,
  prompt TEXT NOT NULL,
  expected TEXT,
  text TEXT NOT NULL CHECK (length(text) <= 10000),
  mark TEXT CHECK (mark IN ('correct', 'partial', 'incorrect')),
  comment TEXT,
  UNIQUE (attemptId, "order")
) STRICT;
CREATE INDEX answers_by_question ON answers (questionId);
`;
