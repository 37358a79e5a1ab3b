export const initialMigration = `
  CREATE TABLE organizations (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    monthlyQuota INTEGER NOT NULL,
    active INTEGER NOT NULL DEFAULT 1
  ) STRICT;

  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    passwordHash TEXT NOT NULL,
    consentAt TEXT NOT NULL,
    consentVersion TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    orgId TEXT REFERENCES organizations (id)
  ) STRICT;
  CREATE INDEX accountsByOrganization ON accounts (orgId);

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    tokenHash TEXT NOT NULL UNIQUE,
    expiresAt TEXT NOT NULL,
    apnsToken TEXT UNIQUE
  ) STRICT;
  CREATE INDEX sessionsByAccount ON sessions (accountId);

  CREATE TABLE parentTokens (
    tokenHash TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    expiresAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX parentTokensBySession ON parentTokens (sessionId);

  CREATE TABLE passwordResets (
    accountId TEXT PRIMARY KEY REFERENCES accounts (id) ON DELETE CASCADE,
    codeHash TEXT NOT NULL,
    expiresAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE profiles (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    nickname TEXT NOT NULL,
    grade TEXT NOT NULL,
    furiganaMode TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX profilesByAccount ON profiles (accountId);

  CREATE TABLE inviteCodes (
    code TEXT PRIMARY KEY,
    orgId TEXT NOT NULL REFERENCES organizations (id),
    expiresAt TEXT NOT NULL,
    maxUses INTEGER NOT NULL,
    uses INTEGER NOT NULL DEFAULT 0 CHECK (uses <= maxUses),
    isRevoked INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE inviteRedemptions (
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    code TEXT NOT NULL REFERENCES inviteCodes (code),
    isRemoved INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (accountId, code)
  ) STRICT;

  CREATE TABLE subscriptions (
    store TEXT NOT NULL,
    purchaseId TEXT NOT NULL,
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    planId TEXT NOT NULL,
    status TEXT NOT NULL,
    expiresAt TEXT NOT NULL,
    isAutoRenewing INTEGER NOT NULL,
    nextCheckAt TEXT,
    PRIMARY KEY (store, purchaseId)
  ) STRICT;
  CREATE INDEX subscriptionsByAccount ON subscriptions (accountId);
  CREATE INDEX subscriptionsByNextCheck ON subscriptions (nextCheckAt);

  CREATE TABLE usageMonths (
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    yearMonth TEXT NOT NULL,
    used INTEGER NOT NULL,
    PRIMARY KEY (accountId, yearMonth)
  ) STRICT;

  CREATE TABLE images (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    storageKey TEXT NOT NULL,
    thumbnailKey TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    uploadedAt TEXT NOT NULL,
    isUsed INTEGER NOT NULL DEFAULT 0,
    partsJson TEXT NOT NULL DEFAULT '[]',
    isStory INTEGER NOT NULL DEFAULT 0,
    isFreeCorrectionUsed INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX imagesByAccount ON images (accountId, isUsed);
  CREATE INDEX imagesByUse ON images (isUsed, uploadedAt);

  CREATE TABLE charges (
    id TEXT PRIMARY KEY,
    imageId TEXT NOT NULL REFERENCES images (id) ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX chargesByImage ON charges (imageId);

  CREATE TABLE explanations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    imageId TEXT REFERENCES images (id) ON DELETE CASCADE,
    status TEXT NOT NULL DEFAULT 'queued',
    attemptCount INTEGER NOT NULL DEFAULT 0,
    grade TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    usageMonth TEXT NOT NULL,
    chargeId TEXT,
    isFreeCorrection INTEGER NOT NULL DEFAULT 0,
    replacesId TEXT REFERENCES explanations (id) ON DELETE SET NULL,
    partIndex INTEGER,
    maxViewedSlideIndex INTEGER NOT NULL DEFAULT -1,
    isBlankSolved INTEGER NOT NULL DEFAULT 0,
    unitId TEXT,
    topic TEXT NOT NULL DEFAULT '',
    searchText TEXT NOT NULL DEFAULT '',
    failureReason TEXT,
    sourceText TEXT,
    problemText TEXT NOT NULL DEFAULT '',
    choicesJson TEXT NOT NULL DEFAULT '[]'
  ) STRICT;
  CREATE INDEX explanationsByAccount ON explanations (accountId, createdAt);
  CREATE INDEX explanationsByProfile ON explanations (profileId, createdAt);
  CREATE INDEX explanationsByStatus ON explanations (status, accountId);
  CREATE INDEX explanationsByImage ON explanations (imageId);
  CREATE INDEX explanationsByReplaced ON explanations (replacesId);

  CREATE TRIGGER deleteImageWithLastExplanation AFTER DELETE ON explanations
  WHEN NOT EXISTS (SELECT 1 FROM explanations WHERE imageId = OLD.imageId)
  BEGIN
    DELETE FROM images WHERE id = OLD.imageId;
  END;

  CREATE TABLE explanationContents (
    explanationId TEXT PRIMARY KEY REFERENCES explanations (id) ON DELETE CASCADE,
    contentVersion INTEGER NOT NULL,
    contentJson TEXT NOT NULL
  ) STRICT;

  CREATE TABLE slides (
    id TEXT PRIMARY KEY,
    explanationId TEXT NOT NULL REFERENCES explanations (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    stepType TEXT NOT NULL,
    title TEXT NOT NULL,
    bodyRuby TEXT NOT NULL,
    figureJson TEXT NOT NULL,
    narration TEXT NOT NULL,
    narrationSegmentsJson TEXT NOT NULL,
    audioKey TEXT,
    durationSec REAL NOT NULL,
    UNIQUE (explanationId, "index")
  ) STRICT;

  CREATE TABLE chatMessages (
    id TEXT PRIMARY KEY,
    explanationId TEXT NOT NULL REFERENCES explanations (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    outcome TEXT,
    clientMessageId TEXT,
    createdAt TEXT NOT NULL,
    UNIQUE (explanationId, "index")
  ) STRICT;

  CREATE TABLE similarProblems (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    explanationId TEXT NOT NULL REFERENCES explanations (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    childAnswer TEXT,
    correct INTEGER,
    isRevealed INTEGER NOT NULL DEFAULT 0,
    mistakeHint TEXT,
    contentVersion INTEGER NOT NULL,
    contentJson TEXT NOT NULL
  ) STRICT;
  CREATE INDEX similarProblemsByExplanation ON similarProblems (explanationId);

  CREATE TABLE reports (
    targetId TEXT PRIMARY KEY,
    explanationId TEXT NOT NULL REFERENCES explanations (id) ON DELETE CASCADE,
    reason TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX reportsByExplanation ON reports (explanationId);

  CREATE TABLE pendingErasures (deletedAt TEXT NOT NULL) STRICT;
`;
