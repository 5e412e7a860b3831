import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';
import { describeError } from '../api/describeError';
import type { Rider } from '../api/types';
import { invalidateRemoteQueries } from '../services/queryClient';
import { showDialog } from '../store/dialogStore';
import { showToast } from '../store/toastStore';

export function useFollowedRiders(): PagedQuery<Rider> {
  return usePagedQuery(
    ['followedRiders'],
    (api, page) => api.listFollowedRiders(page),
    (rider) => rider.uid,
  );
}

/** `text` must not be empty. */
export function useRiderSearch(text: string): PagedQuery<Rider> {
  return usePagedQuery(
    ['riderSearch', text],
    (api, page) => api.searchRiders(text, page),
    (rider) => rider.uid,
  );
}

type FollowAction = 'follow' | 'unfollow';

/** Stays pending until the queries on screen show the change. A failure is shown in a toast. */
export function useFollowMutation(rider: Rider): UseMutationResult<void, Error, FollowAction> {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { uid, displayName: name } = rider;
  return useMutation({
    mutationFn: (action) => (action === 'follow' ? api.followRider(uid) : api.unfollowRider(uid)),
    onSuccess: () => invalidateRemoteQueries(queryClient),
    onError(error, action) {
      const reason = describeError(error);
      showToast(t(`friends.follow.${action}Failed`, { name, reason }), 'negative');
    },
  });
}

/** Returns a function that blocks a rider after a confirmation, and resolves with its success. */
export function useBlockRider(): (rider: Rider) => Promise<boolean> {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();

  return async ({ uid, displayName: name }) => {
    const actionId = await showDialog({
      icon: 'ban',
      tone: 'negative',
      title: t('friends.block.title', { name }),
      message: t('friends.block.message'),
      actions: [{ id: 'block', label: t('friends.block.confirm'), variant: 'destructive' }],
    });
    if (actionId === null) return false;

    showToast(t('friends.block.pending', { name }));
    try {
      await api.blockRider(uid);
    } catch (error) {
      showToast(t('friends.block.failed', { name, reason: describeError(error) }), 'negative');
      return false;
    }
    void invalidateRemoteQueries(queryClient);
    showToast(t('friends.block.done', { name }), 'positive');
    return true;
  };
}
