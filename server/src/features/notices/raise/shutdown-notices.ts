import { isImminent } from '@minha-luz/core/rules/notice-timing';
import type { Shutdown, Unit } from '@minha-luz/core/utility/records';
import { sql } from 'kysely';

import type { Context } from '../../../context';
import type { Transition, Transitions } from '../../../copy/store-changes';
import { anyOf, type Db } from '../../../db/database';
import { type Draft, type ShutdownFacts, topicOf } from '../notice';
import { storeNotices } from '../queries';
import { namedOnlyBy } from './affected-units';

const AREAS_NAMED = 2;

type Kind = ShutdownFacts['kind'];

function draftOf(kind: Kind, shutdown: Shutdown, topic = topicOf.shutdown(shutdown.id)): Draft {
  const { id: shutdownId, municipalityId, areas, cause, start, end, estimate, version } = shutdown;
  return {
    topic,
    key: `${kind}/${shutdownId}/${kind === 'scheduled' ? start : version}`,
    facts: {
      kind,
      shutdownId,
      municipalityId,
      areas: areas.slice(0, AREAS_NAMED),
      otherAreas: areas.slice(AREAS_NAMED).length,
      cause,
      start,
      end,
      restoreAt: estimate?.restoreAt ?? null,
    },
  };
}

function isOutage(shutdown: Shutdown | null): boolean {
  return shutdown?.kind === 'emergency' && shutdown.status === 'active';
}

/** What those who already know of a shutdown should hear of this change to it. */
function sequelOf(before: Shutdown, after: Shutdown, now: Date): Kind | null {
  if (isImminent(before, now) && after.status === 'cancelled') return 'cancelled';
  if (isImminent(before, now) && after.status === 'planned') return 'scheduled';
  if (before.status !== 'active') return null;
  if (after.status === 'restored') return 'restored';
  if (after.status !== 'active') return null;
  // REN 1.137/2025 gives 15 minutes to tell the affected the cause, once it is known.
  if (after.cause && !before.cause) return 'cause';
  return after.estimate?.restoreAt === before.estimate?.restoreAt ? null : 'estimate';
}

function newsOf({ before, after }: Transition<Shutdown>, now: Date): Draft[] {
  if (!after) return [];
  if (isOutage(after) && !isOutage(before)) {
    const region = topicOf.municipality(after.municipalityId);
    return [draftOf('outage', after), draftOf('nearby', after, region)];
  }
  if (isImminent(after, now)) return [draftOf('scheduled', after)];
  const kind = before && sequelOf(before, after, now);
  return kind ? [draftOf(kind, after)] : [];
}

/**
 * The feed may name a unit in a later page than its shutdown, when cursors have passed the
 * shutdown's notice. That notice is then repeated on the unit's own topic, under the same key.
 */
async function draftsForLateUnits(trx: Db, units: Transition<Unit>[]): Promise<Draft[]> {
  const joined = units.flatMap(({ before, after }) => (before ? namedOnlyBy(after, before) : []));
  if (joined.length === 0) return [];
  const topics = new Set(joined.map(({ shutdownId }) => topicOf.shutdown(shutdownId)));
  const announcements = await trx
    .selectFrom('notices')
    .innerJoin('shutdowns', (join) => join.on('shutdowns.id', '=', sql`facts->>'shutdownId'`))
    .select(['key', 'facts', 'record'])
    .where('topic', '=', anyOf([...topics]))
    .where(sql`facts->>'kind'`, 'in', ['outage', 'scheduled'])
    .orderBy('notices.id')
    .$narrowType<{ facts: ShutdownFacts }>()
    .execute();
  const latest = new Map(announcements.map((announced) => [announced.record.id, announced]));

  return joined.flatMap(({ shutdownId, unit }) => {
    const announced = latest.get(shutdownId);
    if (!announced) return [];
    const topic = topicOf.unit(unit.id, unit.contractId);
    return { ...draftOf(announced.facts.kind, announced.record, topic), key: announced.key };
  });
}

export async function shutdownDrafts(trx: Db, changed: Transitions, now: Date): Promise<Draft[]> {
  return [
    ...(await draftsForLateUnits(trx, changed.units)),
    ...changed.shutdowns.flatMap((transition) => newsOf(transition, now)),
  ];
}

/** For the shutdowns that were planned long ago, and have only come nearer since. */
export async function announceImminentShutdowns({ copy, now }: Context): Promise<void> {
  await copy.write(async (trx) => {
    const planned = await trx
      .selectFrom('shutdowns')
      .select('record')
      .where('status', '=', 'planned')
      .execute();
    const drafts = planned
      .filter(({ record }) => isImminent(record, now()))
      .map(({ record }) => draftOf('scheduled', record));
    await storeNotices(trx, drafts, now());
  });
}
