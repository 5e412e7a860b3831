import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { API_URL } from './environment';
import { test as base } from './fixtures';

/** To the app, a stopped proxy is a stopped server: open sockets drop and new ones are refused. */
export interface ApiProxy {
  url: string;
  start(): Promise<void>;
  stop(): void;
}

async function createApiProxy(): Promise<ApiProxy> {
  const { hostname, port: apiPort } = new URL(API_URL);
  const clients = new Set<Socket>();
  const server = createServer((client) => {
    clients.add(client);
    pipeline(client, connect(Number(apiPort), hostname), client, () => clients.delete(client));
  });

  await once(server.listen(0, hostname), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${hostname}:${port}`,
    async start() {
      await once(server.listen(port, hostname), 'listening');
    },
    stop() {
      server.close();
      clients.forEach((client) => client.destroy());
    },
  };
}

/** Tests whose app reaches the server through `apiProxy`. */
export const test = base.extend<{ apiProxy: ApiProxy }>({
  // Playwright requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  apiProxy: async ({}, provide) => {
    const proxy = await createApiProxy();
    await provide(proxy);
    proxy.stop();
  },
  previewParameters: ({ apiProxy }, provide) => provide({ apiUrl: apiProxy.url }),
});
