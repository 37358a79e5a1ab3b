export const MAX_BODY_BYTES = 100 * 1024;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 50_000_000;

/** For each account. */
export const MAX_UNUSED_UPLOAD_COUNT = 100;
export const MAX_UNFINISHED_EXPLANATION_COUNT = 50;

export const DEFAULT_MAX_QUEUE_LENGTH = 1000;

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;
const DAY_SEC = 24 * HOUR_SEC;

/**
 * `points` events in `duration` seconds, for each account unless the name says
 * otherwise. A whole cram school shares one address, so those limits are wide.
 */
export const RATE_LIMITS = {
  signUpsByAddress: {points: 1000, duration: 10 * MINUTE_SEC},
  resetMailsByEmail: {points: 5, duration: HOUR_SEC},
  resetMailsByAddress: {points: 100, duration: HOUR_SEC},

  // Only wrong guesses count.
  signInGuessesByEmail: {points: 10, duration: 15 * MINUTE_SEC},
  signInGuessesByAddress: {points: 300, duration: 15 * MINUTE_SEC},
  parentGateGuesses: {points: 10, duration: 15 * MINUTE_SEC},
  resetCodeGuessesByEmail: {points: 10, duration: 6 * HOUR_SEC},
  inviteGuesses: {points: 10, duration: 10 * MINUTE_SEC},
  inviteGuessesByAddress: {points: 80, duration: 10 * MINUTE_SEC},

  uploads: {points: 120, duration: MINUTE_SEC},
  /** Generations that quota does not count: failed, rejected, deleted while unfinished, or free. */
  uncountedGenerations: {points: 200, duration: DAY_SEC},
  chatMessages: {points: 120, duration: MINUTE_SEC},
  answers: {points: 600, duration: MINUTE_SEC},
  /** Practice sets, review problems and printable sheets. */
  practiceRequests: {points: 300, duration: DAY_SEC},
  /** Past this, problems are generated only when they are asked for. */
  problemPrefetches: {points: 600, duration: DAY_SEC},
  /** Syntheses on demand; a replay of a stored one is not counted. */
  speechRequests: {points: 300, duration: HOUR_SEC},
  purchases: {points: 60, duration: HOUR_SEC},
  /** Anyone can post a notification, and each unknown purchase costs a request to the store. */
  unknownPurchasesByStore: {points: 3000, duration: HOUR_SEC},
  storeNotificationsByPurchase: {points: 30, duration: HOUR_SEC},
  exports: {points: 10, duration: HOUR_SEC},

  /** For the whole server: VACUUM blocks every request while it rewrites the database file. */
  vacuumedMegabytes: {points: 128, duration: MINUTE_SEC},
};
