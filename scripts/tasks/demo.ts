import open from 'open';
import { freshEnv, spawnServer } from '../../tests/harness/server.ts';
import { build } from '../build.ts';
import { seedDemo } from '../demo-trip.ts';

await build();
const server = await spawnServer(await freshEnv(), [process.execPath, 'dist/server/main.js']);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => void server.stop().then(() => process.exit()));
}

const { inviteLink, inviteCode } = await seedDemo(server.url);
console.log(`A ski week that seven friends are planning. Join it at

  ${inviteLink}

or sign in at ${server.url} with any email address, and join with the code ${inviteCode}.
Sign-in codes are printed here. Ctrl-C stops the demo and deletes its data.`);
server.onOutput((text) => process.stdout.write(text));
await open(inviteLink);
