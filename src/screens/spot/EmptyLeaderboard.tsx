import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { StateCard } from '../../components/StateCard';
import { useOpenTab } from '../../navigation/useRootNavigation';

interface EmptyLeaderboardProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

/** Without filters, a leaderboard is empty only when all of its riders are blocked. */
export function EmptyLeaderboard({
  isFiltered,
  onClearFilters,
}: EmptyLeaderboardProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return isFiltered ? (
    <StateCard icon="filter" title={t('spots.leaderboard.noMatches')}>
      <Button label={t('spots.leaderboard.clearFilters')} onPress={onClearFilters} />
    </StateCard>
  ) : (
    <StateCard
      icon="trophy"
      title={t('spots.leaderboard.empty')}
      message={t('spots.leaderboard.emptyMessage')}
    >
      <Button label={t('spots.empty.openRuns')} onPress={() => openTab('Runs')} />
    </StateCard>
  );
}
