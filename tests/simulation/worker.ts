import { enableCompileCache } from 'node:module';
import { parentPort, workerData } from 'node:worker_threads';
import { removeSafeguard } from './safeguards.ts';

const { first, last, stride, without, trace } = workerData;

enableCompileCache();
if (without) removeSafeguard(without);
const { simulate } = await import('./simulate.ts');

let seed = first;
const fail = (error: Error) => {
  parentPort!.postMessage({ seed, failure: trace ? error.stack : String(error).split('\n')[0] });
  process.exit();
};
// The client's work in the background has no caller to throw to.
process.on('unhandledRejection', fail);

const log = trace ? (line: string) => parentPort!.postMessage({ line }) : undefined;
for (; seed <= last; seed += stride) {
  await simulate(seed, log).catch(fail);
  parentPort!.postMessage({ seed });
}
