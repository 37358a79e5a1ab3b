import {ERROR_STATUSES, type ErrorResponse} from '@pintoku/common';
import type {ErrorRequestHandler} from 'express';
import {NoResultError} from 'kysely';
import type {Context} from '../services/context';
import {MAX_BODY_BYTES} from '../services/limits';
import {ApiError} from '../utils/ApiError';

const STORAGE_ERROR_PATTERN = /^(?:ENOSPC|EDQUOT|SQLITE_(?:FULL|IOERR|BUSY))/;

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // SQLite and the file system set `code`; Express and its middleware set `status`.
  const {code = '', status = 500}: {code?: string; status?: number} =
    Object(error);
  // A foreign key fails when the parent row was deleted during the request.
  if (
    error instanceof NoResultError ||
    code === 'SQLITE_CONSTRAINT_FOREIGNKEY' ||
    status === 404
  ) {
    return new ApiError('NOT_FOUND', 'the resource does not exist');
  }
  if (status === 413) {
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      `body exceeds ${MAX_BODY_BYTES} bytes`,
    );
  }
  if (status < 500) {
    return new ApiError(
      'VALIDATION_FAILED',
      'the URL, a header or the JSON body is malformed',
    );
  }
  return STORAGE_ERROR_PATTERN.test(code)
    ? new ApiError('SERVICE_UNAVAILABLE', 'the server cannot store data now', {
        cause: error,
      })
    : new ApiError('INTERNAL_ERROR', 'unexpected error', {cause: error});
}

/** Returns the refusal for `error`, and logs its cause when the fault is the server's. */
export function reportError(context: Context, error: unknown): ApiError {
  const refusal = convertError(error);
  if (refusal.cause) {
    context.logger.error({err: refusal.cause}, refusal.message);
  }
  return refusal;
}

export function createErrorHandler(context: Context): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const {code, message, options} = reportError(context, error);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (options.retryAfterSec) {
      response.set('Retry-After', String(options.retryAfterSec));
    }
    const body: ErrorResponse = {success: false, code, message};
    response.status(ERROR_STATUSES[code]).type('json').json(body);
  };
}
