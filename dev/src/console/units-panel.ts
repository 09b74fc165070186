import { formatMoney } from '@minha-luz/core/formats/numbers';
import { billStatus } from '@minha-luz/core/rules/bill-status';
import { formatDay } from '@minha-luz/core/time/days';
import type { Bill, Unit } from '@minha-luz/core/utility/records';
import { html, type SafeHtml } from '@remix-run/html-template';
import * as v from 'valibot';

import type { BackOffice } from '../utility/back-office';
import { action, type Panel } from './panel';

const NEW_HOLDER = {
  name: 'João Pereira',
  taxId: '01234567890',
  email: null,
  mobile: null,
  landline: null,
};

const ById = v.object({ id: v.string() });
const Cut = v.object({ id: v.string(), reason: v.picklist(['debt', 'safety']) });

function renderBill(bill: Bill, today: string): SafeHtml {
  return html`<article aria-label="${bill.id}">
    <p>
      ${formatMoney(bill.amountCents)}, due ${formatDay(bill.dueDate)}:
      <b>${billStatus(bill, today)}</b> <small>${bill.id}</small>
    </p>
    ${action(`/bills/${bill.id}/pay`, 'Mark paid')}
    ${action(`/bills/${bill.id}/overdue`, 'Make three days overdue')}
  </article>`;
}

function renderUnit(office: BackOffice, { id, holder, supplyStatus }: Unit): SafeHtml {
  const unpaid = office.ledger.billsOf(id).filter(({ payment }) => !payment);
  return html`<details>
    <summary>
      ${id} · ${supplyStatus} · ${unpaid.length} unpaid <small>${holder.name}</small>
    </summary>
    ${action(`/units/${id}/cut-notice`, 'Send a cut notice')}
    ${action(`/units/${id}/cut`, 'Cut for debt', { reason: 'debt' })}
    ${action(`/units/${id}/cut`, 'Cut for safety', { reason: 'safety' })}
    ${action(`/units/${id}/reconnect`, 'Reconnect')}
    ${action(`/units/${id}/new-holder`, 'Change the holder')}
    ${unpaid.map((bill) => renderBill(bill, office.today()))}
  </details>`;
}

export const unitsPanel: Panel = {
  id: 'units',
  title: 'Units and bills',

  render: ({ utility: { ledger, office } }) =>
    html`${ledger.all('unit').map((unit) => renderUnit(office, unit))}`,

  controls(add) {
    add('/bills/:id/pay', ById, ({ id }, { utility }) => utility.office.payBill(id));
    add('/bills/:id/overdue', ById, ({ id }, { utility }) => utility.office.makeOverdue(id, 3));
    add('/units/:id/cut-notice', ById, ({ id }, { utility }) => utility.office.sendCutNotice(id));
    add('/units/:id/cut', Cut, ({ id, reason }, { utility }) => utility.office.cut(id, reason));
    add('/units/:id/reconnect', ById, ({ id }, { utility }) => utility.office.reconnect(id));
    add('/units/:id/new-holder', ById, ({ id }, { utility }) =>
      utility.office.changeHolder(id, NEW_HOLDER),
    );
  },
};
