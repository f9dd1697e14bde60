export const VOICE_TABLES = `
CREATE TABLE voices (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  locale TEXT NOT NULL,
  description TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('premium', 'system', 'personal')),
  sizeBytes INTEGER NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('available', 'downloading', 'installed', 'failed')),
  localPath TEXT
) STRICT;

CREATE TABLE pronunciations (
  id TEXT PRIMARY KEY,
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  word TEXT NOT NULL COLLATE NOCASE,
  spokenAs TEXT NOT NULL,
  UNIQUE (learnerId, word)
) STRICT;
`;
