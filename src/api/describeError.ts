import { ApiError } from './apiError';
import { i18n } from '../i18n';

/** The sentence that a rider reads after a failed call. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('account.errors.unexpected');

  switch (error.code) {
    case 'unreachable':
    case 'timeout':
    case 'invalid_response':
    case 'unauthorized':
      return i18n.t(`account.errors.${error.code}`);
    default:
      return error.message;
  }
}
