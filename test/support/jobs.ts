import { expect, vi } from 'vitest';

import type { World } from './world';

/** The job library records a job's end a moment after `drain` returns. */
export function countWaitingJobs({ ctx }: World) {
  return vi.waitFor(async () => {
    const { rows } = await ctx.pool.query('select locked_at from graphile_worker.jobs');
    expect(rows.filter(({ locked_at }) => locked_at)).toEqual([]);
    return rows.length;
  }, 20_000);
}

export async function retryJobsNow(world: World) {
  await countWaitingJobs(world);
  await world.ctx.pool.query(`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs), run_at := now())`);
  await world.drain();
}

/** A job that succeeds leaves no other trace than the id that it drew. */
export async function countJobsEverMade({ ctx }: World) {
  const { rows } = await ctx.pool.query(`select coalesce(last_value, 0) as count from pg_sequences
    where schemaname = 'graphile_worker' and sequencename like 'jobs_id_seq%'`);
  return rows[0].count;
}
