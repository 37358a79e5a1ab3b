import type {ErrorCode} from '@pintoku/common';

/** A refusal. Its message goes to the client, so it holds no internal detail. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: ErrorOptions & {retryAfterSec?: number} = {},
  ) {
    super(message, options);
  }
}
