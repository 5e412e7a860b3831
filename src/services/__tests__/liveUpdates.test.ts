import type { LiveListener } from '../../api/api';
import { startLiveUpdates } from '../liveUpdates';

function startWithFakeSockets() {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const sockets: (LiveListener & { subscribe: jest.Mock; close: jest.Mock })[] = [];
  const listener = { onFeedChange: jest.fn(), onSpotChange: jest.fn() };
  const connectLive = (socketListener: LiveListener) => {
    sockets.push({ ...socketListener, subscribe: jest.fn(), close: jest.fn() });
    return sockets[sockets.length - 1];
  };

  function measureReconnectDelayMs() {
    const closedAtMs = Date.now();
    sockets[sockets.length - 1].onClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  }

  const connection = startLiveUpdates({ connectLive }, listener);
  return { sockets, listener, connection, measureReconnectDelayMs };
}

afterEach(() => jest.restoreAllMocks());

it('doubles the reconnect delay up to 30 s', () => {
  const { measureReconnectDelayMs } = startWithFakeSockets();

  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the reconnect delay after a successful connection', () => {
  const { sockets, measureReconnectDelayMs } = startWithFakeSockets();
  measureReconnectDelayMs();

  sockets[1].onMessage({ type: 'subscribed', spotIds: [] });

  expect(measureReconnectDelayMs()).toBe(1000);
});

it('subscribes a new socket to the watched spots', () => {
  const { sockets, connection } = startWithFakeSockets();
  connection.subscribe(['spot-1']);

  sockets[0].onClose();
  jest.runAllTimers();

  expect(sockets[1].subscribe).toHaveBeenCalledWith(['spot-1']);
});

it('reports the feed as changed only for the first subscription of a socket', () => {
  const { sockets, listener } = startWithFakeSockets();

  sockets[0].onMessage({ type: 'subscribed', spotIds: [] });
  sockets[0].onMessage({ type: 'subscribed', spotIds: ['spot-1'] });

  expect(listener.onFeedChange).toHaveBeenCalledTimes(1);
});

it('cancels a scheduled reconnect on close', () => {
  const { sockets, connection } = startWithFakeSockets();
  sockets[0].onClose();

  connection.close();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
