import { describe, expect, test } from 'vitest';

import { noticeSteps } from '../support/notice-steps';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { clock } = world;
const { office } = world.utility;
const { typesOf, listed, seen, withPhone } = noticeSteps(world);

describe('the overdue reminder', () => {
  async function withBillDue(dueDate, payableUntil = null) {
    const ana = await withPhone();
    const bill = await seen(
      office.ledger.update('bill', ana.bills[0].id, { dueDate, payableUntil, payment: null }),
    );
    return { ...ana, bill };
  }

  async function runWorkerAt(instant) {
    clock.set(instant);
    await world.ctx.background.runSchedules();
  }

  test('comes once on the third day, by daylight, however many workers run', async () => {
    const ana = await withBillDue('2027-01-20');
    await runWorkerAt('2027-01-22T20:00:00-03:00');
    await runWorkerAt('2027-01-23T00:02:00-03:00');
    expect(await ana.poll()).toEqual([]);

    clock.set('2027-01-23T08:02:00-03:00');
    const workers = [world.server, await world.addServer()];
    await Promise.all([...workers, ...workers].map(({ ctx }) => ctx.background.runSchedules()));
    expect(await ana.poll()).toMatchObject([
      { data: { type: 'overdue', unitId: ana.unit.id, billId: ana.bill.id } },
    ]);

    for (const day of ['01-24', '03-01', '03-02']) await runWorkerAt(`2027-${day}T12:00:00-03:00`);
    expect(await ana.poll()).toEqual([]);
  });

  test('comes on the fourth day if the server was down on the third, unless it was paid', async () => {
    const [ana, bia] = [await withBillDue('2027-01-20'), await withBillDue('2027-01-20')];
    await seen(office.payBill(bia.bill.id));
    await runWorkerAt('2027-01-24T09:00:00-03:00');
    expect(typesOf(await ana.poll())).toEqual(['overdue']);
    expect(await listed(bia)).not.toContainEqual(
      expect.objectContaining({ data: expect.objectContaining({ type: 'overdue' }) }),
    );
  });

  test('waits while a bill due on a long weekend can still be paid on time', async () => {
    const ana = await withBillDue('2027-02-06', '2027-02-10');
    await runWorkerAt('2027-02-10T12:00:00-03:00');
    expect(await ana.poll()).toEqual([]);
    await runWorkerAt('2027-02-11T12:00:00-03:00');
    expect(typesOf(await ana.poll())).toEqual(['overdue']);
  });

  test('never comes for a bill that is too small to collect', async () => {
    const [byTime, byFeed] = [await withBillDue('2027-01-20'), await withBillDue('2027-01-20')];
    for (const { bill } of [byTime, byFeed]) {
      const noCode = { barcode: null, pixCode: null, noCodeReason: 'too_small' };
      await seen(office.ledger.update('bill', bill.id, noCode));
    }
    await seen(office.makeOverdue(byFeed.bill.id, 3));
    await runWorkerAt('2027-01-23T12:00:00-03:00');
    expect([await byTime.poll(), await byFeed.poll()]).toEqual([[], []]);
  });

  test('and the cut notice follow their toggle, and lapse once there is no debt', async () => {
    const customers = [
      await withPhone(),
      await withPhone({}, { overdueReminder: false }),
      await withPhone(),
    ];
    for (const { bills, unit } of customers) {
      office.makeOverdue(bills[0].id, 3);
      await seen(office.sendCutNotice(unit.id));
    }
    const [ana, quiet, payer] = customers;
    office.payBill(payer.bills[0].id);
    await seen(office.reconnect(payer.unit.id));

    expect(typesOf(await ana.poll())).toEqual(['overdue', 'cutNotice']);
    expect([await quiet.poll(), await payer.poll()]).toEqual([[], []]);
  });
});
