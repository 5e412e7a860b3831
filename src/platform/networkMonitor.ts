import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/platformServices';

// The default reachability check polls a Google host. This runs at import because `configure`
// drops every existing listener, and Bugsnag adds one when it starts.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  watchConnection: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
