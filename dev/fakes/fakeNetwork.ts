import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor, Transport } from '../../src/services/platformServices';

export interface FakeNetwork extends NetworkMonitor, Transport {
  store: StoreApi<{ isOnline: boolean }>;
}

/** The runtime's `fetch` and `WebSocket` behind a switch: offline, both fail. */
export function createFakeNetwork(): FakeNetwork {
  const store = createStore(() => ({ isOnline: true }));

  function watchConnection(listener: (isOnline: boolean) => void): () => void {
    listener(store.getState().isOnline);
    return store.subscribe(({ isOnline }) => listener(isOnline));
  }

  return {
    store,
    watchConnection,
    async fetch(url, init) {
      if (!store.getState().isOnline) throw new TypeError('Network request failed');
      return fetch(url, init);
    },
    openWebSocket(url) {
      const socket = new WebSocket(url);
      const unsubscribe = watchConnection((isOnline) => {
        if (!isOnline) socket.close();
      });
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
  };
}
