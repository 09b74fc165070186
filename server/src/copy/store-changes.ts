import type {
  Bill,
  Change,
  ProtocolProgress,
  ProtocolStatus,
  Removal,
  Shutdown,
  Unit,
} from '@minha-luz/core/utility/records';
import { sql } from 'kysely';

import type { Db } from '../db/database';

/** `before` is null for a record new to the copy, and `after` for one that was removed. */
export interface Transition<Record> {
  before: Record | null;
  after: Record | null;
  /** Each new version in the batch. While the feed catches up, only the last of several is stored. */
  through: Record[];
}

/** What a batch of changes really changed. Replayed and late changes are not in it. */
export interface Transitions {
  units: Transition<Unit>[];
  bills: Transition<Bill>[];
  shutdowns: Transition<Shutdown>[];
  protocols: { number: string; before: ProtocolStatus; after: ProtocolStatus }[];
}

interface RecordOf {
  unit: Unit;
  bill: Bill;
  shutdown: Shutdown;
  protocol: ProtocolProgress;
  removal: Removal;
}

const TABLE_OF = { unit: 'units', bill: 'bills', shutdown: 'shutdowns' } as const;

export function recordsOf<Kind extends keyof RecordOf>(
  changes: readonly Change[],
  kind: Kind,
): RecordOf[Kind][] {
  return changes
    .filter((change) => change.kind === kind)
    .map(({ record }) => record as RecordOf[Kind]);
}

function newestOfEach<Entry extends { id: string; version: number }>(entries: Entry[]): Entry[] {
  const oldestFirst = entries.toSorted((a, b) => a.version - b.version);
  return [...new Map(oldestFirst.map((entry) => [entry.id, entry])).values()];
}

type Copied = RecordOf[Removal['of']];

interface Known<Record> {
  id: string;
  record: Record | null;
  removedVersion: number | null;
}

/**
 * The utility's removal has a version of its own. One of ours has its record's, so it takes that
 * record away and gives way to it again, while shutting out the older ones.
 */
function isNews(entry: Copied | Removal, known: Known<Copied> | undefined): boolean {
  if (entry.version < (known?.removedVersion ?? 0)) return false;
  const held = known?.record?.version ?? -1;
  return 'of' in entry ? entry.version >= held : entry.version > held;
}

async function storeRecords<Record extends Copied>(
  trx: Db,
  kind: Removal['of'],
  records: Record[],
  removals: Removal[],
  now: Date,
): Promise<Transition<Record>[]> {
  const entries = newestOfEach([...records, ...removals.filter(({ of }) => of === kind)]);
  if (entries.length === 0) return [];
  const table = sql.table(TABLE_OF[kind]);

  const { rows } = await sql<Known<Record>>`
    select wanted.id, stored.record, removals.version as removed_version
    from unnest(${entries.map(({ id }) => id)}::text[]) as wanted (id)
    left join ${table} stored on stored.id = wanted.id
    left join removals on removals."of" = ${kind} and removals.id = wanted.id`.execute(trx);
  const known = new Map(rows.map((row) => [row.id, row]));
  const news = entries.filter((entry) => isNews(entry, known.get(entry.id)));
  const versions = new Map(news.map(({ id }) => [id, new Array<Record>()]));
  for (const record of records) {
    if (isNews(record, known.get(record.id))) versions.get(record.id)?.push(record);
  }

  await sql`
    with news as (
      select entry->>'id' as id, (entry->'version')::bigint as version, entry, entry ? 'of' as removed
      from jsonb_array_elements(${JSON.stringify(news)}::jsonb) as entry
    ), stored as (
      insert into ${table} (id, version, record)
      select id, version, entry from news where not removed
      on conflict (id) do update set version = excluded.version, record = excluded.record
    ), deleted as (
      delete from ${table} where id = any(array(select id from news where removed))
    )
    insert into removals select ${kind}, id, version, ${now} from news where removed
    on conflict ("of", id) do update
      set version = excluded.version, removed_at = excluded.removed_at`.execute(trx);

  return news
    .map((entry) => ({
      before: known.get(entry.id)?.record ?? null,
      after: 'of' in entry ? null : entry,
      through: versions.get(entry.id) ?? [],
    }))
    .filter(({ before, after }) => before !== null || after !== null);
}

/** A rejection of ours has the version that it replaces, so the utility's next word still counts. */
async function storeProgress(
  trx: Db,
  progress: ProtocolProgress[],
): Promise<Transitions['protocols']> {
  if (progress.length === 0) return [];
  const { rows } = await sql<Transitions['protocols'][number]>`
    update protocols
    set version = news.version, status = news.status, events = news.events,
      deadline = coalesce(news.deadline, protocols.deadline)
    from jsonb_to_recordset(${JSON.stringify(newestOfEach(progress))}::jsonb)
      as news (id text, version bigint, status text, events jsonb, deadline timestamptz)
    join protocols earlier on earlier.number = news.id
    where protocols.number = news.id
      and (protocols.version, protocols.status = 'rejected') < (news.version, news.status = 'rejected')
    returning protocols.number, earlier.status as before, protocols.status as after`.execute(trx);
  return rows;
}

/** Keeps what is newer than the copy. */
export async function storeChanges(
  trx: Db,
  changes: readonly Change[],
  now: Date,
): Promise<Transitions> {
  const removals = recordsOf(changes, 'removal');
  return {
    units: await storeRecords(trx, 'unit', recordsOf(changes, 'unit'), removals, now),
    bills: await storeRecords(trx, 'bill', recordsOf(changes, 'bill'), removals, now),
    shutdowns: await storeRecords(trx, 'shutdown', recordsOf(changes, 'shutdown'), removals, now),
    protocols: await storeProgress(trx, recordsOf(changes, 'protocol')),
  };
}
