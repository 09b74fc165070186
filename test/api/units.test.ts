import { randomUUID } from 'node:crypto';

import { reportOutage } from '@minha-luz/core/api/outages';
import { listProtocols } from '@minha-luz/core/api/protocols';
import { linkUnit, renameUnit, unlinkUnit } from '@minha-luz/core/api/units';
import { HOUR_MS } from '@minha-luz/core/time/days';
import { describe, expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import {
  guessUnitsUnder,
  invitationsOf,
  invite,
  link,
  miss,
  NOT_FOUND,
  relativeOf,
  unitsOf,
} from '../support/units';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger, office } = world.utility;

const unlink = ({ call, unit }) => call(unlinkUnit, { params: { id: unit.id } });

async function holderWithoutLink() {
  const ana = await world.account();
  return { ...ana, ...world.unitOf(ana, { billing: { unpaid: 1 } }) };
}

describe('linking', () => {
  test('a holder links a unit, sees its bills at once, and later its payment', async () => {
    const ana = await holderWithoutLink();
    const { id, address } = ana.unit;
    expect(await link(ana, id)).toMatchObject({ id, address, role: 'holder', confirmed: true });
    expect(await unitsOf(ana)).toMatchObject([{ id, unpaidBills: [{ id: ana.bills[0].id }] }]);

    office.payBill(ana.bills[0].id);
    await world.drain();
    expect(await unitsOf(ana)).toMatchObject([{ id, unpaidBills: [] }]);
  });

  test('the 15-digit number and a CNPJ with letters are taken as they are printed', async () => {
    const firm = await world.account({ taxId: '12ABC34501DE35' });
    const { unit } = world.unitOf(firm, { unit: { id: '1347925802810' } });
    const body = { unitId: '0.013.479.258.028-10', taxId: '12.abc.345/01de-35' };
    expect((await firm.call(linkUnit, { body })).id).toBe(unit.id);
  });

  test("the typed, the account's and the holder's tax numbers must all agree", async () => {
    const [ana, bia] = [await holderWithoutLink(), await world.account()];
    const attempts = [{ ...ana, taxId: bia.taxId }, { ...bia, taxId: ana.taxId }, bia];
    for (const attempt of attempts) {
      expect(await refusalOf(link(attempt, ana.unit.id))).toEqual(NOT_FOUND);
    }
    expect([...(await unitsOf(ana)), ...(await unitsOf(bia))]).toEqual([]);
  });

  test('linking twenty times at once makes one link and tells the holder once', async () => {
    const ana = await holderWithoutLink();
    await Promise.all(Array.from({ length: 20 }, () => link(ana, ana.unit.id)));
    await world.drain();
    expect(await unitsOf(ana)).toHaveLength(1);
    expect(world.inbox.to(ana.email)).toHaveLength(1);
  });

  test('after ten misses even the right number waits for the hour to pass', async () => {
    const ana = await holderWithoutLink();
    await miss(ana, 10);
    expect(await refusalOf(link(ana, ana.unit.id))).toMatchObject({ retryAfterSeconds: 3600 });
    world.clock.advance(HOUR_MS);
    expect((await link(ana, ana.unit.id)).id).toBe(ana.unit.id);
  });

  test('after thirty misses under one tax number, no answer tells the right unit from a wrong one', async () => {
    const { taxId, unit, bills } = await holderWithoutLink();
    await guessUnitsUnder(world, taxId);
    const eve = await world.account({ taxId });

    const [newest, , , tooOld] = bills.map(({ amountCents }) => amountCents);
    const neighbour = await holderWithoutLink();
    for (const unitId of ['1', unit.id]) {
      const asked = await refusalOf(link(eve, unitId));
      expect(asked).toEqual({ status: 403, code: 'bill_amount_needed' });
    }
    for (const [unitId, cents] of [
      ['1', newest],
      [unit.id, newest + 1],
      [unit.id, tooOld],
      [neighbour.unit.id, neighbour.bills[0].amountCents],
    ]) {
      expect(await refusalOf(link(eve, unitId, cents))).toEqual(NOT_FOUND);
    }
  });

  test("strangers' misses never lock a holder out: the contact on file or a bill's amount links", async () => {
    const ana = await holderWithoutLink();
    const { id } = ana.unit;
    await guessUnitsUnder(world, ana.taxId);

    expect(await link(ana, id)).toMatchObject({ id, confirmed: true });
    const withNewEmail = await world.account({ taxId: ana.taxId });
    const linked = await link(withNewEmail, id, ana.bills[2].amountCents);
    expect(linked).toMatchObject({ id, confirmed: false });
  });

  test('a landlord who is asked for the amount of each unit does not run out of attempts', async () => {
    const firm = await world.account();
    await guessUnitsUnder(world, firm.taxId);
    for (let count = 0; count < 11; count++) {
      const { unit, bills } = world.unitOf({ ...firm, email: null });
      expect(await refusalOf(link(firm, unit.id))).toMatchObject({ code: 'bill_amount_needed' });
      await link(firm, unit.id, bills[0].amountCents);
    }
    expect(await unitsOf(firm)).toHaveLength(11);
  });

  test("a link that is proved gives none of an account's misses back", async () => {
    const firm = await world.account();
    const [known, other] = [world.unitOf(firm), world.unitOf(firm)];
    await guessUnitsUnder(world, firm.taxId);
    const eve = await world.account({ taxId: firm.taxId });
    const guess = async (cents) => (await refusalOf(link(eve, other.unit.id, cents))).code;

    for (let cents = 1; cents <= 9; cents++) await guess(cents);
    await link(eve, known.unit.id, known.bills[0].amountCents);
    expect([await guess(10), await guess(11)]).toEqual(['unit_not_found', 'rate_limited']);
  });

  test('the last three bills are those that the app lists first, also after a reissue', async () => {
    const { taxId, unit, bills } = await holderWithoutLink();
    ledger.update('bill', bills[9].id, { dueDate: '2027-06-01' });
    await guessUnitsUnder(world, taxId);
    const ana = await world.account({ taxId });
    expect((await link(ana, unit.id, bills[2].amountCents)).id).toBe(unit.id);
  });

  test('neither successes nor a utility that is down count as misses', async () => {
    const ana = await holderWithoutLink();
    for (let count = 0; count < 11; count++) {
      const { id } = world.unitOf(ana).unit;
      world.utility.availability = 'down';
      expect(await refusalOf(link(ana, id))).toEqual({ status: 503, code: 'utility_unavailable' });
      world.utility.availability = 'up';
      await link(ana, id);
    }
    expect(await unitsOf(ana)).toHaveLength(11);
  });

  test('linking and unlinking writes to the holder five times a day at most', async () => {
    const ana = await holderWithoutLink();
    for (let count = 0; count < 5; count++) {
      await link(ana, ana.unit.id);
      await unlink(ana);
    }
    expect(await refusalOf(link(ana, ana.unit.id))).toMatchObject({ code: 'rate_limited' });
  });
});

