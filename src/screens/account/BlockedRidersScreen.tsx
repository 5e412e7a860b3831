import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../api/describeError';
import type { Rider } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/layout/StackScreen';
import { RemoteList } from '../../components/RemoteList';
import { RiderRow } from '../../components/RiderRow';
import { SignInGate } from '../../components/SignInGate';
import { StateCard } from '../../components/StateCard';
import { useBlockedRiders } from '../../hooks/useBlockedRiders';
import { useServices } from '../../hooks/useServices';
import { invalidateRemoteQueries } from '../../services/queryClient';
import { showToast } from '../../store/toastStore';

const ICON = 'ban';

export function BlockedRidersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedRiders();
  const title = t('account.blockedRiders.title');
  const explanation = t('account.blockedRiders.explanation');

  return (
    <StackScreen title={title}>
      <SignInGate icon={ICON} title={title} message={t('account.blockedRiders.signedOut')}>
        <RemoteList
          query={query}
          getKey={(rider) => rider.uid}
          renderItem={(rider) => <BlockedRiderRow rider={rider} />}
          emptyState={
            <StateCard
              icon={ICON}
              title={t('account.blockedRiders.emptyTitle')}
              message={explanation}
            />
          }
          footer={
            <AppText variant="secondary" color="textMuted" align="center">
              {explanation}
            </AppText>
          }
        />
      </SignInGate>
    </StackScreen>
  );
}

function BlockedRiderRow({ rider }: { rider: Rider }): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const name = rider.displayName;
  const unblock = useMutation({
    mutationFn: () => api.unblockRider(rider.uid),
    onSuccess() {
      showToast(t('account.blockedRiders.unblocked', { name }), 'positive');
      return invalidateRemoteQueries(queryClient);
    },
    onError: (error) => showToast(describeError(error), 'negative'),
  });

  return (
    <RiderRow rider={rider}>
      <Button
        label={t('account.blockedRiders.unblock')}
        accessibilityLabel={t('account.blockedRiders.unblockNamed', { name })}
        variant="secondary"
        size="compact"
        isLoading={unblock.isPending}
        onPress={() => unblock.mutate()}
      />
    </RiderRow>
  );
}
