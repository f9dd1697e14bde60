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

-- acceptedAnswers is a JSON array of strings. A custom lesson's read step keeps the asterisks around
-- its spelling words, and each of those words follows it as a spell step with isMarkedWord.
CREATE TABLE lesson_steps (
  id TEXT PRIMARY KEY,
  lessonId TEXT NOT NULL REFERENCES lessons (id) ON DELETE CASCADE,
  "order" INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('read', 'spell')),
  text TEXT NOT NULL,
  answer TEXT,
  acceptedAnswers TEXT NOT NULL CHECK (json_type(acceptedAnswers) = 'array'),
  isMarkedWord INTEGER NOT NULL DEFAULT 0 CHECK (isMarkedWord IN (0, 1)),
  UNIQUE (lessonId, "order")
) STRICT;

-- support is the highest level at which a key was checked.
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

-- The text of a spell step, finished or not.
CREATE TABLE lesson_answers (
  id TEXT PRIMARY KEY,
  progressId TEXT NOT NULL REFERENCES lesson_progress (id) ON DELETE CASCADE,
  stepIndex INTEGER NOT NULL CHECK (stepIndex >= 0),
  text TEXT NOT NULL,
  isDone INTEGER NOT NULL CHECK (isDone IN (0, 1)),
  UNIQUE (progressId, stepIndex)
) STRICT;

-- One row each time a lesson is finished. It outlives a restart or deletion of the lesson.
CREATE TABLE lesson_results (
  id TEXT PRIMARY KEY,
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  support TEXT NOT NULL CHECK (support IN ('none', 'low', 'high')),
  errors INTEGER NOT NULL CHECK (errors >= 0),
  questionCount INTEGER NOT NULL,
  answeredCount INTEGER NOT NULL CHECK (answeredCount BETWEEN 0 AND questionCount),
  finishedAt TEXT NOT NULL
) STRICT;
CREATE INDEX lesson_results_by_learner ON lesson_results (learnerId, finishedAt);
`;
