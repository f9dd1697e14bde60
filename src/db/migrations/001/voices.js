export const VOICE_TABLES = `
-- The premium voices that the feed last listed. A voice's files decide whether it is installed.
CREATE TABLE voices (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  locale TEXT NOT NULL,
  description TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL
) STRICT;

CREATE TABLE pronunciations (
  id TEXT PRIMARY KEY,
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  word TEXT NOT NULL COLLATE NOCASE CHECK (length(word) BETWEEN 1 AND 60),
  spokenAs TEXT NOT NULL CHECK (length(spokenAs) BETWEEN 1 AND 120),
  UNIQUE (learnerId, word)
) STRICT;
`;
