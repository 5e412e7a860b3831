import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RunListProps } from '../comparedRun';
import { PublicRunList } from './PublicRunList';
import { Button } from '../../../components/Button';
import { SignInGate } from '../../../components/SignInGate';
import { StateCard } from '../../../components/StateCard';
import { useFeed } from '../../../hooks/useFeed';
import { useOpenTab } from '../../../navigation/useRootNavigation';

export function FriendRunList(props: RunListProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useFeed();
  return (
    <SignInGate
      icon="user-friends"
      title={t('compare.picker.friends.signedOut')}
      message={t('compare.picker.friends.signedOutMessage')}
    >
      <PublicRunList
        {...props}
        query={query}
        getRun={(run) => run}
        emptyState={
          <StateCard
            icon="user-friends"
            title={t('friends.feed.empty')}
            message={t('friends.feed.emptyMessage')}
          >
            <Button label={t('friends.search.title')} onPress={() => openTab('Friends')} />
          </StateCard>
        }
      />
    </SignInGate>
  );
}
