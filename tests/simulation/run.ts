/** node tests/simulation/run.ts [--seeds 500] [--from 1] [--workers N] [--trace] [--without SAFEGUARD] */
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '500' },
    from: { type: 'string', default: '1' },
    workers: { type: 'string', default: String(availableParallelism()) },
    trace: { type: 'boolean', default: false },
    without: { type: 'string' },
  },
});

const [seeds, from, workers] = (['seeds', 'from', 'workers'] as const).map((name) => {
  if (!/^[1-9]\d*$/.test(values[name])) throw new Error(`--${name} must be a whole number above 0`);
  return Number(values[name]);
}) as [number, number, number];

const { without, trace } = values;
const stride = Math.min(workers, seeds);
let passed = 0;

for (let index = 0; index < stride; index++) {
  const workerData = { first: from + index, last: from + seeds - 1, stride, without, trace };
  const worker = new Worker(new URL('worker.ts', import.meta.url), { workerData });
  worker.on('message', ({ line, seed, failure }) => {
    if (line) return console.log(line);
    if (failure) {
      console.log(`Seed ${seed} failed: ${failure}`);
      console.log(`Replay it with --from ${seed} --seeds 1 --trace`);
      process.exit(1);
    }
    if (++passed % 10_000 === 0 && passed < seeds) console.log(`${passed} so far`);
  });
}

process.on('beforeExit', () => {
  console.log(`${passed} of ${seeds} seeds passed`);
  process.exitCode = passed === seeds ? 0 : 1;
});
