import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedCard } from './FeedCard';
import { FriendsSignInGate } from './FriendsSignInGate';
import { RiderList } from './RiderList';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/layout/TabScreen';
import { Toolbar } from '../../components/layout/Toolbar';
import { RemoteList } from '../../components/RemoteList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateCard } from '../../components/StateCard';
import { useFeed } from '../../hooks/useFeed';
import { useFollowedRiders } from '../../hooks/useRiders';
import { useSession } from '../../hooks/useSession';
import { useRootNavigation } from '../../navigation/useRootNavigation';

const SECTIONS = ['feed', 'following'] as const;

type Section = (typeof SECTIONS)[number];

export function FriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { status } = useSession();
  const [section, setSection] = useState<Section>('feed');

  return (
    <TabScreen
      title={t('common.tabs.Friends')}
      actions={
        status === 'signedIn' && (
          <IconButton
            icon="user-plus"
            label={t('friends.search.title')}
            onPress={() => navigation.navigate('RiderSearch')}
          />
        )
      }
    >
      <FriendsSignInGate>
        <Toolbar>
          <SegmentedControl
            label={t('friends.sections.label')}
            options={SECTIONS.map((value) => ({ value, label: t(`friends.sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
        </Toolbar>
        {section === 'feed' ? <Feed /> : <FollowedRiders />}
      </FriendsSignInGate>
    </TabScreen>
  );
}

function Feed(): ReactElement {
  const query = useFeed();
  return (
    <RemoteList
      hasSeparateCards
      query={query}
      getKey={(run) => run.remoteId}
      renderItem={(run) => <FeedCard run={run} />}
      emptyState={<EmptySection section="feed" />}
    />
  );
}

function FollowedRiders(): ReactElement {
  const query = useFollowedRiders();
  return <RiderList query={query} emptyState={<EmptySection section="following" />} />;
}

function EmptySection({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <StateCard
      icon={section === 'feed' ? 'route' : 'user-friends'}
      title={t(`friends.${section}.empty`)}
      message={t(`friends.${section}.emptyMessage`)}
    >
      <Button label={t('friends.findFriends')} onPress={() => navigation.navigate('RiderSearch')} />
    </StateCard>
  );
}
