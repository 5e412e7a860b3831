import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Profile } from '../api/types';

export type Account = Pick<Profile, 'uid' | 'email' | 'displayName'>;

export interface SessionState {
  /** `restoring` lasts from launch until the stored session has been read. */
  status: 'restoring' | 'signedOut' | 'needsDisplayName' | 'signedIn';
  account: Account | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'restoring', account: null }));
}

export function createSessionState(account: Account | null): SessionState {
  if (account === null) return { status: 'signedOut', account };
  return { status: account.displayName === null ? 'needsDisplayName' : 'signedIn', account };
}
