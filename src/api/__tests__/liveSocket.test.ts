import { connectLiveSocket } from '../liveSocket';

function createConnection() {
  const socket = {
    OPEN: 1,
    readyState: 1,
    send: jest.fn(),
    close: jest.fn(),
    onopen: jest.fn(),
    onmessage: jest.fn(),
    onclose: jest.fn(),
  };
  const credentials = { getToken: async () => 'token-1', invalidateToken: jest.fn() };
  const listener = { onMessage: jest.fn(), onClose: jest.fn() };
  const connection = connectLiveSocket(socket as unknown as WebSocket, credentials, listener);
  return { socket, credentials, listener, connection };
}

it('authenticates before it sends an early subscription', async () => {
  const { socket, connection } = createConnection();
  connection.subscribe(['spot-1']);

  await socket.onopen();

  expect(socket.send.mock.calls.map(([text]) => JSON.parse(text))).toEqual([
    { type: 'authenticate', token: 'token-1' },
    { type: 'subscribe', spotIds: ['spot-1'] },
  ]);
});

it('passes parsed messages to the listener', () => {
  const { socket, listener } = createConnection();

  socket.onmessage({ data: '{"type":"feedChanged"}' });

  expect(listener.onMessage).toHaveBeenCalledWith({ type: 'feedChanged' });
});

it('invalidates the token after close code 4401', async () => {
  const { socket, credentials } = createConnection();
  await socket.onopen();

  socket.onclose({ code: 4401 });

  expect(credentials.invalidateToken).toHaveBeenCalledWith('token-1');
});

it('reports a lost connection and keeps the token', async () => {
  const { socket, credentials, listener } = createConnection();
  await socket.onopen();

  socket.onclose({ code: 1006 });

  expect(listener.onClose).toHaveBeenCalledTimes(1);
  expect(credentials.invalidateToken).not.toHaveBeenCalled();
});
