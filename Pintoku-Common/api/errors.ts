/** The HTTP status of each refusal. */
export const ERROR_STATUSES = {
  VALIDATION_FAILED: 400,
  /** An invite or reset code that is unknown, expired, revoked or used up. */
  INVALID_CODE: 400,
  /** The store does not know the purchase, or it is not one of our plans. */
  INVALID_PURCHASE: 400,
  /** A missing, expired or revoked bearer token, and nothing else. */
  UNAUTHORIZED: 401,
  /** Also for an unknown email at sign-in. */
  BAD_PASSWORD: 403,
  /** The parent token is missing or has expired. */
  PARENT_GATE_REQUIRED: 403,
  QUOTA_EXCEEDED: 403,
  CHAT_LIMIT_REACHED: 403,
  PROFILE_LIMIT_REACHED: 403,
  /** Also for another account's resource. */
  NOT_FOUND: 404,
  EMAIL_TAKEN: 409,
  /** The account has no child profile, or the request would remove its last one. */
  PROFILE_REQUIRED: 409,
  /** The explanation's status is not `ready`. */
  NOT_READY: 409,
  /** The purchase belongs to another account. */
  PURCHASE_IN_USE: 409,
  /** The server has no credentials for that store. */
  BILLING_UNAVAILABLE: 409,
  /** The server has no mail transport. */
  MAIL_UNAVAILABLE: 409,
  /** Too many bytes in a body or an upload, or too many pixels. */
  PAYLOAD_TOO_LARGE: 413,
  INVALID_IMAGE: 415,
  RATE_LIMITED: 429,
  /** Too many explanations are waiting. The upload is kept, so send it again later. */
  QUEUE_FULL: 429,
  INTERNAL_ERROR: 500,
  /** The store did not answer, or the server's disk is full. Try again later. */
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorResponse {
  success: false;
  code: ErrorCode;
  /** English, for developers. The app shows its own text for `code`. */
  message: string;
}
