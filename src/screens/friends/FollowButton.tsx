import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rider } from '../../api/types';
import { Button } from '../../components/Button';
import { useFollowMutation } from '../../hooks/useRiders';

export function FollowButton({ rider }: { rider: Rider }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables: pendingAction } = useFollowMutation(rider);
  const isFollowing = isPending ? pendingAction === 'follow' : rider.isFollowing;
  const action = isFollowing ? 'unfollow' : 'follow';
  return (
    <Button
      size="compact"
      variant={isFollowing ? 'secondary' : 'primary'}
      label={isFollowing ? t('friends.follow.following') : t('friends.follow.follow')}
      accessibilityLabel={t(`friends.follow.${action}Named`, { name: rider.displayName })}
      isDisabled={isPending}
      onPress={() => mutate(action)}
    />
  );
}
