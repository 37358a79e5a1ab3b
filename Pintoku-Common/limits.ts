/** Lengths are in Unicode code points. */
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_NICKNAME_LENGTH = 20;
export const MAX_CHAT_MESSAGE_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 200;
export const MAX_SEARCH_QUERY_LENGTH = 100;
export const INVITE_CODE_LENGTH = 8;
export const RESET_CODE_LENGTH = 6;

/** Child messages for one explanation. */
export const MAX_CHAT_MESSAGE_COUNT = 30;
export const MAX_PROFILE_COUNT = 4;

/** The long edge of a stored photo; the server shrinks a larger one. */
export const MAX_IMAGE_EDGE_PIXELS = 1600;

export const PARENT_TOKEN_LIFETIME_MINUTES = 15;

/** Days after a miss on which the problem returns. */
export const REVIEW_DAYS = [1, 3, 7] as const;

/** Accuracy and recurring mistakes on the progress screen cover this many days. */
export const PROGRESS_PERIOD_DAYS = 90;
/** A unit needs more practice below this first-try accuracy. */
export const WEAK_ACCURACY = 0.7;
