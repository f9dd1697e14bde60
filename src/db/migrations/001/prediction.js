export const PREDICTION_TABLES = `
-- previousWord is empty at the start of a sentence, and "#" after a number.
CREATE TABLE learned_words (
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  previousWord TEXT NOT NULL,
  word TEXT NOT NULL CHECK (length(word) BETWEEN 1 AND 30),
  useCount INTEGER NOT NULL CHECK (useCount >= 1),
  PRIMARY KEY (learnerId, previousWord, word)
) STRICT;
`;
