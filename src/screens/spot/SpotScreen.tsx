import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseMap } from './CourseMap';
import { CoursePicker } from './CoursePicker';
import { EmptyLeaderboard } from './EmptyLeaderboard';
import { FilterBar, NO_FILTERS } from './FilterBar';
import { LeaderboardList } from './LeaderboardList';
import { hasErrorCode } from '../../api/apiError';
import type { LeaderboardMetric, SpotDetail } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { RemotePlaceholderScreen } from '../../components/RemotePlaceholderScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLeaderboard } from '../../hooks/useLeaderboard';
import { useWatchSpot } from '../../hooks/useLiveUpdates';
import { useSpot } from '../../hooks/useSpots';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';

const METRICS: LeaderboardMetric[] = ['speed', 'time'];

export function SpotScreen({ route }: RootScreenProps<'Spot'>): ReactElement {
  const query = useSpot(route.params.spotId);
  useWatchSpot(route.params.spotId);

  return query.data && !hasErrorCode(query.error, 'not_found') ? (
    <SpotLeaderboards spot={query.data} onRefresh={query.refetch} />
  ) : (
    <RemotePlaceholderScreen resource="spot" query={query} />
  );
}

/**
 * Null means "All runs". The spot's default applies until the rider chooses, and again when the
 * chosen course no longer exists.
 */
function useCourseId(spot: SpotDetail): [string | null, (courseId: string | null) => void] {
  const [chosenId, setChosenId] = useState<string | null>();
  if (chosenId === null) return [null, setChosenId];
  const chosenCourse = spot.courses.find((course) => course.id === chosenId);
  return [chosenCourse?.id ?? spot.defaultCourseId, setChosenId];
}

interface SpotLeaderboardsProps {
  spot: SpotDetail;
  onRefresh: () => unknown;
}

function SpotLeaderboards({ spot, onRefresh }: SpotLeaderboardsProps): ReactElement {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<LeaderboardMetric>('speed');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isMapShown, setIsMapShown] = useState(false);
  const [timeCourseId, setTimeCourseId] = useCourseId(spot);
  const courseId = metric === 'time' ? timeCourseId : null;
  const query = useLeaderboard(spot.id, { by: metric, courseId, ...filters });

  return (
    <StackScreen
      title={spot.name}
      subtitle={joinDetails(
        spot.countryName,
        t('common.runCount', { count: spot.runCount }),
        spot.courseCount > 0 && t('spots.spot.courseCount', { count: spot.courseCount }),
      )}
      actions={
        <IconButton
          icon="map"
          color={isMapShown ? 'accent' : 'text'}
          label={isMapShown ? t('spots.spot.hideMap') : t('spots.spot.showMap')}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      }
    >
      {isMapShown && <CourseMap spot={spot} courseId={courseId} />}
      <LeaderboardList
        query={query}
        metric={metric}
        onRefresh={onRefresh}
        emptyState={
          <EmptyLeaderboard
            isFiltered={filters.sport !== undefined || filters.friends}
            onClearFilters={() => setFilters(NO_FILTERS)}
          />
        }
        header={
          <View style={[styles.controls, isMapShown && styles.belowMap]}>
            <View style={styles.pickers}>
              <SegmentedControl
                label={t('spots.leaderboard.metrics.label')}
                options={METRICS.map((value) => ({
                  value,
                  label: t(`spots.leaderboard.metrics.${value}`),
                }))}
                value={metric}
                onChange={setMetric}
              />
              {metric === 'time' && spot.courses.length > 0 && (
                <CoursePicker spot={spot} courseId={courseId} onChange={setTimeCourseId} />
              )}
            </View>
            <FilterBar filters={filters} onChange={setFilters} />
          </View>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  belowMap: { paddingTop: SPACING.md },
  pickers: { gap: SPACING.md },
});
