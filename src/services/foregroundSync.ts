import { onlineManager, QueryObserver } from '@tanstack/react-query';

import type { Unsubscribe } from './platformServices';
import { LOCAL_RUNS_KEY } from './queryClient';
import { reportUnexpectedError } from './reportUnexpectedError';
import type { Services } from './services';
import { showRetryToast } from './upload/uploadToasts';

/** Calls `listener` when a recording or an import adds runs that have no city. */
function watchRunsWithoutCity(services: Services, listener: () => void): Unsubscribe {
  const { countRunsWithoutCity } = services.repositories.runCities;
  const observer = new QueryObserver(services.queryClient, {
    queryKey: [LOCAL_RUNS_KEY, 'countWithoutCity'],
    queryFn: countRunsWithoutCity,
  });
  let previousCount = countRunsWithoutCity();
  return observer.subscribe(({ data: runCount = 0, isFetching }) => {
    if (isFetching) return;
    if (runCount > previousCount) listener();
    previousCount = runCount;
  });
}

/**
 * Sends queued uploads and looks up cities now, and again whenever that may newly succeed.
 * Call it only while the app is active: in the background the keychain may be locked, and a
 * request may be cut off.
 */
export function startForegroundSync(services: Services): Unsubscribe {
  const { session, accounts, uploads, cityLookup, crashReporter } = services;
  const controller = new AbortController();
  const handleError = (error: unknown): void => reportUnexpectedError(crashReporter, error);

  function syncCities(): void {
    cityLookup.lookUpAllRuns(controller.signal).catch(handleError);
  }

  function syncAccount(): void {
    accounts.refreshAccount().catch(handleError);
    uploads.processQueue(controller.signal).then(showRetryToast, handleError);
  }

  const subscriptions = [
    watchRunsWithoutCity(services, syncCities),
    session.store.subscribe(({ account }, previous) => {
      if (account?.uid !== previous.account?.uid) syncAccount();
    }),
    onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      syncAccount();
      syncCities();
    }),
  ];
  void session.restoreSession();
  syncAccount();
  syncCities();

  return () => {
    controller.abort();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
