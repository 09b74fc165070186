import { deleteAccount } from '@minha-luz/core/api/privacy';
import {
  confirmLink,
  listContactsOnFile,
  sendLinkCode,
  unlinkUnit,
} from '@minha-luz/core/api/units';
import { DAY_MS } from '@minha-luz/core/time/days';
import { environmentOf } from '@minha-luz/dev/environment';
import { runAdmin } from '@minha-luz/server/admin/run-admin';
import { isBarred } from '@minha-luz/server/features/units/link-bars';
import { describe, expect, test, vi } from 'vitest';

import { clientOf, refusalOf } from '../support/client';
import { link, relativeOf, strangerAt, undoUrlIn, unitsOf } from '../support/units';
import { useWorld } from '../support/use-world';
import { serveWithoutSms } from '../support/without-sms';

const world = await useWorld();
const { ledger, office } = world.utility;

/** Someone who typed the numbers of a unit whose holder has this contact on file. */
async function linkedByNumbers(onFile = {}) {
  const ana = await world.account();
  const { id, holder } = world.unitOf(ana).unit;
  const unit = ledger.update('unit', id, { holder: { ...holder, ...onFile } });
  return strangerAt(world, { ...ana, unit });
}

async function undoUrlSentTo(recipient) {
  await world.drain();
  return world.inbox.to(recipient).map(undoUrlIn).findLast(Boolean);
}

const pressUndo = (url) => fetch(url, { method: 'POST', body: new URLSearchParams() });
const isConfirmed = async (account) => (await unitsOf(account))[0].confirmed;
const askCode = ({ call, unit }, channel) =>
  call(sendLinkCode, { params: { id: unit.id }, body: { channel } });
const confirm = ({ call, unit }, code) =>
  call(confirmLink, { params: { id: unit.id }, body: { code } });

