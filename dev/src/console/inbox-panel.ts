import { html, type SafeHtml } from '@remix-run/html-template';

import type { Message } from '../inbox';
import type { Panel } from './panel';

const SHOWN = 30;

function renderMessage({ channel, to, subject, text }: Message, age: number): SafeHtml {
  const linked = text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 === 0 ? part : html`<a href="${part}">${part}</a>`));
  return html`<details ${age === 0 ? 'open' : ''}>
    <summary>${channel === 'sms' ? 'SMS' : subject} <small>to ${to}</small></summary>
    <pre>${linked}</pre>
  </details>`;
}

export const inboxPanel: Panel = {
  id: 'inbox',
  title: 'Mail and SMS',
  render: ({ inbox: { messages } }) =>
    messages.length === 0
      ? html`<p>Nothing has been sent yet.</p>`
      : html`${messages.slice(-SHOWN).reverse().map(renderMessage)}`,
};
