import { randomUUID } from 'node:crypto';

import { addressOf, type Recipient } from '@minha-luz/core/api/codes';
import { requestSignInCode } from '@minha-luz/core/api/sessions';
import { hashPassword } from '@minha-luz/server/features/accounts/passwords';

import type { World } from './world';

export const PASSWORD = 'café com pinhão';
export const WITH_PASSWORD = { passwordHash: await hashPassword(PASSWORD) };

let serial = 0;

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;
export const newMobile = () => `4198${String(++serial).padStart(7, '0')}`;

/** Another code of the same length. */
export const otherThan = (code: string) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;

export async function signInCode(world: World, to: Recipient) {
  await world.visitor(requestSignInCode, { body: to });
  return world.codeSentTo(addressOf(to));
}

/** Makes `count` calls at once, and counts how they ended: `{ ok: 1, wrong_code: 19 }`. */
export async function tally(count: number, call: (index: number) => Promise<unknown>) {
  const counts: Record<string, number> = {};
  for (const { reason } of await Promise.allSettled(
    Array.from({ length: count }, (_, index) => call(index)),
  )) {
    const outcome = reason ? (reason.code ?? reason.message) : 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** The tables, the job queue's included, in which some row matches this pattern. */
export async function tablesHolding({ ctx: { pool } }: World, pattern: string) {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as path, tablename from pg_tables
    where schemaname in ('public', 'graphile_worker') order by tablename`);
  const holding = [];
  for (const { path, tablename } of tables) {
    const found = await pool.query(`select from ${path} whole where whole::text ~ $1`, [pattern]);
    if (found.rowCount > 0) holding.push(tablename);
  }
  return holding;
}