describe("the holder's undo", () => {
  test('opening the link changes nothing, and pressing its button undoes for good', async () => {
    const eve = await linkedByNumbers();
    const url = await undoUrlSentTo(eve.unit.holder.email);

    expect(await (await fetch(url)).text()).toContain('Desfazer o vínculo');
    expect(await unitsOf(eve)).toHaveLength(1);

    for (const open of [pressUndo, pressUndo, fetch]) {
      expect(await (await open(url)).text()).toContain('Vínculo desfeito');
    }
    expect(await unitsOf(eve)).toEqual([]);
    world.clock.advance(60 * DAY_MS);
    await world.ctx.background.runSchedules();
    expect(await refusalOf(link(eve, eve.unit.id))).toEqual({ status: 403, code: 'link_undone' });
    expect(world.logLines.join()).not.toContain(url.split('/').at(-1));
  });

  test('a holder with only a mobile on file gets the link by SMS', async () => {
    const eve = await linkedByNumbers({ email: null, mobile: '41988887001' });
    await pressUndo(await undoUrlSentTo('41988887001'));
    expect(await unitsOf(eve)).toEqual([]);
  });

  test('unlinking first, a new e-mail or a new account on the old one are no way around', async () => {
    const eve = await linkedByNumbers();
    await eve.call(unlinkUnit, { params: { id: eve.unit.id } });
    await pressUndo(await undoUrlSentTo(eve.unit.holder.email));

    const email = `novo.${eve.email}`;
    await world.ctx.db.updateTable('users').set({ email }).where('id', '=', eve.id).execute();
    const again = await world.account({ email: eve.email, taxId: eve.taxId });
    for (const account of [eve, again]) {
      expect((await refusalOf(link(account, eve.unit.id))).code).toBe('link_undone');
    }
  });

  test('nor is deleting the account before the holder looks', async () => {
    const eve = await linkedByNumbers();
    const url = await undoUrlSentTo(eve.unit.holder.email);
    await eve.call(deleteAccount);
    const again = await world.account({ email: eve.email, taxId: eve.taxId });
    await link(again, eve.unit.id);
    const other = await strangerAt(world, eve);

    expect(await (await fetch(url)).text()).toContain('Um cadastro, já excluído,');
    expect(await (await pressUndo(url)).text()).toContain('Vínculo desfeito');
    expect([await unitsOf(again), await unitsOf(other)]).toMatchObject([[], [{}]]);
    expect((await refusalOf(link(again, eve.unit.id))).code).toBe('link_undone');
  });

  test('nor is moving a linked account to an e-mail that was barred before', async () => {
    const eve = await linkedByNumbers();
    await pressUndo(await undoUrlSentTo(eve.unit.holder.email));
    await eve.call(deleteAccount);
    const again = await strangerAt(world, eve);
    const { db } = world.ctx;
    await db.updateTable('users').set({ email: eve.email }).where('id', '=', again.id).execute();

    const url = await undoUrlSentTo(eve.unit.holder.email);
    expect(await (await fetch(url)).text()).toContain('Desfazer o vínculo');
    await pressUndo(url);
    expect(await unitsOf(again)).toEqual([]);
  });

  test('an undo from before bars were kept with it ends with its account', async () => {
    const eve = await linkedByNumbers();
    const url = await undoUrlSentTo(eve.unit.holder.email);
    await world.ctx.pool.query('update undo_tokens set bar_digests = default');
    await eve.call(deleteAccount);
    expect((await pressUndo(url)).status).toBe(404);
  });

  test('a holder who cannot be told, and has no bill to show yet, links unconfirmed', async () => {
    const [{ unit }, ana] = [await world.customer(), await world.account()];
    office.changeHolder(unit.id, { ...unit.holder, taxId: ana.taxId, email: 'não tem' });
    expect(await link(ana, unit.id)).toMatchObject({ confirmed: false });
  });

  test.each([
    ['is a mobile, with no SMS gateway', { email: null, mobile: '41988887004' }],
    ['is malformed', { email: 'ana arroba example.com' }],
  ])("where the contact on file %s, a bill's amount is asked instead", async (_case, onFile) => {
    const ana = await world.account();
    const { unit, bills } = world.unitOf(ana);
    ledger.update('unit', unit.id, { holder: { ...unit.holder, ...onFile } });
    ana.call = clientOf(await serveWithoutSms(world), ana.token);

    expect((await refusalOf(link(ana, unit.id))).code).toBe('bill_amount_needed');
    expect((await refusalOf(link(ana, unit.id, 1))).code).toBe('unit_not_found');
    expect(await unitsOf(ana)).toEqual([]);
    expect(await link(ana, unit.id, bills[0].amountCents)).toMatchObject({ confirmed: false });
  });

  test("its record cannot be traced to an e-mail without the server's key", async () => {
    const { id: userId, unit } = await linkedByNumbers();
    await pressUndo(await undoUrlSentTo(unit.holder.email));
    const undone = { userId, unitId: unit.id, contractId: unit.contractId };
    expect(await isBarred(world.ctx, undone)).toBe(true);
    expect(await isBarred({ ...world.ctx, settings: { signingKey: 'another' } }, undone)).toBe(
      false,
    );
  });

  test('it ends a link that was confirmed since, with its relatives', async () => {
    const eve = await linkedByNumbers();
    const { email } = eve.unit.holder;
    await askCode(eve, 'email');
    await confirm(eve, await world.codeSentTo(email));
    const relative = await relativeOf(world, eve);

    await pressUndo(await undoUrlSentTo(email));
    expect([...(await unitsOf(eve)), ...(await unitsOf(relative))]).toEqual([]);
  });

  test('it has no power over a later contract', async () => {
    const eve = await linkedByNumbers();
    const url = await undoUrlSentTo(eve.unit.holder.email);
    office.changeHolder(eve.unit.id, { ...eve.unit.holder, email: eve.email });
    await link(eve, eve.unit.id);

    await pressUndo(url);
    expect(await unitsOf(eve)).toHaveLength(1);
  });

  test('a mistyped link, or one 90 days old, says so and undoes nothing', async () => {
    const eve = await linkedByNumbers();
    const url = await undoUrlSentTo(eve.unit.holder.email);
    expect((await pressUndo(url.slice(0, -1))).status).toBe(404);
    world.clock.advance(90 * DAY_MS);
    expect(await (await pressUndo(url)).text()).toContain('Este link não vale mais');
    expect(await unitsOf(await world.signIn(eve))).toHaveLength(1);
  });
});

