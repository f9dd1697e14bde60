export const LEARNER_TABLES = `
CREATE TABLE learners (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  avatarUri TEXT,
  avatarColor TEXT NOT NULL
    CHECK (avatarColor IN ('indigo', 'teal', 'green', 'amber', 'plum', 'slate')),
  tier INTEGER NOT NULL CHECK (tier BETWEEN 1 AND 3),
  voiceId TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  lastExportedAt TEXT
) STRICT;

CREATE TABLE board_settings (
  learnerId TEXT PRIMARY KEY REFERENCES learners (id) ON DELETE CASCADE,
  onTouch INTEGER NOT NULL,
  confirmMs INTEGER NOT NULL CHECK (confirmMs BETWEEN 0 AND 2000),
  tapGuardMs INTEGER NOT NULL CHECK (tapGuardMs BETWEEN 0 AND 1500),
  speakFeedback INTEGER NOT NULL,
  speakWords INTEGER NOT NULL,
  speakSentences INTEGER NOT NULL,
  hapticFeedback INTEGER NOT NULL,
  clickFeedback INTEGER NOT NULL,
  highContrast INTEGER NOT NULL,
  sentenceCase INTEGER NOT NULL,
  showQuickWords INTEGER NOT NULL,
  speechRate REAL NOT NULL CHECK (speechRate BETWEEN 0.5 AND 2),
  support TEXT NOT NULL CHECK (support IN ('none', 'low', 'high')),
  autoSwap INTEGER NOT NULL,
  autoReset INTEGER NOT NULL,
  practiceShowsWord INTEGER NOT NULL,
  holdMs INTEGER NOT NULL CHECK (holdMs BETWEEN 0 AND 2000),
  scanMode TEXT NOT NULL CHECK (scanMode IN ('off', 'one_switch', 'two_switches')),
  scanIntervalMs INTEGER NOT NULL CHECK (scanIntervalMs BETWEEN 300 AND 5000),
  scanSpeaksCues INTEGER NOT NULL,
  scanUsesScreen INTEGER NOT NULL,
  hardwareKeyboard INTEGER NOT NULL,
  wordPrediction INTEGER NOT NULL
) STRICT;

-- layoutId is the kind of a built-in layout or the id of a row in boards.
CREATE TABLE board_drafts (
  learnerId TEXT PRIMARY KEY REFERENCES learners (id) ON DELETE CASCADE,
  text TEXT NOT NULL CHECK (length(text) <= 10000),
  clearedText TEXT NOT NULL CHECK (length(clearedText) <= 10000),
  layoutId TEXT NOT NULL
) STRICT;

-- draftText is an edit that the learner has not finished.
CREATE TABLE scrap_entries (
  id TEXT PRIMARY KEY,
  learnerId TEXT NOT NULL REFERENCES learners (id) ON DELETE CASCADE,
  text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 10000),
  draftText TEXT CHECK (length(draftText) <= 10000),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX scrap_entries_by_learner ON scrap_entries (learnerId, createdAt);
`;
