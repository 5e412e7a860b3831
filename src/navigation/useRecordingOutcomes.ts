import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from './useRootNavigation';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useRecording } from '../hooks/useRecording';
import { useServices } from '../hooks/useServices';
import { showToast } from '../store/toastStore';

/** Shows how a recording ended. An outcome waits in the database until the app is active. */
export function useRecordingOutcomes(): void {
  const { t } = useTranslation();
  const { recording } = useServices();
  const navigation = useRootNavigation();
  const isAppActive = useIsAppActive();
  const outcome = useRecording((snapshot) => snapshot.outcomes.at(0));

  useEffect(() => {
    if (!outcome || !isAppActive) return;
    recording.acknowledgeOutcome(outcome.id);

    // `navigate` would replace the run on a Run Detail that is already open.
    if (outcome.type === 'runSaved') {
      navigation.push('RunDetail', { runId: outcome.runId });
    } else if (outcome.type === 'dayEnded' && outcome.runIds.length > 0) {
      navigation.push('DaySummary', { runIds: outcome.runIds });
    } else {
      showToast(t(`record.outcomes.${outcome.type}`));
    }
  }, [outcome, isAppActive, navigation, recording, t]);
}