test('a nickname is tidied, private, limited, and removed by leaving it blank', async () => {
  const ana = await world.customer();
  const bia = await relativeOf(world, ana);
  const rename = ({ call }, nickname) =>
    call(renameUnit, { params: { id: ana.unit.id }, body: { nickname } });

  await rename(bia, ' Casa\u0000 da\nmãe ');
  expect(await unitsOf(bia)).toMatchObject([{ nickname: 'Casa da mãe' }]);
  expect(await unitsOf(ana)).toMatchObject([{ nickname: null }]);
  expect((await refusalOf(rename(bia, 'a'.repeat(31)))).fields).toEqual([
    { field: 'nickname', code: 'too_long' },
  ]);
  expect((await refusalOf(rename(await world.account(), 'Minha'))).status).toBe(404);

  await rename(bia, ' ');
  expect(await unitsOf(bia)).toMatchObject([{ nickname: null }]);
});

test("a change of holder ends the old links, and neither holder sees the other's", async () => {
  const ana = await world.customer({ billing: { unpaid: 2 } });
  const [relative, guest] = [await relativeOf(world, ana), await world.account()];
  await invite(ana, guest.email);
  const params = { id: ana.unit.id };
  const report = async ({ call }) =>
    (await call(reportOutage, { params, body: { requestId: randomUUID(), kind: 'house' } }))
      .protocol.number;
  const protocolsOf = async ({ call }) =>
    (await call(listProtocols, { query: {} })).protocols.map(({ number }) => number);
  const anasProtocol = await report(ana);

  const bia = await world.account();
  const { contractId } = office.changeHolder(params.id, { ...ana.unit.holder, taxId: bia.taxId });
  const biasBill = ledger.put('bill', { ...ana.bills[0], id: `new-${params.id}`, contractId });
  await world.drain();

  expect([...(await unitsOf(ana)), ...(await unitsOf(relative))]).toEqual([]);
  expect(await invitationsOf(guest)).toEqual([]);
  expect(await refusalOf(link(ana, params.id))).toEqual(NOT_FOUND);

  await link(bia, params.id);
  const biasProtocol = await report(bia);
  expect(await unitsOf(bia)).toMatchObject([{ unpaidBills: [{ id: biasBill.id }] }]);
  expect(biasProtocol).not.toBe(anasProtocol);
  expect(await protocolsOf(ana)).toEqual([anasProtocol]);
  expect(await protocolsOf(bia)).toEqual([biasProtocol]);
});

test('the copy of a unit that nobody links is dropped, and made anew by the next link', async () => {
  const [ana, bia] = [await world.customer({ billing: { unpaid: 2 } }), await world.customer()];
  const rowsOf = async ({ unit }) => {
    const count = async (table, column) =>
      (await world.ctx.db.selectFrom(table).where(column, '=', unit.id).execute()).length;
    return [
      await count('watchedUnits', 'id'),
      await count('units', 'id'),
      await count('bills', 'unitId'),
    ];
  };
  await unlink(ana);
  await world.ctx.background.runSchedules();
  expect(await rowsOf(ana), 'a link may be under way').toEqual([1, 1, ana.bills.length]);

  world.clock.advance(HOUR_MS);
  await world.ctx.background.runSchedules();
  office.payBill(ana.bills[1].id);
  await world.drain();
  expect(await rowsOf(ana)).toEqual([0, 0, 0]);
  expect(await rowsOf(bia)).toEqual([1, 1, bia.bills.length]);

  await link(ana, ana.unit.id);
  expect(await unitsOf(ana)).toMatchObject([{ unpaidBills: [{ id: ana.bills[0].id }] }]);
});
