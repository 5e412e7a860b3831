import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the interpreter of the server's virtual environment, or exits naming what is missing. */
export function findServerPython(): string {
  const script = 'import sys, uvicorn; print(sys.executable)';
  const result = spawnSync('poetry', ['run', 'python', '-c', script], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (result.error) exitWithMessage('Poetry is missing. Install Poetry 2 and put it on PATH.');
  if (result.status !== 0) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  }
  return result.stdout.trim();
}

export async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port);
    await once(server, 'listening').catch(() => exitWithMessage(`Port ${port} is already in use.`));
    await once(server.close(), 'close');
  }
}
