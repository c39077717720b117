import { randomBytes } from 'node:crypto';
import {
  accessSync,
  appendFileSync,
  constants,
  existsSync,
  mkdirSync,
  readFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { Config } from './config.ts';
import { OperatorError } from './operator-error.ts';

/** The path of a file in `DATA_DIR`, which is made, private to this user, if it is not there. */
export function dataFile({ dataDir }: Config, name: string): string {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `DATA_DIR must be a folder that this user can write to: ${(error as Error).message}`,
    );
  }
  return join(dataDir, name);
}

const firstLineOf = (path: string) => readFileSync(path, 'utf8').trim().split('\n')[0]!;

/** `SECRET` or, without it, the one kept in `DATA_DIR`. */
export function secretOf(config: Config): string {
  if (config.secret) return config.secret;
  const path = dataFile(config, 'secret');
  // Of processes that start together each may add a line, and all then take the first.
  if (!existsSync(path) || !firstLineOf(path))
    appendFileSync(path, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true });
  return firstLineOf(path);
}
