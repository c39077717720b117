export { createClient } from './client.ts';
export * from './failures.ts';
export type * from './ports.ts';
export type * from './types.ts';
