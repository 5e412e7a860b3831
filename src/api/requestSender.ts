import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './apiError';
import type { paths } from './schema';
import type { ErrorResponse } from './types';
import type { Transport } from '../services/platformServices';

const REQUEST_TIMEOUT_MS = 15_000;

export type Operation<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: ErrorResponse; response: Response }>;

type RequestSender = <Data>(operation: Operation<Data>, token?: string) => Promise<Data>;

/** Keeps `init`, because React Native's `Request` cannot return a form body. */
class TransportRequest extends Request {
  readonly init: RequestInit;

  constructor(url: RequestInfo | URL, init: RequestInit = {}) {
    super(url);
    this.init = init;
  }
}

/** The Fetch standard rejects with a `TypeError`. Expo's `FetchError` class is not exported. */
function isNetworkFailure(error: unknown): boolean {
  return error instanceof TypeError || String(error).includes('fetch failed');
}

function rethrowRequestError(error: unknown): never {
  // The JSON parser's message can quote the body, which must stay out of crash reports.
  if (error instanceof SyntaxError) throw new ApiError('invalid_response', 'The body is not JSON.');
  throw isNetworkFailure(error) ? new ApiError('unreachable', 'The request failed.') : error;
}

/** Aborting is not enough: on Android, reading a body that was cut off never settles. */
function runWithTimeout<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms.`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    task(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** Returns a function that runs one operation within the timeout, and unwraps its response. */
export function createRequestSender(apiUrl: string, transport: Transport): RequestSender {
  function createRequestClient(signal: AbortSignal, token?: string): Client<paths> {
    return createClient<paths>({
      baseUrl: apiUrl,
      headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
      signal,
      Request: TransportRequest,
      fetch: (request) => transport.fetch(request.url, (request as TransportRequest).init),
    });
  }

  return async <Data>(operation: Operation<Data>, token?: string) => {
    const { data, error, response } = await runWithTimeout((signal) =>
      operation(createRequestClient(signal, token)).catch(rethrowRequestError),
    );

    if (response.ok) return data as Data;
    // A proxy's error page has no error code.
    throw error?.code
      ? new ApiError(error.code, error.message)
      : new ApiError('invalid_response', `Status ${response.status} without an error code.`);
  };
}
