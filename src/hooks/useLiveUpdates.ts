import { useFocusEffect } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

import { FEED_KEY } from './useFeed';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { getSpotKey, SPOT_LIST_KEY } from './useSpots';
import { startLiveUpdates } from '../services/liveUpdates';
import { invalidateRemoteQueries, REMOTE_KEY } from '../services/queryClient';

const watchedSpotsStore = createStore<{ spotIds: string[] }>(() => ({ spotIds: [] }));

/** Invalidation alone reuses a first request in flight, whose response may predate the change. */
async function restartQueries(queryClient: QueryClient, key: readonly unknown[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [REMOTE_KEY, ...key] });
  await invalidateRemoteQueries(queryClient, key);
}

/** Refetches what the server reports as changed, while the app is active and signed in. */
export function useLiveUpdates(): void {
  const { api, queryClient } = useServices();
  const uid = useSession().account?.uid;
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (uid === undefined || !isAppActive) return;
    const connection = startLiveUpdates(api, {
      onFeedChange: () => void restartQueries(queryClient, FEED_KEY),
      onSpotChange(spotId) {
        void restartQueries(queryClient, getSpotKey(spotId));
        void restartQueries(queryClient, SPOT_LIST_KEY);
      },
    });
    connection.subscribe(watchedSpotsStore.getState().spotIds);
    const unsubscribe = watchedSpotsStore.subscribe(({ spotIds }) => connection.subscribe(spotIds));
    return () => {
      unsubscribe();
      connection.close();
    };
    // A change of `isOnline` reconnects at once, without waiting for the backoff delay.
  }, [api, queryClient, uid, isAppActive, isOnline]);
}

/** Subscribes to a spot's changes while the calling screen is focused. */
export function useWatchSpot(spotId: string): void {
  useFocusEffect(
    useCallback(() => {
      watchedSpotsStore.setState({ spotIds: [spotId] });
      return () => watchedSpotsStore.setState({ spotIds: [] });
    }, [spotId]),
  );
}
