import { html, type SafeHtml } from '@remix-run/html-template';

import type { Message } from '../inbox';
import type { Stack } from '../stack';
import type { Panel } from './panel';

const SHOWN = 30;

/** In production the server serves the app too. Here the app has an address of its own. */
function targetOf(link: string, { server }: Stack): string {
  const { publicUrl, appOrigins } = server.ctx.settings;
  return link.startsWith(`${publicUrl}/p/`)
    ? link
    : link.replace(publicUrl, appOrigins?.[0] ?? publicUrl);
}

function renderMessage(
  stack: Stack,
  { channel, to, subject, text }: Message,
  age: number,
): SafeHtml {
  const linked = text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) =>
      index % 2 === 0 ? part : html`<a href="${targetOf(part, stack)}">${part}</a>`,
    );
  return html`<details ${age === 0 ? 'open' : ''}>
    <summary>${channel === 'sms' ? 'SMS' : subject} <small>to ${to}</small></summary>
    <pre>${linked}</pre>
  </details>`;
}

export const inboxPanel: Panel = {
  id: 'inbox',
  title: 'Mail and SMS',
  render: (stack) =>
    stack.inbox.messages.length === 0
      ? html`<p>Nothing has been sent yet.</p>`
      : html`${stack.inbox.messages
          .slice(-SHOWN)
          .reverse()
          .map((message, age) => renderMessage(stack, message, age))}`,
};
