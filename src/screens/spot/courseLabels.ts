import type { CourseSummary } from '../../api/types';
import type { UnitSystem } from '../../domain/units';
import { i18n } from '../../i18n';
import { formatDistance, formatLength } from '../../utils/formatMeasurement';
import { joinDetails } from '../../utils/joinDetails';

export function formatCourseName({ lengthM }: CourseSummary, units: UnitSystem): string {
  return i18n.t('spots.courses.name', { length: formatDistance(lengthM, units, 1).text });
}

export function formatCourseDetails(
  { verticalDropM, runCount }: CourseSummary,
  units: UnitSystem,
): string {
  return joinDetails(
    verticalDropM !== null &&
      i18n.t('runs.drop', { drop: formatLength(verticalDropM, units).text }),
    i18n.t('common.runCount', { count: runCount }),
  );
}
