import type { RunSummary } from '../../../domain/run';
import type { UnitSystem } from '../../../domain/units';
import { formatDistance } from '../../../utils/formatMeasurement';
import { formatDuration } from '../../../utils/formatTime';

/** The figure at the end of a picker row: the run's time above its distance. */
export function formatRunFigure(
  run: RunSummary,
  units: UnitSystem,
): { value: string; unit: string } {
  return {
    value: formatDuration(run.movingTimeS),
    unit: formatDistance(run.distanceM, units).text,
  };
}
