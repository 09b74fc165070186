import { blankOr, text } from '@minha-luz/core/formats/text';
import { isOpen } from '@minha-luz/core/rules/protocol-status';
import { formatInstant } from '@minha-luz/core/time/wall-clock';
import { ProtocolStatus } from '@minha-luz/core/utility/records';
import type { Attachment, ServiceRequest } from '@minha-luz/core/utility/requests';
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

function renderAttachment({ mediaType, base64 }: Attachment, name: string): SafeHtml {
  const file = `data:${mediaType};base64,${base64}`;
  const content = mediaType.startsWith('image/')
    ? html`<img src="${file}" alt="Attached photo" height="160" />`
    : 'Attached PDF';
  return html`<p><a download="${name}" href="${file}">${content}</a></p>`;
}

function renderRequest({ key, customer, details, attachment }: ServiceRequest): SafeHtml {
  const facts = Object.entries({ from: customer.email, ...details })
    .filter(([name]) => name !== 'type')
    .map(([name, value]) => `${name}: ${JSON.stringify(value)}`);
  return html`<p><small>${facts.join(' · ')}</small></p>
    ${attachment && renderAttachment(attachment, key)}`;
}

function renderMoves({ protocolNumber, details }: ServiceRequest): SafeHtml {
  const finish =
    details.type === 'ombudsman'
      ? html`<button name="status" value="done">Answer</button>`
      : html`<button name="status" value="done" formnovalidate>Finish</button>`;
  return html`<form method="post" action="/control/protocols/${protocolNumber}">
    <input name="note" required aria-label="Answer or reason" placeholder="Answer or reason" />
    <button name="status" value="in_progress" formnovalidate>Start</button>
    ${finish}
    <button name="status" value="rejected">Reject</button>
  </form>`;
}

function renderProtocol(ledger: Ledger, request: ServiceRequest, timeZone: string): SafeHtml {
  const { protocolNumber: number, unitId, deadline, details } = request;
  const { status = 'open', events = [] } = ledger.find('protocol', number) ?? {};
  const facts = [
    details.type,
    status,
    unitId && `unit ${unitId}`,
    deadline && `due ${formatInstant(new Date(deadline), timeZone)}`,
  ];
  return html`<article aria-label="${number}">
    <b>${number}</b> · ${facts.filter(Boolean).join(' · ')}
    ${ledger.requestsOf(number).map(renderRequest)}
    ${events.map((event) => event.note && html`<p>${event.status}: ${event.note}</p>`)}
    ${isOpen({ status }) ? renderMoves(request) : null}
  </article>`;
}

export const protocolsPanel: Panel = {
  id: 'protocols',
  title: 'Protocols',

  render({ utility: { ledger }, server: { ctx } }) {
    const latest = ledger.state.requests.slice(-SHOWN).reverse();
    if (latest.length === 0) return html`<p>No request has reached the utility yet.</p>`;
    const oneOfEach = new Map(latest.map((request) => [request.protocolNumber, request]));
    return html`<p>
        <small>Finishing a reconnection or a payment notice turns the power back on.</small>
      </p>
      ${[...oneOfEach.values()].map((request) => renderProtocol(ledger, request, ctx.profile.timeZone))}`;
  },

  controls(add) {
    add('/protocols/:number', Move, ({ number, status, note }, { utility }) =>
      utility.office.moveProtocol(number, status, note),
    );
  },
};
