import type {
  ChatOutcome,
  ExplanationStatus,
  ExplanationSummary,
  FuriganaMode,
  Grade,
  PaidPlanId,
  ReportReason,
  StepType,
  Store,
} from '@pintoku/common';
import type {Generated, Kysely, Selectable} from 'kysely';

/**
 * The format of the Engine objects in `contentJson` columns. A change to them
 * raises this number and adds a migration that rewrites the older rows.
 */
export const CONTENT_VERSION = 1;

/** SQLite's boolean: 0 or 1. */
type Flag = number;

/** Columns that end in `At` hold ISO 8601 timestamps in UTC. */
interface Tables {
  organizations: {
    id: string;
    name: string;
    /** For each member account. */
    monthlyQuota: number;
    active: Generated<Flag>;
  };
  accounts: {
    id: string;
    email: string;
    passwordHash: string;
    consentAt: string;
    consentVersion: string;
    createdAt: string;
    orgId: string | null;
  };
  sessions: {
    id: string;
    accountId: string;
    tokenHash: string;
    expiresAt: string;
    apnsToken: string | null;
  };
  parentTokens: {tokenHash: string; sessionId: string; expiresAt: string};
  passwordResets: {accountId: string; codeHash: string; expiresAt: string};
  profiles: {
    sequence: Generated<number>;
    id: string;
    accountId: string;
    nickname: string;
    grade: Grade;
    furiganaMode: FuriganaMode;
    createdAt: string;
    /** When the grade was last changed or the April offer answered. */
    gradeConfirmedAt: string | null;
  };
  inviteCodes: {
    code: string;
    orgId: string;
    expiresAt: string;
    maxUses: number;
    uses: Generated<number>;
    isRevoked: Generated<Flag>;
  };
  inviteRedemptions: {
    accountId: string;
    code: string;
    /** A removed member cannot rejoin with the same code. */
    isRemoved: Generated<Flag>;
  };
  subscriptions: {
    store: Store;
    purchaseId: string;
    accountId: string;
    planId: PaidPlanId;
    status: 'active' | 'grace' | 'expired';
    expiresAt: string;
    isAutoRenewing: Flag;
    /** When to ask the store again; null once the subscription cannot come back. */
    nextCheckAt: string | null;
  };
  usageMonths: {accountId: string; yearMonth: string; used: number};
  images: {
    id: string;
    accountId: string;
    storageKey: string;
    thumbnailKey: string;
    width: number;
    height: number;
    uploadedAt: string;
    isUsed: Generated<Flag>;
    /** The problem texts of a photo with several numbered parts. */
    partsJson: Generated<string>;
    /** The parts are sub-questions of one story and share one charge. */
    isStory: Generated<Flag>;
    isFreeCorrectionUsed: Generated<Flag>;
  };
  /** One row for each unit of quota that has been counted. */
  charges: {id: string; imageId: string};
  explanations: {
    sequence: Generated<number>;
    id: string;
    accountId: string;
    profileId: string;
    /** Null for a worked example. */
    imageId: string | null;
    status: Generated<ExplanationStatus>;
    attemptCount: Generated<number>;
    grade: Grade;
    createdAt: string;
    usageMonth: string;
    /** Explanations with the same chargeId count once. Null for a worked example. */
    chargeId: string | null;
    isFreeCorrection: Generated<Flag>;
    /** The ready explanation to delete when this one is ready. */
    replacesId: string | null;
    /** Index into the image's parts. */
    partIndex: number | null;
    maxViewedSlideIndex: Generated<number>;
    isBlankSolved: Generated<Flag>;
    unitId: string | null;
    topic: Generated<string>;
    searchText: Generated<string>;
    failureReason: ExplanationSummary['failureReason'];
    /** The text to explain; null to read the photo. */
    sourceText: string | null;
    problemText: Generated<string>;
    choicesJson: Generated<string>;
  };
  explanationContents: {
    explanationId: string;
    contentVersion: number;
    contentJson: string;
  };
  slides: {
    id: string;
    explanationId: string;
    index: number;
    stepType: StepType;
    title: string;
    bodyRuby: string;
    figureJson: string;
    narration: string;
    narrationSegmentsJson: string;
    audioKey: string | null;
    durationSec: number;
  };
  chatMessages: {
    id: string;
    explanationId: string;
    /** Even for the child; the tutor's reply follows it. */
    index: number;
    role: 'child' | 'tutor';
    text: string;
    outcome: ChatOutcome | null;
    clientMessageId: string | null;
    createdAt: string;
  };
  similarProblems: {
    sequence: Generated<number>;
    id: string;
    explanationId: string;
    /** The position in its set of three, in rising difficulty. */
    index: number;
    kind: 'similar' | 'practice' | 'review';
    childAnswer: string | null;
    correct: Flag | null;
    isRevealed: Generated<Flag>;
    /** The hint for `childAnswer`. */
    mistakeHint: string | null;
    contentVersion: number;
    contentJson: string;
  };
  reports: {
    /** The id of the explanation or of one of its chat messages. */
    targetId: string;
    explanationId: string;
    reason: ReportReason;
    createdAt: string;
  };
  /** One row for each account or profile deleted since the database file was last rewritten. */
  pendingErasures: {deletedAt: string};
  /** The first try at each problem, and each later try that shows another mistake. */
  attempts: {
    sequence: Generated<number>;
    problemId: string;
    profileId: string;
    unitId: string | null;
    isFirstTry: Flag;
    isCorrect: Flag;
    mistakeName: string | null;
    createdAt: string;
  };
  reviews: {
    id: string;
    explanationId: string;
    profileId: string;
    problemIndex: number;
    /** Index into REVIEW_DAYS. */
    stageIndex: number;
    /** "YYYY-MM-DD" in Japan time. */
    dueDate: string;
    /** The problem generated for this stage, once it has been opened. */
    problemId: string | null;
  };
}

/** The connection or a transaction on it. */
export type Database = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
