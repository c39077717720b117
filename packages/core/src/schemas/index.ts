// An entry of its own, so that the app can leave joi out of its first download.
export * from './check.ts';
export * from './requests.ts';
