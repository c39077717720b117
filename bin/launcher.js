// Runs before anything is installed, on whatever Node the machine has: plain JavaScript, no packages.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { constants, homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const NODE_MAJOR = 24;

/**
 * Runs a module with this process's arguments, under a Node that is new enough.
 * @param {URL} entry
 */
export async function launch(entry) {
  if (parseInt(process.versions.node, 10) >= NODE_MAJOR) {
    await import(entry.href);
    return;
  }
  const node = newerNode();
  const child = spawn(node, [fileURLToPath(entry), ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, PATH: dirname(node) + delimiter + process.env.PATH },
  });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('error', (error) => giveUp(`${node} did not start: ${error.message}`));
  child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}

function newerNode() {
  const cache = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'tripspan');
  const prefix = join(cache, `node-${NODE_MAJOR}`);
  const node = join(prefix, process.platform === 'win32' ? 'node.exe' : 'bin/node');
  // micromamba writes its history last, so a download that was cut short is done again.
  if (existsSync(node) && existsSync(join(prefix, 'conda-meta/history'))) return node;

  if (spawnSync('micromamba', ['--version']).error)
    giveUp('There is no micromamba to fetch it with.');
  console.error(`Fetching Node ${NODE_MAJOR} from conda-forge into ${prefix} …`);
  try {
    mkdirSync(cache, { recursive: true });
    rmSync(prefix, { recursive: true, force: true });
  } catch (error) {
    giveUp(`It cannot be stored in ${cache}: ${error}`);
  }
  const create = ['create', '--yes', '--quiet', '--prefix', prefix, '--channel', 'conda-forge'];
  const { status } = spawnSync('micromamba', [...create, `nodejs=${NODE_MAJOR}`], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (status !== 0) giveUp('micromamba could not fetch it.');
  return node;
}

/**
 * @param {string} cause
 * @returns {never}
 */
function giveUp(cause) {
  console.error(
    `Tripspan needs Node ${NODE_MAJOR} or newer, and this is Node ${process.versions.node}. ${cause}\n` +
      `Install Node ${NODE_MAJOR} from https://nodejs.org and run the command again.`,
  );
  process.exit(1);
}
