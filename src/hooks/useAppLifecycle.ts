import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsAppActive } from './useIsAppActive';
import type { Services } from '../services/services';

/** Connects the services to foreground and connection changes while the app has a screen. */
export function useAppLifecycle({ network, recording, session }: Services): void {
  const isAppActive = useIsAppActive();

  useEffect(
    () => network.watchConnection((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    focusManager.setFocused(isAppActive);
    if (!isAppActive) return;
    void recording.reconcile();
    void session.restoreSession();
  }, [isAppActive, recording, session]);
}
