import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { parseTrackText } from './parseTrackText';
import type { Fix } from '../../src/domain/run';

export function readTrackFile(path: string): Fix[] {
  // npm runs a script in the project root, and names the caller's directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  try {
    return parseTrackText(path, readFileSync(absolutePath, 'utf8'));
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`, { cause: error });
  }
}
