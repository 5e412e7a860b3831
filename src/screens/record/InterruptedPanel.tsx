import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from './BrandHeader';
import { useCancelRecording } from './useCancelRecording';
import { WriteFailureBanner } from './WriteFailureBanner';
import { Button } from '../../components/Button';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StateCard } from '../../components/StateCard';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { useUnits } from '../../hooks/useSettings';
import { formatDistance } from '../../utils/formatMeasurement';
import { formatDuration } from '../../utils/formatTime';

/** Offers the run that was being recorded when the operating system killed the app. */
export function InterruptedPanel(): ReactElement {
  const { t } = useTranslation();
  const { recording } = useServices();
  const units = useUnits();
  const cancelRecording = useCancelRecording();
  const distanceM = useRecording((snapshot) => snapshot.distanceM);
  const movingTimeS = useRecording((snapshot) => snapshot.movingTimeS);
  const message = t('record.interrupted.message', {
    distance: formatDistance(distanceM, units).text,
    time: formatDuration(movingTimeS),
  });

  return (
    <>
      <BrandHeader />
      <ScreenScrollView>
        <WriteFailureBanner />
        <StateCard icon="history" title={t('record.interrupted.title')} message={message}>
          <Button label={t('record.interrupted.review')} onPress={() => recording.finish()} />
          <Button label={t('record.discard.confirm')} variant="link" onPress={cancelRecording} />
        </StateCard>
      </ScreenScrollView>
    </>
  );
}
