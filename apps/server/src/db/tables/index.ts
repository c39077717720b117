import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts.ts';
import type { GroupTables } from './groups.ts';
import type { OutboxTables } from './outbox.ts';

export type Tables = AccountTables & GroupTables & OutboxTables;
export type Database = Kysely<Tables>;
