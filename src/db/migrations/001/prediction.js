export const PREDICTION_TABLES = `
CREATE TABLE learned_words (
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  previousWord TEXT NOT NULL,
  word TEXT NOT NULL,
  useCount INTEGER NOT NULL CHECK (useCount >= 1),
  PRIMARY KEY (learnerId, previousWord, word)
) STRICT;
`;
