import { spawn } from 'node:child_process';
import { createServer } from 'vite';

const { PORT = '4280', DATA_DIR = '.cache/dev-data' } = process.env;

// Data of its own, so that a half-written migration never meets the trips of `npm start`.
const server = spawn(
  process.execPath,
  ['--watch', '--watch-preserve-output', 'apps/server/src/main.ts'],
  {
    stdio: 'inherit',
    env: { ...process.env, PORT, DATA_DIR },
  },
);
server.on('exit', (code) => process.exit(code));
process.on('exit', () => server.kill());

process.env.API_URL = `http://127.0.0.1:${PORT}`;
const web = await createServer({ root: 'apps/app', clearScreen: false });
await web.listen();
console.log('The app, with hot reload:');
web.printUrls();