describe('the operator, with lift-bar,', () => {
  async function liftBar(unit, email) {
    const spies = [vi.spyOn(console, 'log'), vi.spyOn(console, 'error')];
    let said;
    for (const spy of spies) spy.mockImplementation((line) => (said = line));
    const code = await runAdmin(
      ['lift-bar', '--unit', unit, '--email', email],
      environmentOf(world),
    );
    for (const spy of spies) spy.mockRestore();
    return [code, said];
  }

  test('lets back a holder who undid their own link, and nobody else', async () => {
    const ana = await world.account();
    const { unit } = world.unitOf(ana);
    await link(ana, unit.id);
    await pressUndo(await undoUrlSentTo(ana.email));
    const eve = await strangerAt(world, { ...ana, unit });
    await pressUndo(await undoUrlSentTo(ana.email));
    // By the next day the unit has left the copy.
    world.clock.advance(DAY_MS);
    await world.ctx.background.runSchedules();

    expect(await liftBar(unit.id, ana.email.toUpperCase())).toEqual([
      0,
      `${ana.email} may link unit ${unit.id} again.`,
    ]);
    expect((await link(ana, unit.id)).id).toBe(unit.id);
    expect((await refusalOf(link(eve, unit.id))).code).toBe('link_undone');
  });

  test('is told why there was nothing to lift', async () => {
    const { email, unit } = await world.customer();
    const failure = (cause) => [1, expect.stringContaining(cause)];
    expect(await liftBar(unit.id, email)).toEqual(failure('is not barred'));
    expect(await liftBar('1', email)).toEqual(failure('has no unit 1'));
    expect(await liftBar(unit.id, `outra.${email}`)).toEqual(failure('No account'));
    expect(await liftBar(email, unit.id)).toEqual(failure('Usage'));
  });
});

describe('a link is confirmed', () => {
  test("when the account's own mobile is the one on file", async () => {
    const { unit, taxId } = await linkedByNumbers({ mobile: '41988887002' });
    const ana = await world.account({ taxId, mobile: '41988887002' });
    expect((await link(ana, unit.id)).confirmed).toBe(true);
  });

  test('when no e-mail or mobile is on file', async () => {
    expect(await isConfirmed(await linkedByNumbers({ email: null }))).toBe(true);
  });

  test.each([
    ['email', 'email'],
    ['sms', 'mobile'],
  ])('by a code sent by %s to the contact on file', async (channel, field) => {
    const ana = await linkedByNumbers({ mobile: '41988887003' });
    expect(await ana.call(listContactsOnFile, { params: { id: ana.unit.id } })).toEqual({
      contacts: [
        { channel: 'email', hint: 'c•••@example.com' },
        { channel: 'sms', hint: '(41) •••••-••03' },
      ],
    });

    await askCode(ana, channel);
    const code = await world.codeSentTo(ana.unit.holder[field]);
    const other = await strangerAt(world, ana);
    expect((await refusalOf(confirm(other, code))).code).toBe('wrong_code');
    expect(await isConfirmed(ana)).toBe(false);

    await confirm(ana, code);
    expect([await isConfirmed(ana), await isConfirmed(other)]).toEqual([true, false]);
  });

  test("once an agent files the account's own e-mail", async () => {
    const ana = await linkedByNumbers();
    const other = await strangerAt(world, ana);
    ledger.update('unit', ana.unit.id, { holder: { ...ana.unit.holder, email: ana.email } });
    await world.drain();
    expect([await isConfirmed(ana), await isConfirmed(other)]).toEqual([true, false]);
  });

  test('once the contact on file is erased, when no code could reach anyone', async () => {
    const ana = await linkedByNumbers();
    ledger.update('unit', ana.unit.id, { holder: { ...ana.unit.holder, email: null } });
    await world.drain();
    expect(await isConfirmed(ana)).toBe(true);
  });

  test('never by a channel that is not on file, nor for a relative', async () => {
    const [ana, relative] = [
      await linkedByNumbers(),
      await relativeOf(world, await world.customer()),
    ];
    expect((await refusalOf(askCode(ana, 'sms'))).code).toBe('no_contact_on_file');
    expect((await refusalOf(askCode(relative, 'email'))).code).toBe('holder_only');
  });
});
