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

/** Returns a function that runs one operation within the timeout, and unwraps its response. */
export function createRequestSender(apiUrl: string, transport: Transport): RequestSender {
  return async <Data>(operation: Operation<Data>, token?: string) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const client = createClient<paths>({
      baseUrl: apiUrl,
      headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
      signal: controller.signal,
      Request: TransportRequest,
      fetch: (request) => transport.fetch(request.url, (request as TransportRequest).init),
    });

    const { data, error, response } = await operation(client)
      .catch((cause: unknown) => {
        if (controller.signal.aborted) {
          throw new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms.`);
        }
        throw isNetworkFailure(cause) ? new ApiError('unreachable', 'The request failed.') : cause;
      })
      .finally(() => clearTimeout(timer));

    if (response.ok) return data as Data;
    // A proxy's error page has no error code.
    throw error?.code
      ? new ApiError(error.code, error.message)
      : new ApiError('invalid_response', `Status ${response.status} without an error code.`);
  };
}
