import type {ErrorCode} from '@pintoku/common';

export type ApiErrorCode = ErrorCode | 'TIMEOUT' | 'UNREACHABLE';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Routes `error` to the field that owns its code (one of `fieldCodes` each), else to the form. */
export function splitFormError(error: unknown, ...fieldCodes: ApiErrorCode[]) {
  return {
    fieldErrors: fieldCodes.map(code =>
      hasErrorCode(error, code) ? error : null,
    ),
    formError: hasErrorCode(error, ...fieldCodes) ? null : error,
  };
}

export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'NOT_FOUND')) {
    throw error;
  }
}
