import { blankOr, text } from '@minha-luz/core/formats/text';
import { ProtocolStatus } from '@minha-luz/core/utility/records';
import type { ServiceRequest } from '@minha-luz/core/utility/requests';
import { html, type SafeHtml } from '@remix-run/html-template';
import * as v from 'valibot';

import type { Ledger } from '../utility/ledger';
import type { Panel } from './panel';

const SHOWN = 30;

const Move = v.pipe(
  v.object({
    number: v.string(),
    status: ProtocolStatus,
    note: v.optional(blankOr(text(10_000)), null),
  }),
  v.check(
    ({ status, note }) => status !== 'rejected' || note !== null,
    'A rejection needs its reason',
  ),
);

function renderRequest({ details, attachment }: ServiceRequest): SafeHtml {
  const facts = Object.entries(details).map(([name, value]) => `${name}: ${JSON.stringify(value)}`);
  const file = attachment && `data:${attachment.mediaType};base64,${attachment.base64}`;
  return html`<p>
    <small>${facts.join(' · ')}</small> ${file && html`<a download href="${file}">Attachment</a>`}
  </p>`;
}

function renderProtocol(ledger: Ledger, number: string): SafeHtml {
  const requests = ledger.requestsOf(number);
  const status = ledger.find('protocol', number)?.status ?? 'open';
  return html`<article aria-label="${number}">
    <b>${number}</b> · ${status} · unit ${requests[0]?.unitId ?? 'none'}
    ${requests.map(renderRequest)}
    <form method="post" action="/control/protocols/${number}">
      <input name="note" aria-label="Answer or reason" placeholder="Answer or reason" />
      <button name="status" value="in_progress">Start</button>
      <button name="status" value="done">Finish</button>
      <button name="status" value="rejected">Reject</button>
    </form>
  </article>`;
}

export const protocolsPanel: Panel = {
  id: 'protocols',
  title: 'Protocols',

  render({ utility: { ledger } }) {
    const latest = ledger.state.requests.slice(-SHOWN).reverse();
    const numbers = [...new Set(latest.map(({ protocolNumber }) => protocolNumber))];
    if (numbers.length === 0) return html`<p>No request has reached the utility yet.</p>`;
    return html`${numbers.map((number) => renderProtocol(ledger, number))}`;
  },

  controls(add) {
    add('/protocols/:number', Move, ({ number, status, note }, { utility }) =>
      utility.office.moveProtocol(number, status, note),
    );
  },
};
