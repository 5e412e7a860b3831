import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsAppActive } from './useIsAppActive';
import { startForegroundSync } from '../services/foregroundSync';
import type { Services } from '../services/services';

/** Connects the services to foreground and connection changes while the app has a screen. */
export function useAppLifecycle(services: Services): void {
  const { network, recording } = services;
  const isAppActive = useIsAppActive();

  useEffect(
    () => network.watchConnection((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    focusManager.setFocused(isAppActive);
    if (!isAppActive) return;
    void recording.reconcile();
    return startForegroundSync(services);
  }, [isAppActive, recording, services]);
}
