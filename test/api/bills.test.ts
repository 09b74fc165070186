import { exportBills, getBillPdf, listBills } from '@minha-luz/core/api/bills';
import { describe, expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger, office } = world.utility;

const billsOf = async ({ call }, { id }) => (await call(listBills, { params: { id } })).bills;
const csvOf = async ({ call }) => Buffer.from(await call(exportBills)).toString();

describe("a unit's bills", () => {
  test('are listed newest first while the utility is down, each with its PDF', async () => {
    const ana = await world.customer({ billing: { unpaid: 2 } });
    world.utility.availability = 'down';
    const bills = await billsOf(ana, ana.unit);
    expect(bills).toMatchObject(ana.bills);
    expect(bills.slice(0, 3).map(({ status }) => status)).toEqual(['open', 'overdue', 'paid']);

    const pdf = await fetch(bills[0].pdfUrl, { headers: { authorization: `Bearer ${ana.token}` } });
    expect(await pdf.text()).toMatch(/^%PDF-/);
    expect((await fetch(bills[0].pdfUrl)).status).toBe(401);
  });

  test("turn overdue at the distributor's midnight", async () => {
    const ana = await world.customer({ unit: { dueDay: 20 } });
    world.clock.set('2027-01-21T02:59:59Z');
    expect((await billsOf(ana, ana.unit))[0]).toMatchObject({
      dueDate: '2027-01-20',
      status: 'open',
    });
    world.clock.set('2027-01-21T03:00:00Z');
    expect((await billsOf(ana, ana.unit))[0].status).toBe('overdue');
  });

  test('go back two years, and further only for a debt', async () => {
    const ana = await world.customer({ billing: { kwh: Array(40).fill(100) } });
    const debt = ledger.update('bill', ana.bills[39].id, { payment: null });
    await world.drain();
    expect(await billsOf(ana, ana.unit)).toMatchObject([...ana.bills.slice(0, 25), debt]);
  });

  test('are shown to an invited relative, and to no stranger', async () => {
    const [ana, bia, son] = [await world.customer(), await world.customer(), await world.account()];
    await world.link(son, ana.unit, { role: 'relative' });
    expect(await billsOf(son, ana.unit)).toHaveLength(13);

    expect(await refusalOf(billsOf(bia, ana.unit))).toMatchObject({ status: 404 });
    for (const { id } of [ana.unit, bia.unit]) {
      const asking = bia.call(getBillPdf, { params: { id, billId: ana.bills[0].id } });
      expect(await refusalOf(asking)).toMatchObject({ status: 404 });
    }
  });

  test("stay with their contract: after a change of holder, neither sees the other's", async () => {
    const [ana, bia] = [await world.customer(), await world.account()];
    const unit = office.changeHolder(ana.unit.id, { ...ana.unit.holder, taxId: bia.taxId });
    const own = ledger.put('bill', {
      ...ana.bills[0],
      id: `${unit.id}-new`,
      contractId: unit.contractId,
    });
    await world.drain();
    await world.link(bia, unit);

    expect(await billsOf(bia, unit)).toMatchObject([own]);
    expect((await csvOf(bia)).trim().split('\r\n')).toHaveLength(2);
    const oldPdf = bia.call(getBillPdf, { params: { id: unit.id, billId: ana.bills[0].id } });
    expect(await refusalOf(oldPdf)).toMatchObject({ status: 404 });
    expect(await refusalOf(billsOf(ana, unit))).toMatchObject({ status: 404 });
    expect(await csvOf(ana)).not.toContain(unit.id);
  });
});

describe('the spreadsheet', () => {
  test("has every unit's bills as a Brazilian Excel reads them", async () => {
    const ana = await world.customer({ link: { nickname: 'Sítio; "fundos"' } });
    await world.link(ana, world.unitOf(ana).unit);
    const rows = (await csvOf(ana)).split('\r\n');

    const unit = `${ana.unit.id};"Sítio; ""fundos""";R. XV de Novembro, 700;Curitiba`;
    expect(rows.slice(0, 3)).toEqual([
      expect.stringMatching(/^\ufeffUnidade;Apelido;Endereço;Município;Referência;Vencimento;/),
      `${unit};12/2026;10/01/2027;249,50;Em aberto;234;32;0,80000;Amarela;;;`,
      `${unit};11/2026;10/12/2026;200,38;Paga;190;29;0,80000;Verde;09/12/2026;200,38;Banco`,
    ]);
    expect(rows.filter(Boolean)).toHaveLength(1 + 2 * 13);
  });

  test.each([
    ['001347925802810', '0.013.479.258.028-10'],
    ['0045', 'UC 0045'],
    ['12E5', 'UC 12E5'],
  ])('keeps unit %s from being read as a number', async (id, cell) => {
    expect(await csvOf(await world.customer({ unit: { id } }))).toContain(`\r\n${cell};`);
  });

  test.each(['=1+1', '+55 41', '-2+3', '@SOMA(A1)', '=1+1\nfundos'])(
    'keeps the nickname %j from becoming a formula',
    async (nickname) => {
      expect(await csvOf(await world.customer({ link: { nickname } }))).toContain(
        `;"'${nickname}";`,
      );
    },
  );

  test('can be asked for twenty times an hour', async () => {
    const ana = await world.account();
    await Promise.all(Array.from({ length: 20 }, () => csvOf(ana)));
    expect(await refusalOf(csvOf(ana))).toMatchObject({ code: 'rate_limited' });
  });
});
