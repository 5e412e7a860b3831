import type { QueryClient } from '@tanstack/react-query';

import { createAccountService, type AccountService } from './accountService';
import { createCityLookup, type CityLookup } from './cityLookup';
import { getDefaultRunName } from './defaultRunName';
import type { PlatformServices } from './platformServices';
import { createQueryClient, invalidateLocalRuns, REMOTE_KEY } from './queryClient';
import { createRecordingService, type RecordingService } from './recordingService';
import { createSessionService, type SessionService } from './sessionService';
import { createUploadService, type UploadService } from './upload/uploadService';
import type { Api } from '../api/api';
import type { Credentials } from '../api/credentials';
import { createHttpApi } from '../api/httpApi';
import { createRepositories, type Repositories } from '../database/repositories';
import { i18n } from '../i18n';
import { createSettingsStore, type SettingsStore } from '../store/settingsStore';
import { showToast } from '../store/toastStore';

export interface Services extends PlatformServices {
  repositories: Repositories;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  recording: RecordingService;
  session: SessionService;
  api: Api;
  accounts: AccountService;
  uploads: UploadService;
  cityLookup: CityLookup;
}

/** Call once per JavaScript runtime: the location task and the screens share the result. */
export function createServices(
  platform: PlatformServices,
  createApi = (credentials: Credentials): Api => createHttpApi(platform, credentials),
): Services {
  const repositories = createRepositories(platform.database);
  const queryClient = createQueryClient();
  const settingsStore = createSettingsStore(repositories.settings, platform.device.localeUnits);
  const recording = createRecordingService({
    ...platform,
    repositories,
    getDefaultRunName,
    getNotification: () => ({
      title: i18n.t('record.notification.title'),
      body: i18n.t('record.notification.body'),
    }),
  });
  const session = createSessionService({
    ...platform,
    onSessionExpired: () => showToast(i18n.t('account.sessionExpired')),
  });
  const api = createApi(session);

  session.store.subscribe(({ account }, previous) => {
    if (account?.uid !== previous.account?.uid) {
      void queryClient.resetQueries({ queryKey: [REMOTE_KEY] });
    }
  });

  // Saving a run either adds an outcome or extends the day.
  recording.store.subscribe((snapshot, previous) => {
    if (snapshot.outcomes !== previous.outcomes || snapshot.day !== previous.day) {
      invalidateLocalRuns(queryClient);
    }
  });

  const dependencies = { ...platform, repositories, queryClient, session, api };
  return {
    ...dependencies,
    settingsStore,
    recording,
    accounts: createAccountService(dependencies),
    uploads: createUploadService(dependencies),
    cityLookup: createCityLookup(dependencies),
  };
}
