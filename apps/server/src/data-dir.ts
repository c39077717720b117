import { randomBytes } from 'node:crypto';
import { accessSync, constants, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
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

/** `SECRET` or, without it, the one kept in `DATA_DIR`. */
export function secretOf(config: Config): string {
  if (config.secret) return config.secret;
  const path = dataFile(config, 'secret');
  if (!existsSync(path))
    writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600, flag: 'wx', flush: true });
  const secret = readFileSync(path, 'utf8').trim();
  if (!secret) throw new OperatorError(`${path} is empty. Delete it to have a new secret made.`);
  return secret;
}
