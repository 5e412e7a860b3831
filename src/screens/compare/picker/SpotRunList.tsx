import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RunListProps } from '../comparedRun';
import { PublicRunList } from './PublicRunList';
import { findCourse, findSpot } from './spotLookup';
import type { SpotDetail } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FilterChip } from '../../../components/FilterChip';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { RemoteQueryState } from '../../../components/RemoteQueryState';
import { SignInGate } from '../../../components/SignInGate';
import { StateCard } from '../../../components/StateCard';
import { useLeaderboard } from '../../../hooks/useLeaderboard';
import { useSpot, useSpots } from '../../../hooks/useSpots';
import { useOpenTab } from '../../../navigation/useRootNavigation';
import { SPACING } from '../../../theme';

/** The public runs of the spot where the base run was ridden, fastest first. */
export function SpotRunList(props: RunListProps): ReactElement {
  const { t } = useTranslation();
  const { lat, lng } = props.base.points[0];
  const query = useSpots({ scope: 'near', lat, lng });
  const spot = query.data && findSpot(query.data.items, props.base.spotName);
  return (
    <SignInGate
      icon="map-marked-alt"
      title={t('compare.picker.spot.signedOut')}
      message={t('compare.picker.spot.signedOutMessage')}
    >
      {spot ? (
        <SpotLoader {...props} spotId={spot.id} />
      ) : (
        <ScreenScrollView>
          {query.data ? <NoSpotRunsCard /> : <RemoteQueryState query={query} />}
        </ScreenScrollView>
      )}
    </SignInGate>
  );
}

function SpotLoader({ spotId, ...props }: RunListProps & { spotId: string }): ReactElement {
  const query = useSpot(spotId);
  if (query.data) return <RankedRuns {...props} spot={query.data} />;
  return (
    <ScreenScrollView>
      <RemoteQueryState query={query} />
    </ScreenScrollView>
  );
}

function RankedRuns({ spot, ...props }: RunListProps & { spot: SpotDetail }): ReactElement {
  const { t } = useTranslation();
  const [isCourseOnly, setIsCourseOnly] = useState(true);
  const course = findCourse(spot.courses, props.base);
  const query = useLeaderboard(spot.id, {
    by: 'time',
    courseId: isCourseOnly ? course?.id : undefined,
  });
  return (
    <PublicRunList
      {...props}
      query={query}
      getRun={(entry) => entry.run}
      emptyState={<NoSpotRunsCard />}
      header={
        <View style={styles.header}>
          <AppText role="heading" variant="header" numberOfLines={1} style={styles.spotName}>
            {spot.name}
          </AppText>
          {course && (
            <FilterChip
              label={t('compare.picker.spot.sameCourse')}
              isActive={isCourseOnly}
              onPress={() => setIsCourseOnly(!isCourseOnly)}
            />
          )}
        </View>
      }
    />
  );
}

function NoSpotRunsCard(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <StateCard
      icon="map-marked-alt"
      title={t('compare.picker.spot.empty')}
      message={t('compare.picker.spot.emptyMessage')}
    >
      <Button label={t('compare.picker.spot.browse')} onPress={() => openTab('Spots')} />
    </StateCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.sm },
  spotName: { flex: 1, paddingLeft: SPACING.xs },
});
