import { addRider, createSession } from './fakeServer/accounts';
import { createFakeClient, type RequestDispatcher } from './fakeServer/client';
import { dropLiveConnections } from './fakeServer/live';
import { uploadRun } from './fakeServer/runs';
import { createFakeState, requireFound, type FakeRider, type FakeState } from './fakeServer/state';
import { buildRunUpload, type RunUploadOptions } from './testing/runUploads';
import type { Api } from '../src/api/api';
import { ApiError, type ApiErrorCode } from '../src/api/apiError';
import type { Credentials } from '../src/api/credentials';
import type { PublicRunDetail, SignInResult } from '../src/api/types';
import type { NetworkMonitor } from '../src/services/platformServices';

export const FAKE_FAILURE_MESSAGE = 'The server refused the request.';

/** An in-memory server. Each `Api` that it creates shares its state. */
export interface FakeServer {
  state: FakeState;
  createApi(credentials: Credentials): Api;
  createApiFor(uid: string): Api;
  createSession(uid: string): SignInResult;
  /** Returns the uid. "Demo A" gets the address demo-a@example.com. */
  addRider(displayName: string): string;
  addRun(ownerUid: string, options?: RunUploadOptions): PublicRunDetail;
  /** Returns the course's id. Courses are seeded, never computed from tracks. */
  addCourse(times: { remoteId: string; timeS: number }[]): string;
  /** Delays every response. The request itself takes effect at once. */
  setDelay(delayMs: number): void;
  /** Fails the named calls, or all, before they take effect. Null restores them. */
  setFailure(code: ApiErrorCode | null, callNames?: (keyof Api)[]): void;
  /** The next such call takes effect and then times out. */
  loseNextResponse(callName: keyof Api): void;
  revokeTokens(uid: string): void;
  dropLiveConnections(): void;
}

export function createFixedCredentials(token: string | null): Credentials {
  return { getToken: async () => token, invalidateToken: () => undefined };
}

/** The server is unreachable while `network` is offline. */
export function createFakeServer(network?: NetworkMonitor): FakeServer {
  const state = createFakeState();
  const callsWithLostResponse = new Set<keyof Api>();
  let isReachable = true;
  let responseDelayMs = 0;
  let failure: { code: ApiErrorCode; callNames?: (keyof Api)[] } | null = null;

  network?.watchConnection((isOnline) => {
    isReachable = isOnline;
    if (!isOnline) dropLiveConnections(state);
  });

  const dispatchRequest: RequestDispatcher = async (callName, handleRequest) => {
    try {
      if (!isReachable) throw new ApiError('unreachable', 'The simulated phone is offline.');
      if (failure && (failure.callNames?.includes(callName) ?? true)) {
        throw new ApiError(failure.code, FAKE_FAILURE_MESSAGE);
      }
      const response = handleRequest();
      if (callsWithLostResponse.delete(callName)) throw new ApiError('timeout', 'Response lost.');
      return response;
    } finally {
      if (responseDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, responseDelayMs));
    }
  };

  function getRider(uid: string): FakeRider {
    return requireFound(state.riders.get(uid), 'rider');
  }

  function createApi(credentials: Credentials): Api {
    return createFakeClient(state, credentials, dispatchRequest);
  }

  return {
    state,
    createApi,
    createApiFor: (uid) =>
      createApi(createFixedCredentials(createSession(state, getRider(uid)).token)),
    createSession: (uid) => createSession(state, getRider(uid)),
    addRider(displayName) {
      const email = `${displayName.toLowerCase().replaceAll(' ', '-')}@example.com`;
      return addRider(state, email, displayName).uid;
    },
    addRun: (ownerUid, options) => uploadRun(state, getRider(ownerUid), buildRunUpload(options)),
    addCourse(times) {
      const id = crypto.randomUUID();
      const timesSByRemoteId = new Map(times.map(({ remoteId, timeS }) => [remoteId, timeS]));
      state.courses.set(id, { id, timesSByRemoteId });
      return id;
    },
    setDelay(delayMs) {
      responseDelayMs = delayMs;
    },
    setFailure(code, callNames) {
      failure = code && { code, callNames };
    },
    loseNextResponse: (callName) => void callsWithLostResponse.add(callName),
    revokeTokens(uid) {
      for (const [token, ownerUid] of state.uidsByToken) {
        if (ownerUid === uid) state.uidsByToken.delete(token);
      }
    },
    dropLiveConnections: () => dropLiveConnections(state),
  };
}
