export const WORKSHEET_TABLES = `
CREATE TABLE worksheets (
  id TEXT PRIMARY KEY,
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  title TEXT NOT NULL CHECK (title <> ''),
  passage TEXT,
  mode TEXT NOT NULL CHECK (mode IN ('graded', 'practice')),
  source TEXT NOT NULL CHECK (source IN ('typed', 'file', 'pdf', 'photo')),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX worksheets_by_learner ON worksheets (learnerId, createdAt);

CREATE TABLE questions (
  id TEXT PRIMARY KEY,
  worksheetId TEXT NOT NULL REFERENCES worksheets (id) ON DELETE CASCADE,
  "order" INTEGER NOT NULL,
  prompt TEXT NOT NULL CHECK (prompt <> ''),
  expected TEXT,
  UNIQUE (worksheetId, "order")
) STRICT;
`;
