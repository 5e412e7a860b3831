import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Sport } from '../../domain/run';
import { useServices } from '../../hooks/useServices';
import { useOpenTab } from '../../navigation/useRootNavigation';
import { saveCandidates, type ImportCandidate } from '../../services/gpx/gpxImport';
import { yieldToEventLoop } from '../../services/gpx/progressReporter';
import { invalidateLocalRuns } from '../../services/queryClient';
import { showToast } from '../../store/toastStore';

interface ImportSelection {
  candidates: ImportCandidate[];
  sport: Sport;
}

/** Saves the selected runs and opens Runs. After a failure the selection stays on screen. */
export function useSaveImport(): UseMutationResult<number, Error, ImportSelection> {
  const { t } = useTranslation();
  const { repositories, queryClient, crashReporter } = useServices();
  const openTab = useOpenTab();

  return useMutation({
    // The variables hold every point of the file.
    gcTime: 0,
    async mutationFn({ candidates, sport }) {
      // The transaction blocks the JavaScript thread, so the button's spinner must render first.
      await yieldToEventLoop();
      return saveCandidates(repositories, candidates, sport);
    },
    onSuccess(savedCount) {
      invalidateLocalRuns(queryClient);
      showToast(t('gpx.saved', { count: savedCount }), 'positive');
      openTab('Runs');
    },
    onError(error) {
      crashReporter.reportError(error);
      showToast(t('gpx.saveFailed'), 'negative');
    },
  });
}
