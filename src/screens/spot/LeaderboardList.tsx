import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewToken } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LeaderboardRow } from './LeaderboardRow';
import type { Leaderboard, LeaderboardEntry, LeaderboardMetric } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconChip } from '../../components/IconChip';
import { RemoteList } from '../../components/RemoteList';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { createStylesHook, SCREEN_MARGIN, SPACING } from '../../theme';

/** On a narrower screen, the rider's name needs the space. */
const MIN_WIDTH_WITH_AVATARS = 375;

function SafetyNote(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.safetyNote}>
      <IconChip icon="shield-alt" tone="textMuted" />
      <AppText variant="secondary" color="textMuted" style={styles.safetyText}>
        {t('spots.leaderboard.safetyNote')}
      </AppText>
    </View>
  );
}

interface LeaderboardListProps {
  query: PagedQuery<LeaderboardEntry, Leaderboard>;
  metric: LeaderboardMetric;
  header: ReactNode;
  emptyState: ReactElement;
  onRefresh: () => unknown;
}

/** The ranked runs. The rider's best one is pinned below the list until it scrolls into view. */
export function LeaderboardList({
  query,
  metric,
  ...listProps
}: LeaderboardListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const [lastVisibleRank, setLastVisibleRank] = useState(Infinity);
  const handleViewableItemsChange = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<LeaderboardEntry>[] }) =>
      setLastVisibleRank(viewableItems.at(-1)?.item.rank ?? Infinity),
    [],
  );

  const recordValue = query.data?.firstPage.recordValue ?? 0;
  const ownEntry = query.data?.firstPage.ownEntry;
  const lastLoadedRank = query.data?.items.at(-1)?.rank ?? 0;
  const hasAvatar = size === null || size.width >= MIN_WIDTH_WITH_AVATARS;

  function renderEntry(entry: LeaderboardEntry): ReactElement {
    return (
      <LeaderboardRow
        entry={entry}
        metric={metric}
        recordValue={recordValue}
        hasAvatar={hasAvatar}
      />
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <RemoteList
        query={query}
        getKey={(entry) => entry.run.remoteId}
        renderItem={renderEntry}
        footer={<SafetyNote />}
        onViewableItemsChanged={handleViewableItemsChange}
        {...listProps}
      />
      {ownEntry && ownEntry.rank > Math.min(lastVisibleRank, lastLoadedRank) && (
        <Card
          role="group"
          aria-label={t('spots.leaderboard.ownEntry')}
          style={[styles.pinnedEntry, { marginBottom: Math.max(insets.bottom, SPACING.sm) }]}
        >
          {renderEntry(ownEntry)}
        </Card>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1 },
  safetyNote: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
  safetyText: { flex: 1 },
  pinnedEntry: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SPACING.sm,
    padding: 0,
    borderColor: colors.accentFill,
  },
}));
