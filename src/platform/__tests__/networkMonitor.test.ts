import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { networkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('networkMonitor', () => {
  it('disables the reachability requests', () => {
    const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];

    expect(configuration.reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    networkMonitor.watchConnection(listener);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    emitState({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });
});
