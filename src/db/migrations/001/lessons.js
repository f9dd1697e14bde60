export const LESSON_TABLES = `
CREATE TABLE lessons (
  id TEXT PRIMARY KEY,
  learnerId TEXT REFERENCES learners (id) ON DELETE CASCADE,
  source TEXT NOT NULL CHECK (source IN ('feed', 'custom')),
  feedId TEXT UNIQUE,
  date TEXT NOT NULL,
  tier INTEGER NOT NULL CHECK (tier BETWEEN 1 AND 3),
  title TEXT NOT NULL,
  downloadedAt TEXT,
  CHECK ((source = 'feed') = (learnerId IS NULL))
) STRICT;
CREATE INDEX lessons_by_learner ON lessons (learnerId, date);

-- acceptedAnswers is a JSON array of strings.
CREATE TABLE lesson_steps (
  id TEXT PRIMARY KEY,
  lessonId TEXT NOT NULL REFERENCES lessons (id) ON DELETE CASCADE,
  "order" INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('read', 'spell')),
  text TEXT NOT NULL,
  answer TEXT,
  acceptedAnswers TEXT NOT NULL CHECK (json_type(acceptedAnswers) = 'array'),
  UNIQUE (lessonId, "order")
) STRICT;

CREATE TABLE lesson_progress (
  id TEXT PRIMARY KEY,
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  lessonId TEXT NOT NULL REFERENCES lessons (id) ON DELETE CASCADE,
  stepIndex INTEGER NOT NULL CHECK (stepIndex >= 0),
  completed INTEGER NOT NULL,
  errors INTEGER NOT NULL CHECK (errors >= 0),
  support TEXT NOT NULL CHECK (support IN ('none', 'low', 'high')),
  updatedAt TEXT NOT NULL,
  UNIQUE (learnerId, lessonId)
) STRICT;
CREATE INDEX lesson_progress_by_lesson ON lesson_progress (lessonId);
`;
