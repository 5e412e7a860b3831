import type { LiveConnection, LiveListener } from './api';
import type { Credentials } from './credentials';
import type { LiveClientMessage } from './types';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export function connectLiveSocket(
  socket: WebSocket,
  credentials: Credentials,
  listener: LiveListener,
): LiveConnection {
  let sentToken: string | null = null;
  let spotIds: string[] = [];

  function sendMessage(message: LiveClientMessage): void {
    if (socket.readyState === socket.OPEN) socket.send(JSON.stringify(message));
  }

  // The token travels in the first message, because URLs end up in logs.
  async function authenticateSocket(): Promise<void> {
    sentToken = await credentials.getToken();
    if (sentToken === null) return socket.close();
    sendMessage({ type: 'authenticate', token: sentToken });
    if (spotIds.length > 0) sendMessage({ type: 'subscribe', spotIds });
  }

  socket.onopen = () => authenticateSocket().catch(() => socket.close());
  socket.onmessage = ({ data }) => listener.onMessage(JSON.parse(data));
  socket.onclose = ({ code }) => {
    listener.onClose();
    if (code === UNAUTHORIZED_CLOSE_CODE && sentToken !== null) {
      credentials.invalidateToken(sentToken);
    }
  };

  return {
    subscribe(nextSpotIds) {
      spotIds = nextSpotIds;
      if (sentToken !== null) sendMessage({ type: 'subscribe', spotIds });
    },
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
