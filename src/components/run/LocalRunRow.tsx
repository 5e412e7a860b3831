import type { ReactElement } from 'react';

import { RunBadges } from './RunBadges';
import { RunRow } from './RunRow';
import type { StoredRun } from '../../database/runTypes';
import { useRunDates } from '../../hooks/useRunDates';
import { useUnits } from '../../hooks/useSettings';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { formatDistance, formatSpeed } from '../../utils/formatMeasurement';
import { joinDetails } from '../../utils/joinDetails';

interface LocalRunRowProps {
  run: StoredRun;
  ignoresPress?: boolean;
}

/** A row for one of the rider's own runs, which opens Run Detail. */
export function LocalRunRow({ run, ignoresPress = false }: LocalRunRowProps): ReactElement {
  const navigation = useRootNavigation();
  const units = useUnits();
  const { formatTime } = useRunDates();

  function openRunDetail(): void {
    if (!ignoresPress) navigation.navigate('RunDetail', { runId: run.id });
  }

  return (
    <RunRow
      thumbnail={run.thumbnail}
      title={run.name}
      details={joinDetails(
        formatTime(run),
        formatDistance(run.distanceM, units).text,
        run.spotName,
      )}
      figure={formatSpeed(run.maxSpeedMps, units)}
      badges={<RunBadges run={run} />}
      onPress={openRunDetail}
    />
  );
}
