export const BOARD_TABLES = `
CREATE TABLE boards (
  id TEXT PRIMARY KEY,
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  kind TEXT NOT NULL CHECK (kind IN ('alphabet', 'stencil', 'qwerty', 'numbers', 'custom')),
  "rows" INTEGER NOT NULL CHECK ("rows" BETWEEN 1 AND 10),
  cols INTEGER NOT NULL CHECK (cols BETWEEN 1 AND 10),
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX boards_by_learner ON boards (learnerId);

CREATE TABLE board_cells (
  id TEXT PRIMARY KEY,
  boardId TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE,
  "row" INTEGER NOT NULL CHECK ("row" BETWEEN 0 AND 9),
  col INTEGER NOT NULL CHECK (col BETWEEN 0 AND 9),
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
  iconKey TEXT,
  photoUri TEXT,
  speakText TEXT CHECK (length(speakText) <= 500),
  UNIQUE (boardId, "row", col)
) STRICT;
CREATE INDEX board_cells_by_photo ON board_cells (photoUri) WHERE photoUri IS NOT NULL;
`;
