import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotRow } from './SpotRow';
import { SpotsMap } from './SpotsMap';
import type { SpotListItem } from '../../api/types';
import { Button } from '../../components/Button';
import { RemoteList } from '../../components/RemoteList';
import { StateCard } from '../../components/StateCard';
import type { Coordinate } from '../../domain/geo';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useOpenTab } from '../../navigation/useRootNavigation';
import { SPACING } from '../../theme';

interface SpotListProps {
  query: PagedQuery<SpotListItem>;
  emptyTitle: string;
  /** A second button of the empty state. */
  emptyAction?: ReactNode;
  riderCoordinate?: Coordinate | null;
  banner?: ReactNode;
  onRefresh?: () => unknown;
}

/** The map and the list of one scope. */
export function SpotList({
  query,
  emptyTitle,
  emptyAction,
  riderCoordinate = null,
  banner,
  onRefresh,
}: SpotListProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const spots = query.data?.items ?? [];
  const hasSpots = spots.length > 0;

  return (
    <>
      {hasSpots && <SpotsMap spots={spots} riderCoordinate={riderCoordinate} />}
      <RemoteList
        query={query}
        getKey={(spot) => spot.id}
        renderItem={(spot) => <SpotRow spot={spot} />}
        onRefresh={onRefresh}
        header={<View style={hasSpots && styles.belowMap}>{banner}</View>}
        emptyState={
          <StateCard icon="map-marked-alt" title={emptyTitle} message={t('spots.empty.message')}>
            <Button label={t('spots.empty.openRuns')} onPress={() => openTab('Runs')} />
            {emptyAction}
          </StateCard>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  belowMap: { paddingTop: SPACING.md },
});
