export const familyMigration = `
  ALTER TABLE profiles ADD COLUMN gradeConfirmedAt TEXT;
  ALTER TABLE similarProblems ADD COLUMN kind TEXT NOT NULL DEFAULT 'similar';

  CREATE TABLE attempts (
    sequence INTEGER PRIMARY KEY,
    problemId TEXT NOT NULL REFERENCES similarProblems (id) ON DELETE CASCADE,
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    unitId TEXT,
    isFirstTry INTEGER NOT NULL,
    isCorrect INTEGER NOT NULL,
    mistakeName TEXT,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX attemptsByProblem ON attempts (problemId);
  CREATE INDEX attemptsByProfile ON attempts (profileId, createdAt);

  CREATE TABLE reviews (
    id TEXT PRIMARY KEY,
    explanationId TEXT NOT NULL REFERENCES explanations (id) ON DELETE CASCADE,
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    problemIndex INTEGER NOT NULL,
    stageIndex INTEGER NOT NULL,
    dueDate TEXT NOT NULL,
    problemId TEXT REFERENCES similarProblems (id) ON DELETE SET NULL,
    UNIQUE (explanationId, problemIndex)
  ) STRICT;
  CREATE INDEX reviewsByProfile ON reviews (profileId, dueDate);
  CREATE INDEX reviewsByProblem ON reviews (problemId);
`;
