import { sql } from 'kysely';

/** Sorts protocols as they were issued. As text, 99 would come after 100. */
export const ISSUE_ORDER = sql<string>`protocols.number::bigint`;
