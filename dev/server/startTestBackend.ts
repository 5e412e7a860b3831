import { prepareBackend, runCommands } from './backend';

const DATABASE_NAME = process.env.TEST_DATABASE_NAME ?? 'dropline_e2e';
const REDIS_DATABASE = process.env.TEST_REDIS_DATABASE ?? '1';
/** Every test client shares one address, and tests sign in as the same demo riders. */
const RATE_LIMIT = '10000/minute';

function replaceDatabase(serverUrl: string, database: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${database}`;
  return url.href;
}

async function startTestBackend(): Promise<void> {
  const commands = await prepareBackend({
    databaseUrl: replaceDatabase(process.env.DATABASE_URL ?? 'postgresql:///', DATABASE_NAME),
    redisUrl: replaceDatabase(process.env.REDIS_URL ?? 'redis://127.0.0.1', REDIS_DATABASE),
    apiPort: Number(process.env.TEST_API_PORT ?? 8100),
    inboxPort: Number(process.env.TEST_INBOX_PORT ?? 1180),
    smtpPort: Number(process.env.TEST_SMTP_PORT ?? 1125),
    uvicornArguments: '--log-level warning',
    shouldReset: true,
    settings: {
      CORS_ORIGINS: JSON.stringify(['*']),
      RATE_LIMIT_AUTH: RATE_LIMIT,
      RATE_LIMIT_CITY: RATE_LIMIT,
      RATE_LIMIT_EMAIL: RATE_LIMIT,
      RATE_LIMIT_SUPPORT: RATE_LIMIT,
    },
  });
  await runCommands(commands);
}

void startTestBackend();
