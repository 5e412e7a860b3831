import type { ReactElement } from 'react';

import { RunRow } from './RunRow';
import type { PublicRun } from '../../api/types';
import { decodeThumbnail } from '../../domain/thumbnail';
import { useRunDates } from '../../hooks/useRunDates';
import { useUnits } from '../../hooks/useSettings';
import { formatSpeed } from '../../utils/formatMeasurement';
import { joinDetails } from '../../utils/joinDetails';

interface PublicRunRowProps {
  run: PublicRun;
  onPress: () => void;
  /** The number at the end of the row. Defaults to the top speed. */
  figure?: { value: string; unit: string };
}

export function PublicRunRow({ run, onPress, figure }: PublicRunRowProps): ReactElement {
  const units = useUnits();
  const { formatDateTime } = useRunDates();
  return (
    <RunRow
      thumbnail={decodeThumbnail(run.thumbnail)}
      title={run.ownerName}
      details={joinDetails(formatDateTime(run), run.spotName)}
      figure={figure ?? formatSpeed(run.maxSpeedMps, units)}
      onPress={onPress}
    />
  );
}
