import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RecordingMode } from '../../domain/run';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import {
  getLocationReadiness,
  requestLocationAccess,
  type LocationReadiness,
} from '../../services/locationAccess';
import { showDialog } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';

const READINESS_KEY = ['locationReadiness'];

interface Arming {
  readiness: LocationReadiness;
  isArming: boolean;
  armRecorder(mode: RecordingMode): void;
}

/** The permission flow and Arm. Readiness is checked again on every return to the foreground. */
export function useArming(): Arming {
  const { t } = useTranslation();
  const services = useServices();
  const { sport, autoRearm, startSpeedKmh, stopSpeedKmh, stopHoldS } = useSettings();
  const { data: readiness = 'needsForeground' } = useQuery({
    queryKey: READINESS_KEY,
    queryFn: () => getLocationReadiness(services),
    staleTime: 0,
  });

  async function confirmDisclosure(): Promise<boolean> {
    const actionId = await showDialog({
      icon: 'location-arrow',
      title: t('record.disclosure.title'),
      message: t('record.disclosure.message'),
      actions: [{ id: 'continue', label: t('record.disclosure.confirm') }],
      dismissLabel: t('record.disclosure.dismiss'),
    });
    return actionId !== null;
  }

  const { mutate, isPending } = useMutation({
    async mutationFn(mode: RecordingMode): Promise<void> {
      const nextReadiness = await requestLocationAccess(services, confirmDisclosure);
      services.queryClient.setQueryData(READINESS_KEY, nextReadiness);
      if (nextReadiness !== 'ready') return;

      await services.recording.arm({
        mode,
        sport,
        autoRearm: autoRearm && mode === 'auto',
        thresholds: { startSpeedKmh, stopSpeedKmh, stopHoldS },
      });
      services.haptics.playImpact();
    },
    onError(error) {
      services.crashReporter.reportError(error);
      showToast(t('record.armFailed'), 'negative');
    },
  });

  return { readiness, isArming: isPending, armRecorder: mutate };
}
