import formbody from '@fastify/formbody';
import { HTML, renderPage } from '@minha-luz/server/http/page';
import { html } from '@remix-run/html-template';
import Fastify, { type FastifyError, type FastifyRequest } from 'fastify';
import * as v from 'valibot';

import type { Sink } from '../inbox';
import type { Stack } from '../stack';
import { availabilityPanel } from './availability-panel';
import { inboxPanel } from './inbox-panel';
import type { AddControl } from './panel';
import { protocolsPanel } from './protocols-panel';
import { shutdownsPanel } from './shutdowns-panel';
import { unitsPanel } from './units-panel';

const PANELS = [availabilityPanel, inboxPanel, protocolsPanel, shutdownsPanel, unitsPanel];

// prettier-ignore
const STYLE = html`<style>
body{max-width:60rem}form{display:inline-flex;flex-wrap:wrap;gap:8px;margin:4px 8px 4px 0}
nav{position:sticky;top:0;display:flex;flex-wrap:wrap;gap:0 16px;padding:8px 0;background:var(--bg)}section{scroll-margin-top:4rem}
button,input,select{min-height:36px;border-radius:8px}button{background:var(--tint);color:var(--brand)}
article,details{border-top:1px solid var(--bg);padding:8px 0}summary{cursor:pointer}pre{white-space:pre-wrap}
</style>`;

export interface Demo {
  stack: () => Stack;
  reset: () => Promise<void>;
}

function renderConsole(stack: Stack): string {
  const links = PANELS.map(({ id, title }) => html`<a href="#${id}">${title}</a>`);
  const sections = PANELS.map(
    ({ id, title, render }) =>
      html`<section id="${id}">
        <h2>${title}</h2>
        ${render(stack)}
      </section>`,
  );
  const content = html`${STYLE}
    <nav><a href="/">Refresh</a>${links}</nav>
    ${sections}`;
  return renderPage(stack.server.ctx.profile, 'Dev console', content);
}

function renderRefusal(stack: Stack, reason: string): string {
  const content = html`<section>
    <pre>${reason}</pre>
    <a href="/">Back to the console</a>
  </section>`;
  return renderPage(stack.server.ctx.profile, 'That did not work', content);
}

function wantsPage({ headers }: FastifyRequest): boolean {
  return headers.accept?.includes('text/html') ?? false;
}

/** The console has no sign-in, so another site's page must not be able to read or drive it. */
function isOwnPage({ hostname, host, headers: { origin } }: FastifyRequest): boolean {
  return ['localhost', '127.0.0.1'].includes(hostname) && (!origin || origin === `http://${host}`);
}

/** The page where whoever tries the demo plays the back-office agent. It is on loopback only. */
export async function startConsole(demo: Demo, port: number): Promise<Sink> {
  const fastify = Fastify({ forceCloseConnections: true });
  await fastify.register(formbody);
  fastify.addHook('onRequest', (request, reply, done) => {
    if (isOwnPage(request)) done();
    else void reply.code(403).send('The console answers only its own page.');
  });

  fastify.setErrorHandler<FastifyError>(({ statusCode = 500, message }, request, reply) =>
    wantsPage(request)
      ? reply.code(statusCode).type(HTML).send(renderRefusal(demo.stack(), message))
      : reply.code(statusCode).send({ error: message }),
  );

  fastify.get('/', (_request, reply) => reply.type(HTML).send(renderConsole(demo.stack())));
  fastify.get('/control/messages', () => ({ messages: demo.stack().inbox.messages }));

  const controlOf =
    (panelId: string): AddControl =>
    (path, schema, act) => {
      fastify.post(`/control${path}`, async (request, reply) => {
        const input = v.safeParse(schema, Object.assign({}, request.body, request.params));
        if (!input.success)
          throw Object.assign(new Error(v.summarize(input.issues)), { statusCode: 400 });
        const result = await act(input.output, demo.stack());
        return wantsPage(request) ? reply.redirect(`/#${panelId}`, 303) : result;
      });
    };
  for (const { id, controls } of PANELS) controls?.(controlOf(id));
  controlOf(availabilityPanel.id)('/reset', v.object({}), async () => {
    await demo.reset();
    return { today: demo.stack().server.ctx.today() };
  });

  return { url: await fastify.listen({ host: 'localhost', port }), stop: () => fastify.close() };
}
