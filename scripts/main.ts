import { installPackages } from './install.ts';
import { CommandFailed, ROOT } from './shell.ts';

// Each task is loaded after the install, since it may import packages.
const TASKS: Record<string, () => Promise<unknown>> = {
  bench: () => import('./tasks/bench.ts'),
  build: () => import('./tasks/build.ts'),
  demo: () => import('./tasks/demo.ts'),
  dev: () => import('./tasks/dev.ts'),
  start: () => import('./tasks/start.ts'),
  test: () => import('./tasks/test.ts'),
};

// Taken out, so that a task sees only its own arguments.
const [name = ''] = process.argv.splice(2, 1);
const task = TASKS[name];
process.chdir(ROOT);

try {
  if (!task)
    throw new CommandFailed(`No task "${name}". There are: ${Object.keys(TASKS).join(', ')}`);
  await installPackages();
  await task();
} catch (error) {
  if (!(error instanceof CommandFailed)) throw error;
  console.error(error.message);
  process.exit(1);
}
