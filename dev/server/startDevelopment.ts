import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { prepareBackend, runCommands } from './backend';
import { DEMO_RIDERS } from './demoData';
import { checkPortsAreFree } from './prerequisites';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const INBOX_PORT = 1080;
const SMTP_PORT = 1025;
const POLL_INTERVAL_MS = 500;

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await setTimeout(POLL_INTERVAL_MS);
}

async function printAddressesWhenReady(): Promise<void> {
  await waitUntilReachable(`http://127.0.0.1:${API_PORT}/health`);
  await waitUntilReachable(`http://localhost:${METRO_PORT}/status`);
  await waitUntilReachable(`http://localhost:${PREVIEW_PORT}/status`);
  console.log(`
Dropline is running. Ctrl-C stops everything.

  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro (phone)     http://localhost:${METRO_PORT}
  API               http://localhost:${API_PORT}
  Mail inbox        http://localhost:${INBOX_PORT}
  Test logins       ${DEMO_RIDERS[0].email} to ${DEMO_RIDERS[DEMO_RIDERS.length - 1].email}, or any new address.
                    The sign-in code arrives in the mail inbox.
`);
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { simulated: { type: 'boolean' } } });
  await checkPortsAreFree([METRO_PORT, PREVIEW_PORT]);
  const previewOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${PREVIEW_PORT}`);
  const backendCommands = await prepareBackend({
    databaseUrl: process.env.DATABASE_URL ?? 'postgresql:///dropline_development',
    redisUrl: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
    apiPort: API_PORT,
    inboxPort: INBOX_PORT,
    smtpPort: SMTP_PORT,
    // Listens on every interface, so that a phone on the same network reaches the API.
    uvicornArguments: '--host 0.0.0.0 --reload --reload-dir app',
    shouldReset: false,
    settings: { CORS_ORIGINS: JSON.stringify(previewOrigins) },
  });

  const phoneProject = values.simulated ? 'dev/phone' : '.';
  // Development needs no Expo account, and offline mode keeps the CLI from calling Expo's servers.
  const env = { EXPO_OFFLINE: '1', BROWSER: 'none' };
  void printAddressesWhenReady();
  await runCommands([
    ...backendCommands,
    { name: 'preview', command: `npx expo start dev/preview --web --port ${PREVIEW_PORT}`, env },
    // `raw` hands Metro the terminal, which it needs for its QR code and keyboard commands.
    {
      name: 'phone',
      command: `npx expo start ${phoneProject} --dev-client --port ${METRO_PORT}`,
      env,
      raw: true,
    },
  ]);
}

void startDevelopment();
