import manifest from '../../../package.json' with { type: 'json' };
import { OperatorError } from './operator-error.ts';

const HELP = `Tripspan finds the dates for a group trip.

  tripspan               Serve the app and its API
  tripspan backup FILE   Write all data to a new file, also while a server runs
  tripspan restore FILE  Load a backup into an empty SQLite or PostgreSQL database
  tripspan --version
  tripspan --help

Settings come from the environment:

  PORT, HOST    Where to listen (4280, 127.0.0.1)
  DATA_DIR      The folder for SQLite and the secret (your user's data folder)
  DATABASE_URL  Use PostgreSQL; needs SECRET
  SECRET        The key for hashes and encryption (generated into DATA_DIR)
  PUBLIC_URL    The address that people open; needs SMTP_URL
  SMTP_URL      The mail server; without one, sign-in codes are printed here
  MAIL_FROM     The sender of that mail

docs/hosting.md has the rest.`;

async function run([command, ...operands]: string[]): Promise<void> {
  const asked = (...flags: string[]) =>
    [command, ...operands].some((word) => flags.includes(word ?? ''));
  if (asked('--help', '-h')) return console.log(HELP);
  if (asked('--version', '-v')) return console.log(manifest.version);

  const config = async () => (await import('./config.ts')).readConfig(process.env);
  if (command === undefined)
    return (await import('./cli/serve.ts')).serveUntilStopped(await config());
  if (command !== 'backup' && command !== 'restore') {
    throw new OperatorError(`There is no command "${command}". See tripspan --help.`);
  }
  const [file] = operands;
  if (!file || operands.length > 1)
    throw new OperatorError(`Name one file: tripspan ${command} FILE`);
  console.log(await (await import('./cli/backup.ts'))[command](await config(), file));
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
