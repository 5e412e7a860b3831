import type { ErrorResponse } from './types';

/** The server's codes, and three for a call that got no answer from the server. */
export type ApiErrorCode = ErrorResponse['code'] | 'unreachable' | 'timeout' | 'invalid_response';

export const CONNECTION_ERROR_CODES: ApiErrorCode[] = ['unreachable', 'timeout'];

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, ...CONNECTION_ERROR_CODES);
}
