import { build } from '../build.ts';

await build();
await import(new URL('../../dist/server/main.js', import.meta.url).href);
