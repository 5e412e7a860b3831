import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useServices } from '../../hooks/useServices';

const DISMISSED_FLAG = 'batteryTipDismissed';

/** Shown on Android until dismissed. Settings keeps the link. */
export function BatteryTip(): ReactElement | null {
  const { t } = useTranslation();
  const { flags, systemSettings, queryClient, crashReporter } = useServices();
  const { openBatterySettings } = systemSettings;
  const { data: isDismissed = true } = useQuery({
    queryKey: [DISMISSED_FLAG],
    queryFn: async () => (await flags.getItem(DISMISSED_FLAG)) !== null,
  });

  function dismissTip(): void {
    queryClient.setQueryData([DISMISSED_FLAG], true);
    flags.setItem(DISMISSED_FLAG, 'true').catch(crashReporter.reportError);
  }

  if (isDismissed || !openBatterySettings) return null;
  return (
    <Banner
      icon="battery-half"
      tone="info"
      message={t('record.batteryTip.message')}
      actions={[
        {
          label: t('record.batteryTip.open'),
          onPress: () => openBatterySettings().catch(crashReporter.reportError),
        },
        { label: t('record.batteryTip.dismiss'), onPress: dismissTip },
      ]}
    />
  );
}
