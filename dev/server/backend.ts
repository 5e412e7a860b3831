import { spawnSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { createDemoData } from './demoData';
import {
  checkPortsAreFree,
  findServerPython,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './prerequisites';

interface BackendOptions {
  databaseUrl: string;
  redisUrl: string;
  apiPort: number;
  inboxPort: number;
  smtpPort: number;
  uvicornArguments: string;
  /** Empties the database, the Redis database and the track directory first. */
  shouldReset: boolean;
  /** Server settings, which variables of the same name in the environment override. */
  settings: Record<string, string>;
}

function buildEnvironment(options: BackendOptions, dataDirectory: string): NodeJS.ProcessEnv {
  return {
    JWT_SECRET: 'development-only-secret-of-32-bytes',
    SUPPORT_EMAIL: 'support@example.com',
    SMTP_SENDER: 'no-reply@example.com',
    ...options.settings,
    ...process.env,
    DATABASE_URL: options.databaseUrl,
    REDIS_URL: options.redisUrl,
    TRACK_DIRECTORY: path.join(dataDirectory, 'tracks'),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(options.smtpPort),
    SMTP_SECURITY: 'none',
  };
}

/** Creates, migrates and seeds the database. Returns the commands of API, worker and mail catcher. */
export async function prepareBackend(options: BackendOptions): Promise<ConcurrentlyCommandInput[]> {
  const { apiPort, inboxPort, smtpPort, shouldReset } = options;
  await checkPortsAreFree([apiPort, inboxPort, smtpPort]);
  const python = findServerPython();

  const databaseName = new URL(options.databaseUrl).pathname;
  const dataDirectory = path.join(ROOT_DIRECTORY, '.local/server', databaseName);
  if (shouldReset) rmSync(dataDirectory, { recursive: true, force: true });
  mkdirSync(dataDirectory, { recursive: true });
  const env = buildEnvironment(options, dataDirectory);

  function runScript(scriptArguments: string[], input = ''): void {
    const { status } = spawnSync(python, scriptArguments, {
      cwd: __dirname,
      env,
      input,
      stdio: ['pipe', 'inherit', 'inherit'],
    });
    if (status !== 0) process.exit(1);
  }

  runScript(['prepare_services.py', ...(shouldReset ? ['--reset'] : [])]);
  runScript(['seed_demo_data.py'], JSON.stringify(createDemoData()));

  const uvicorn = `"${python}" -m uvicorn --factory app.main:create_app`;
  const celery = `"${python}" -m celery --app app.worker --quiet`;
  const schedulePath = path.join(dataDirectory, 'beat-schedule');
  return [
    {
      name: 'api',
      command: `${uvicorn} --port ${apiPort} ${options.uvicornArguments}`,
      cwd: SERVER_DIRECTORY,
      env,
    },
    {
      name: 'worker',
      command: `${celery} worker --beat --schedule "${schedulePath}" --pool solo`,
      cwd: SERVER_DIRECTORY,
      env,
    },
    { name: 'mail', command: `npx maildev --ip 127.0.0.1 --smtp ${smtpPort} --web ${inboxPort} --silent` },
  ];
}

/** Runs `commands` until one of them exits or this process is interrupted, then stops them all. */
export async function runCommands(commands: ConcurrentlyCommandInput[]): Promise<never> {
  const { result } = concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    prefixColors: 'auto',
  });
  process.exit(await result.then(() => 0, () => 1));
}
