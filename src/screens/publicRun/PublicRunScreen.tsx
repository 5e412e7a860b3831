import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PublicRunLoader, type LoadedPublicRun } from './PublicRunLoader';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { RiderRow } from '../../components/RiderRow';
import { Row, RowGroup } from '../../components/Row';
import { RunOverview } from '../../components/run/RunOverview';
import { SPORT_ICONS } from '../../components/run/SportPicker';
import { useRemoveUpload } from '../../hooks/useRemoveUpload';
import { useRunDates } from '../../hooks/useRunDates';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { joinDetails } from '../../utils/joinDetails';
import { FollowButton } from '../friends/FollowButton';
import { ModerationMenu } from '../friends/ModerationMenu';

export function PublicRunScreen({ route }: RootScreenProps<'PublicRun'>): ReactElement {
  return (
    <PublicRunLoader remoteId={route.params.remoteId}>
      {(loadedRun) => <PublicRunView {...loadedRun} />}
    </PublicRunLoader>
  );
}

function PublicRunView({
  run,
  owner,
  spot,
  speedRank,
  points,
  pins,
}: LoadedPublicRun): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const closeScreen = useCloseScreen();
  const { account } = useSession();
  const { formatDateTime } = useRunDates();
  const removeUpload = useRemoveUpload();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { remoteId } = run;
  const isOwn = owner.uid === account?.uid;

  async function handleRemove(): Promise<void> {
    if (await removeUpload(run)) closeScreen();
  }

  return (
    <StackScreen
      title={run.name}
      subtitle={joinDetails(owner.displayName, formatDateTime(run))}
      actions={
        !isOwn && (
          <IconButton
            icon="ellipsis-h"
            label={t('common.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      <RunOverview
        summary={run}
        points={points}
        pins={pins}
        badges={
          <Badge
            tone="info"
            icon={SPORT_ICONS[run.sport]}
            label={t(`common.sports.${run.sport}`)}
          />
        }
      >
        <Button
          label={t('runs.detail.compare')}
          icon="exchange-alt"
          onPress={() =>
            navigation.navigate('ComparePicker', { base: { source: 'public', remoteId } })
          }
        />
        <RowGroup>
          <RiderRow rider={owner}>
            {isOwn ? <Badge label={t('spots.leaderboard.you')} /> : <FollowButton rider={owner} />}
          </RiderRow>
          <Row
            icon="trophy"
            title={spot.name}
            description={t('spots.publicRun.spotRank', { rank: speedRank, total: spot.runCount })}
            onPress={() => navigation.navigate('Spot', { spotId: spot.id })}
          />
        </RowGroup>
        {isOwn && (
          <Button
            label={t('spots.publicRun.remove')}
            icon="trash-alt"
            variant="destructive"
            onPress={handleRemove}
          />
        )}
      </RunOverview>
      {isMenuOpen && (
        <ModerationMenu
          rider={owner}
          remoteId={remoteId}
          onBlocked={closeScreen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </StackScreen>
  );
}
