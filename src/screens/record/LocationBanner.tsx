import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useServices } from '../../hooks/useServices';
import type { LocationProblem } from '../../services/locationAccess';

export function LocationBanner({ problem }: { problem: LocationProblem }): ReactElement {
  const { t } = useTranslation();
  const { systemSettings, crashReporter } = useServices();

  function openSettings(): void {
    const opening =
      problem === 'servicesDisabled'
        ? systemSettings.openLocationSettings()
        : systemSettings.openAppSettings();
    opening.catch(crashReporter.reportError);
  }

  return (
    <Banner
      icon="map-marker-alt"
      tone="negative"
      title={t(`record.accessProblems.${problem}.title`)}
      message={t(`record.accessProblems.${problem}.message`)}
      actions={[{ label: t('record.openSettings'), onPress: openSettings }]}
    />
  );
}
