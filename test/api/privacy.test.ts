import { randomUUID } from 'node:crypto';

import { createAccount } from '@minha-luz/core/api/accounts';
import { acceptInvitation, inviteRelative, listInvitations } from '@minha-luz/core/api/family';
import { getHome } from '@minha-luz/core/api/home';
import { changeAlertSettings, followShutdown, registerDevice } from '@minha-luz/core/api/notices';
import { reportOutage } from '@minha-luz/core/api/outages';
import { deleteAccount, exportData } from '@minha-luz/core/api/privacy';
import { listProtocols } from '@minha-luz/core/api/protocols';
import { signIn } from '@minha-luz/core/api/sessions';
import { HOUR_MS } from '@minha-luz/core/time/days';
import { expect, test } from 'vitest';

import { newEmail, newMobile, tablesHolding, WITH_PASSWORD } from '../support/accounts';
import { clientOf, refusalOf } from '../support/client';
import { useWorld } from '../support/use-world';

const world = await useWorld();

const exportOf = async ({ call }) => JSON.parse(Buffer.from(await call(exportData)).toString());

async function report({ call, unit }, note = '') {
  const body = { requestId: randomUUID(), kind: 'house', note };
  return (await call(reportOutage, { params: unit, body })).protocol.number;
}

const invite = ({ call, unit }, email) => call(inviteRelative, { params: unit, body: { email } });

/** A customer who has used every feature that keeps something about them. */
async function busyCustomer() {
  const ana = await world.customer({ account: { mobile: newMobile(), ...WITH_PASSWORD } });
  const toggles = { regionalOutage: true, overdueReminder: false };
  await ana.call(registerDevice, { body: { token: 'device-secret', platform: 'ios', ...toggles } });
  await ana.call(changeAlertSettings, { body: { outageSms: false } });
  await invite(ana, newEmail());
  await invite(await world.customer(), ana.email);

  const number = await report(ana, 'Desde as 20h');
  const { id: shutdownId } = world.utility.grid.open({
    kind: 'emergency',
    municipalityId: '4113700',
    areas: ['Centro'],
  });
  await world.drain();
  await ana.call(followShutdown, { params: { shutdownId } });
  world.utility.office.moveProtocol(number, 'in_progress');
  await world.drain();
  return ana;
}

test("the export holds the customer's data, and no secret or other person's note", async () => {
  const [ana, relative] = [await busyCustomer(), await world.account()];
  await world.link(relative, ana.unit, { role: 'relative' });
  await report({ ...relative, unit: ana.unit }, 'Nota alheia');

  const data = await exportOf(ana);
  expect(data).toMatchObject({
    account: { email: ana.email, taxId: ana.taxId, mobile: ana.mobile },
    protocols: [{ requests: [{ details: { note: 'Desde as 20h' } }] }],
    sessions: [{ deviceName: null }],
    unitLinks: [{ unitId: ana.unit.id }],
    invitations: { length: 2 },
    deviceTokens: [{ platform: 'ios', overdueReminder: false }],
    alertOptOuts: [{ lane: 'outageSms' }],
    shutdownFollows: { length: 1 },
    notices: [{ facts: { status: 'in_progress' } }],
  });
  expect(JSON.stringify(data)).not.toMatch(
    new RegExp(`argon2|device-secret|Nota alheia|${ana.sessionId}`),
  );
});

test('every table that refers to an account is in the export', async () => {
  const { rows } = await world.ctx.pool.query(`
    with recursive personal (id) as (
      select oid from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
        and exists (select from pg_attribute where attrelid = pg_class.oid
          and attname ~ 'user_id|session_id|email|mobile|tax_id')
      union
      select conrelid from pg_constraint join personal on confrelid = personal.id
    ) select id::regclass::text as name from personal`);
  const tables = rows.map(({ name }) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));
  const exportedAs = { users: 'account', requests: 'protocols', undoTokens: 'unitLinks' };

  const data = await exportOf(await world.account());
  expect(tables).toContain('sessions');
  expect(tables.filter((table) => !((exportedAs[table] ?? table) in data))).toEqual([]);
});

test("deleting leaves the account in no table but for its protocols' records", async () => {
  const ana = await busyCustomer();
  await ana.call(deleteAccount);
  await world.drain();

  expect(await refusalOf(ana.call(getHome))).toMatchObject({ code: 'sign_in_required' });
  expect(world.inbox.to(ana.email).at(-1).subject).toBe('Seu cadastro foi excluído');
  expect(await tablesHolding(world, ana.id)).toEqual(['requests', 'users']);
  // The copy of the utility's own record names the holder, until unlinked units are swept.
  const details = [ana.email, ana.mobile, ana.authId, ana.sessionId];
  expect(await tablesHolding(world, details.join('|'))).toEqual(['units']);
  expect(await tablesHolding(world, `${ana.id}.*argon2`)).toEqual([]);
});

test('a report that was still queued arrives after the account is gone', async () => {
  const ana = await world.customer();
  const protocolNumber = await report(ana);
  await ana.call(deleteAccount);
  world.clock.advance(HOUR_MS);
  await world.ctx.background.runSchedules();
  await world.drain();

  expect(world.utility.ledger.state.requests.at(-1)).toMatchObject({
    protocolNumber,
    customer: { taxId: ana.taxId, email: null },
  });
});

test('with no protocol to keep, even the tax number is gone within the hour', async () => {
  const ana = await world.account();
  await ana.call(deleteAccount);
  world.clock.advance(HOUR_MS);
  await world.ctx.background.runSchedules();
  expect(await tablesHolding(world, `${ana.id}|${ana.taxId}`)).toEqual([]);
});

test('invited relatives lose their access, and the e-mail can start afresh', async () => {
  const [ana, relative] = [await world.customer(), await world.account()];
  await invite(ana, relative.email);
  const [{ id: invitationId }] = (await relative.call(listInvitations)).invitations;
  await relative.call(acceptInvitation, { params: { invitationId } });
  await report(ana);
  await ana.call(deleteAccount);
  expect((await relative.call(getHome)).units).toEqual([]);

  const { email, taxId } = ana;
  await world.visitor(createAccount, { body: { email, taxId } });
  const { token } = await world.visitor(signIn, {
    body: { email, code: await world.codeSentTo(email) },
  });
  expect((await clientOf(world.url, token)(listProtocols, { query: {} })).protocols).toEqual([]);
});

test('an old sign-in cannot delete the account', async () => {
  const ana = await world.account();
  world.clock.advance(HOUR_MS);
  expect(await refusalOf(ana.call(deleteAccount))).toEqual({ status: 403, code: 'proof_required' });
});
