import { registerHooks } from 'node:module';

const client = (path: string) => `packages/client/src/${path}.ts`;
const server = (path: string) => `apps/server/src/${path}.ts`;

/** Each safeguard, with the edit that takes it out: a file, a text that it holds once, and what that becomes. */
// prettier-ignore
export const SAFEGUARDS: Record<string, [file: string, text: string, without: string]> = {
  'taps-show-at-once': [client('sync/replica'), ', ...unsaved];', '];'],
  'tap-in-one-transaction': [client('sync/replica'), 'withTaps(stored, unsaved)', 'withTaps(record, unsaved)'],
  'tabs-hear-each-other': [client('session/keeper'), 'session?.reload(key)', 'null'],
  'lowest-seqs-first': [client('sync/record'), 'a.seq - b.seq', 'b.seq - a.seq'],
  'server-skips-seen-seqs': [server('marks/batches'), 'seq > applied', 'true'],
  'done-waits-behind-marks': [client('sync/record'), '.slice(0, LIMITS.batchChanges)', ".filter(({ tap }, index) => index < LIMITS.batchChanges || 'window' in tap)"],
  'done-applies-once': [server('marks/batches'), 'isNew(answer)', 'true'],
  'server-checks-membership': [server('marks/batches'), 'membershipId !== membership.id', 'false'],
  'every-change-raises-version': [server('groups/settings'), '...toColumns(after),', '...toColumns(after), version: group.version - 1,'],
  'answer-skips-replaced-entries': [client('sync/record'), 'sent.has(entry.seq)', 'true'],
  'answer-is-for-its-record': [client('sync/record'), 'record.clientId !== batch.clientId', 'false'],
  'entry-waits-for-snapshot': [client('sync/record'), 'acknowledgedAt <= draft.snapshot.version', 'true'],
  'older-snapshots-ignored': [client('sync/record'), 'snapshot.version <= record.snapshot.version', 'false'],
  'rejoining-starts-afresh': [client('sync/record'), 'record.membershipId === membershipId', 'true'],
  'forbidden-is-for-its-membership': [client('sync/group-sync'), 'stored?.membershipId === askedUnder ? undefined : stored', 'undefined'],
  'forbidden-is-told': [client('sync/group-sync'), 'if (leaving) return;', 'return;'],
  'refetch-until-current': [client('sync/group-sync'), 'version > heldVersion()', 'false'],
  'dead-streams-noticed': [client('sync/group-sync'), '2.5 * HEARTBEAT_MS', 'undefined'],
  'invalid-entry-dropped': [client('sync/group-sync'), 'if (!refused) throw error;', 'throw error;'],
  'retry-without-limit': [client('job'), 'error && !stopped', 'false'],
  'proxy-page-is-no-answer': [client('net/api'), 'const isFile =', "if (status === 403) return new Refusal('forbidden', '', { reason: 'not_a_member' }); const isFile ="],
  'stored-queues-resume': [client('session/session'), 'if (key.startsWith(groupPrefix)) group(', 'if (false) group('],
  'expiry-keeps-queue': [client('session/account'), "ending?.by === 'deletion'", 'true'],
  'queue-is-per-user': [client('keys'), '${users}${userId}/', '${users}anyone/'],
  'sign-out-sends-first': [client('actions/auth'), '!discard &&', 'false &&'],
  'restore-lifts-versions': [server('db/lift-versions'), 'max(version + 1, ${nowMs})', 'version'],
};

/** Call it before the client and the server are imported. */
export function removeSafeguard(name: string): void {
  const [file, text, without] = SAFEGUARDS[name] ?? [];
  if (!file) throw new Error(`--without takes one of: ${Object.keys(SAFEGUARDS).join(', ')}`);
  registerHooks({
    load(url, context, nextLoad) {
      const loaded = nextLoad(url, context);
      if (!url.endsWith(file)) return loaded;
      const parts = String(loaded.source).split(text!);
      if (parts.length !== 2) throw new Error(`${file} must hold this exactly once: ${text}`);
      return { ...loaded, source: parts.join(without) };
    },
  });
}
