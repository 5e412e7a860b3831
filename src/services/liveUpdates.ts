import type { Api, LiveConnection } from '../api/api';
import type { LiveServerMessage } from '../api/types';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface ChangeListener {
  onFeedChange(): void;
  onSpotChange(spotId: string): void;
}

/** Exponential backoff. The jitter spreads out the phones that a server restart disconnected. */
function computeReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** A live connection that reconnects and subscribes again until `close` is called. */
export function startLiveUpdates(
  api: Pick<Api, 'connectLive'>,
  listener: ChangeListener,
): LiveConnection {
  let connection: LiveConnection;
  let isAuthenticated = false;
  let spotIds: string[] = [];
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  /** The server replays nothing, so whatever it starts to watch is reported as changed. */
  function handleSubscription(subscribedSpotIds: string[]): void {
    if (!isAuthenticated) listener.onFeedChange();
    subscribedSpotIds.forEach((spotId) => listener.onSpotChange(spotId));
    isAuthenticated = true;
    failureCount = 0;
  }

  function handleMessage(message: LiveServerMessage): void {
    switch (message.type) {
      case 'subscribed':
        return handleSubscription(message.spotIds);
      case 'spotChanged':
        return listener.onSpotChange(message.spotId);
      case 'feedChanged':
        return listener.onFeedChange();
    }
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(openConnection, computeReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function openConnection(): void {
    isAuthenticated = false;
    connection = api.connectLive({ onMessage: handleMessage, onClose: scheduleReconnect });
    if (spotIds.length > 0) connection.subscribe(spotIds);
  }

  openConnection();
  return {
    subscribe(nextSpotIds) {
      spotIds = nextSpotIds;
      connection.subscribe(spotIds);
    },
    close() {
      clearTimeout(reconnectTimer);
      connection.close();
    },
  };
}
