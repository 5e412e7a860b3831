import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GpsSignal } from './gpsSignal';
import { Badge } from '../../components/Badge';
import { useUnits } from '../../hooks/useSettings';
import type { Tone } from '../../theme';
import { formatLength } from '../../utils/formatMeasurement';

const TONES: Record<GpsSignal['quality'], Tone> = {
  unknown: 'textMuted',
  off: 'textMuted',
  searching: 'textMuted',
  ready: 'positive',
  weak: 'accent',
  lost: 'negative',
};

export function GpsBadge({ signal }: { signal: GpsSignal }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const label =
    'accuracyM' in signal
      ? t(`record.gps.${signal.quality}`, { accuracy: formatLength(signal.accuracyM, units).text })
      : t(`record.gps.${signal.quality}`);
  return <Badge size="large" icon="satellite-dish" tone={TONES[signal.quality]} label={label} />;
}
