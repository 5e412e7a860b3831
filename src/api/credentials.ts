import { ApiError, hasErrorCode } from './apiError';

export interface Credentials {
  /** The token of the session that is current at the time of the call; null when signed out. */
  getToken(): Promise<string | null>;
  /** Ends the session of `token`, which the server refused. A newer session is unaffected. */
  invalidateToken(token: string): void;
}

/** Calls `sendRequest` with the session's token, and invalidates that token on a 401. */
export async function authorizeRequest<Result>(
  credentials: Credentials,
  sendRequest: (token: string) => Promise<Result>,
): Promise<Result> {
  const token = await credentials.getToken();
  if (token === null) throw new ApiError('unauthorized', 'The call requires a session token.');

  try {
    return await sendRequest(token);
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) credentials.invalidateToken(token);
    throw error;
  }
}
