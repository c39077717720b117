// Sockets, PostgreSQL's classes 08 (connection), 53 (resources) and 57 (shutdown), its standby
// that cannot write yet, and SQLite's storage.
const OUTAGE_CODE =
  /^(ECONNRE|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08|53|57P|25006|SQLITE_(FULL|IOERR|BUSY|CANTOPEN))/;
// node-postgres gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** A kept statement's columns have changed, since a newer node has migrated. */
export const STALE_STATEMENT = '0A000';
export const NO_ANSWER = 'Query read timeout';

/** Whether the database is down or out of room, as opposed to having been asked something wrong. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = error as Partial<NodeJS.ErrnoException>;
  return (
    OUTAGE_CODE.test(code) ||
    OUTAGE_MESSAGE.test(message) ||
    code === STALE_STATEMENT ||
    message === NO_ANSWER
  );
}
