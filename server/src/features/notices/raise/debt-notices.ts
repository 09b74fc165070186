import { isReminderDue, REMINDER_AFTER_DAYS } from '@minha-luz/core/rules/notice-timing';
import { addDays } from '@minha-luz/core/time/days';
import type { Bill } from '@minha-luz/core/utility/records';
import { sql } from 'kysely';

import type { Context } from '../../../context';
import type { Transitions } from '../../../copy/store-changes';
import { anyOf, type Db } from '../../../db/database';
import { AWAITS_PAYMENT } from '../../bills/queries';
import { isQuietHour } from '../alerts/quiet-hours';
import { type Draft, topicOf } from '../notice';
import { storeNotices } from '../queries';

const PAGE_SIZE = 1000;

/** Marks the bills as reminded of, and gives a reminder for each that was not yet. */
async function claimReminders(trx: Db, bills: Bill[]): Promise<Draft[]> {
  if (bills.length === 0) return [];
  const unpaid = trx
    .selectFrom('bills')
    .select('id')
    .where('id', '=', anyOf(bills.map(({ id }) => id)))
    .where(AWAITS_PAYMENT);
  const claimed = await trx
    .insertInto('remindedBills')
    .expression(unpaid)
    .onConflict((conflict) => conflict.doNothing())
    .returning('billId')
    .execute();
  const claimedIds = new Set(claimed.map(({ billId }) => billId));
  return bills
    .filter(({ id }) => claimedIds.has(id))
    .map(({ id, unitId, contractId, amountCents, dueDate }) => ({
      topic: topicOf.unit(unitId, contractId),
      key: `overdue/${id}`,
      facts: { kind: 'overdue', billId: id, amountCents, dueDate },
    }));
}

export async function debtDrafts(trx: Db, changed: Transitions, today: string): Promise<Draft[]> {
  const madeDue = changed.bills.flatMap(({ before, after }) =>
    before && after && isReminderDue(after, today) && !isReminderDue(before, today) ? after : [],
  );
  const cutNotices = changed.units.flatMap(({ before, after }): Draft | [] => {
    if (!before || !after?.cutNoticeDate || after.cutNoticeDate === before.cutNoticeDate) return [];
    return {
      topic: topicOf.unit(after.id, after.contractId),
      key: `cutNotice/${after.id}/${after.cutNoticeDate}`,
      facts: { kind: 'cutNotice', unitId: after.id, cutDate: after.cutNoticeDate },
    };
  });
  return [...(await claimReminders(trx, madeDue)), ...cutNotices];
}

async function readUnreminded(db: Db, dueBy: string, after: Bill | undefined): Promise<Bill[]> {
  const { rows } = await sql<{ record: Bill }>`
    select record from bills
    where ${AWAITS_PAYMENT} and due_date <= ${dueBy}
      and (due_date, id) > (${after?.dueDate ?? ''}, ${after?.id ?? ''})
      and not exists (select from reminded_bills where bill_id = bills.id)
    order by due_date, id limit ${PAGE_SIZE}`.execute(db);
  return rows.map(({ record }) => record);
}

/** For the bills that time alone has made due for their reminder. */
export async function remindOfOverdueBills(ctx: Context): Promise<void> {
  if (isQuietHour(ctx)) return;

  const { db, copy, now } = ctx;
  const day = ctx.today();
  let page: Bill[] = [];
  do {
    page = await readUnreminded(db, addDays(day, -REMINDER_AFTER_DAYS), page.at(-1));
    const due = page.filter((bill) => isReminderDue(bill, day));
    await copy.write(async (trx) => storeNotices(trx, await claimReminders(trx, due), now()));
  } while (page.length === PAGE_SIZE);
}
