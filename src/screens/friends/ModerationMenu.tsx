import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rider } from '../../api/types';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { useBlockRider } from '../../hooks/useRiders';
import { useRootNavigation } from '../../navigation/useRootNavigation';

interface ModerationMenuProps {
  rider: Rider;
  /** Makes the report about this run of the rider. */
  remoteId?: string;
  onBlocked?: () => void;
  onClose: () => void;
}

/** Report and Block. */
export function ModerationMenu({
  rider,
  remoteId,
  onBlocked,
  onClose,
}: ModerationMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const blockRider = useBlockRider();

  function openReport(): void {
    navigation.navigate('Report', { riderUid: rider.uid, riderName: rider.displayName, remoteId });
  }

  async function handleBlock(): Promise<void> {
    if (await blockRider(rider)) onBlocked?.();
  }

  const reportLabel = remoteId ? t('friends.report.run') : t('friends.report.rider');
  return (
    <MenuSheet
      title={rider.displayName}
      items={[
        { icon: 'flag', label: reportLabel, onPress: openReport },
        { icon: 'ban', tone: 'negative', label: t('friends.block.action'), onPress: handleBlock },
      ]}
      onClose={onClose}
    />
  );
}
