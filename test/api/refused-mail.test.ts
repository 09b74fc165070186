import { randomUUID } from 'node:crypto';

import { writeToOmbudsman } from '@minha-luz/core/api/ombudsman';
import { requestProofCode } from '@minha-luz/core/api/sessions';
import { expect, test, vi } from 'vitest';

import { refusalOf } from '../support/client';
import { useWorld } from '../support/use-world';

const MAILBOX_FULL = 452;
const NO_SUCH_USER = 550;

const world = await useWorld();
const { inbox, ctx } = world;

const write = ({ call }) =>
  call(writeToOmbudsman, {
    body: { requestId: randomUUID(), kind: 'praise', subject: 'Equipe', text: 'Obrigada.' },
  });

/** The job library records a job's end a moment after `drain` returns. */
function expectNoJobs(condition = 'true') {
  const query = `select from graphile_worker.jobs where ${condition}`;
  return vi.waitFor(async () => expect((await ctx.pool.query(query)).rowCount).toBe(0), 20_000);
}

async function retryJobsNow() {
  await expectNoJobs('locked_at is not null');
  await ctx.pool.query(`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs), run_at := now())`);
  await world.drain();
}

test("a full mailbox holds back no one else's receipts, and gets its own later", async () => {
  const [ana, bia] = [await world.account(), await world.account()];
  inbox.bouncing.set(ana.email, MAILBOX_FULL);
  await Promise.all(Array.from({ length: 25 }, () => write(ana)));
  world.clock.advance(1);
  await write(bia);
  await world.drain();
  await world.drain();
  expect(inbox.to(bia.email)).toHaveLength(1);

  inbox.bouncing.delete(ana.email);
  await retryJobsNow();
  expect(inbox.to(ana.email)).toHaveLength(25);
});

test('mail to an address that does not exist stays in neither the queue nor the log', async () => {
  const { email, call } = await world.account();
  inbox.bouncing.set(email, NO_SUCH_USER);
  await ctx.queueMail(ctx.db, { to: email, subject: 'Sua senha foi alterada', text: 'Olá' });
  await refusalOf(call(requestProofCode, { body: { by: 'email' } }));
  await world.drain();

  await expectNoJobs();
  expect(world.logLines.join()).toContain('answered 550');
  expect(world.logLines.join()).not.toContain(email);
});

test("an outage alert to a full mailbox holds back no one else's reminder", async () => {
  const [ana, bia] = [await world.customer(), await world.customer()];
  const { grid, office } = world.utility;
  inbox.bouncing.set(ana.email, MAILBOX_FULL);
  grid.open({ kind: 'emergency', municipalityId: ana.unit.municipalityId, areas: [] }, [
    ana.unit.id,
  ]);
  office.makeOverdue(bia.bills[0].id, 3);
  await world.drain();
  expect(inbox.to(bia.email)).toMatchObject([{ subject: 'Lembrete de conta em atraso' }]);

  inbox.bouncing.delete(ana.email);
  await retryJobsNow();
  expect(inbox.to(ana.email)).toMatchObject([{ subject: 'Falta de energia na sua unidade' }]);
});
