import {ApiError} from '../api/ApiError';
import {useText} from './useText';

/** Markup that says what went wrong and what to do next. */
export function useErrorMessage(error: unknown): string {
  const t = useText('errors');
  // A newer server may send a code that this version does not know.
  return error instanceof ApiError
    ? t([error.code, 'INTERNAL_ERROR'])
    : t('INTERNAL_ERROR');
}
