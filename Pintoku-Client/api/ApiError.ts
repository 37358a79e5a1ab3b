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

export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'NOT_FOUND')) {
    throw error;
  }
}
