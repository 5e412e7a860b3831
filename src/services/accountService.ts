import type { QueryClient } from '@tanstack/react-query';

import type { CrashReporter } from './platformServices';
import { invalidateLocalRuns, invalidateRemoteQueries } from './queryClient';
import { reportUnexpectedError } from './reportUnexpectedError';
import type { SessionService } from './sessionService';
import type { Api } from '../api/api';
import type { Repositories } from '../database/repositories';
import type { Account } from '../store/sessionStore';

export interface AccountService {
  signIn(email: string, code: string): Promise<Account>;
  updateDisplayName(displayName: string): Promise<void>;
  /** Picks up a display name that was changed on another phone, and detects an ended session. */
  refreshAccount(): Promise<void>;
  /** Works offline. Queued uploads stay, and are sent when the same account signs in again. */
  signOut(): Promise<void>;
  deleteAccount(uid: string): Promise<void>;
}

interface Dependencies {
  api: Api;
  session: SessionService;
  repositories: Repositories;
  queryClient: QueryClient;
  crashReporter: CrashReporter;
}

export function createAccountService(dependencies: Dependencies): AccountService {
  const { api, session, repositories, queryClient, crashReporter } = dependencies;

  return {
    async signIn(email, code) {
      const { token, profile } = await api.verifyCode(email, code);
      await session.startSession(token, profile);
      return profile;
    },

    async updateDisplayName(displayName) {
      await session.updateAccount(await api.updateProfile(displayName));
      void invalidateRemoteQueries(queryClient);
    },

    async refreshAccount() {
      const { account } = session.store.getState();
      if (account === null) return;
      const profile = await api.getProfile();
      // A rename during the request is newer than the response.
      if (session.store.getState().account === account) await session.updateAccount(profile);
    },

    signOut() {
      api.signOut().catch((error) => reportUnexpectedError(crashReporter, error));
      return session.endSession();
    },

    async deleteAccount(uid) {
      await api.deleteAccount();
      if (session.getUid() === uid) await session.endSession();
      repositories.runInTransaction(() => {
        repositories.runs.markNotUploadedByOwner(uid);
        repositories.uploadQueue.deleteEntriesByOwner(uid);
        repositories.uploadCancellations.deleteCancellationsByOwner(uid);
      });
      invalidateLocalRuns(queryClient);
    },
  };
}
