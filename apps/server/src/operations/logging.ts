import { pino, type Logger } from 'pino';

// Mail and network errors quote the addresses that they failed on.
const ADDRESSES =
  /[^\s<>"(),:;/]+@[^\s<>"'(),:;/]+|\b\d{1,3}(\.\d{1,3}){3}\b|\b[\da-f]{4}(:[\da-f]{0,4}){3,8}/gi;

const withoutAddresses = (text: unknown) => String(text).replace(ADDRESSES, '[address]');

/** JSON lines. Of an error only its kind and trace are kept, since drivers attach the data that they were given. */
export function createLog(level: string): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (name) => ({ level: name }) },
      serializers: {
        // An error that is logged without a message lends its own.
        msg: withoutAddresses,
        err: (error?: Partial<NodeJS.ErrnoException>) => ({
          code: error?.code,
          stack: withoutAddresses(error?.stack ?? error),
        }),
        cause: withoutAddresses,
        req: ({ method }: { method?: string }) => ({ method }),
      },
    },
    // pino's own stream ends the process when a write fails, and then retries it for ever.
    process.stdout,
  );
}
