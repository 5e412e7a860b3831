import type { ReactElement } from 'react';

import { DayFigures } from './DayFigures';
import { RowGroup } from '../../components/Row';
import { LocalRunRow } from '../../components/run/LocalRunRow';
import { useRecording } from '../../hooks/useRecording';
import { useRunsByIds } from '../../hooks/useRuns';

/** The day so far and its last run, shown between runs. */
export function DayProgressCard(): ReactElement | null {
  const runIds = useRecording((snapshot) => snapshot.day.runIds);
  const { data: runs = [] } = useRunsByIds(runIds);
  const lastRun = runs.at(-1);

  if (!lastRun) return null;
  return (
    <RowGroup>
      <DayFigures runs={runs} />
      <LocalRunRow run={lastRun} />
    </RowGroup>
  );
}
