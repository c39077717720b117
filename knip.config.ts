import type { KnipConfig } from 'knip';

export default {
  ignoreBinaries: ['micromamba'],
  workspaces: {
    '.': {
      entry: [
        'scripts/{main,artwork/draw}.ts',
        'tests/simulation/{run,worker}.ts',
        'tests/resilience/keep-database.ts',
        'tests/phones/hermes/*.{js,cjs}',
      ],
      project: ['{bin,scripts,bench,tests}/**/*.{js,cjs,ts}'],
      ignoreDependencies: [
        // Run as programs.
        'dependency-cruiser',
        'hermes-engine-cli',
        // Workspaces and the app's own copy, which the published package must not name.
        '@tripspan/core',
        '@tripspan/client',
        'react-native',
      ],
    },
    'packages/*': { includeEntryExports: true },
    'apps/server': { entry: ['src/main.ts'] },
    'apps/app': {
      // Bundlers pick a platform's twin by its suffix, which no import names.
      entry: [
        'web/main.tsx',
        'web/public/*.js',
        'src/**/*.{web,android,ios}.{ts,tsx}',
        'jest/**/*.{js,ts,tsx}',
      ],
      ignoreDependencies: [
        // Vite's alias for react-native.
        'react-native-web',
        // Needed, but not declared, by the Apple sign-in library.
        'prop-types',
        // Gives the CLI its `bundle` and `start` commands.
        '@react-native/community-cli-plugin',
      ],
    },
  },
} satisfies KnipConfig;
