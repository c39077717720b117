import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Whatever starts a server or a child process needs room on a busy two-core machine.
const patient = { testTimeout: 120_000, hookTimeout: 120_000 };

const serverSuite = (database: 'sqlite' | 'postgres') => ({
  ...patient,
  name: database,
  include: ['tests/api/**/*.test.ts', 'tests/resilience/**/*.test.ts'],
  env: { TEST_DATABASE: database },
});

export default defineConfig({
  test: {
    // Much of the time goes on waiting for databases and child processes.
    maxWorkers: availableParallelism() + 1,
    projects: [
      { test: { ...patient, name: 'unit', include: ['{packages/*,apps/*}/src/**/*.test.ts'] } },
      { test: serverSuite('sqlite') },
      { test: { ...serverSuite('postgres'), globalSetup: 'tests/harness/postgres-setup.ts' } },
      { test: { ...patient, name: 'simulation', include: ['tests/simulation/**/*.test.ts'] } },
      { test: { ...patient, name: 'phones', include: ['tests/phones/**/*.test.ts'] } },
      { test: { ...patient, name: 'package', include: ['tests/package/**/*.test.ts'] } },
    ],
  },
});
