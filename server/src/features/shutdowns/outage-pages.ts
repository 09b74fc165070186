import { text } from '@minha-luz/core/formats/text';
import { ShutdownCursor } from '@minha-luz/core/api/shutdowns';
import type { Municipality } from '@minha-luz/core/profile';
import { createNameSearch } from '@minha-luz/core/rules/name-search';
import { formatInstant } from '@minha-luz/core/time/wall-clock';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import type { Context } from '../../context';
import { HTML, renderPage } from '../../http/page';
import type { PublicCache } from '../../http/public-cache';
import { SHED_LAST } from '../../http/shed-load';
import {
  OUTAGE_PAGE,
  renderEmergencyPhone,
  renderMatches,
  renderSearch,
  renderShutdowns,
  renderTotals,
} from './outage-page-parts';
import { findShutdowns, findTotals } from './queries';

const TITLE = 'Falta de luz';

/** More than can fit a page, so whatever is left over shows that there is a next one. */
const SHUTDOWNS_READ = 150;

// A page has nowhere to put a refusal, so a mangled link leads to its beginning.
const PageQuery = v.object({
  cidade: v.fallback(text(80), ''),
  depois: v.fallback(ShutdownCursor, ''),
});

/** Pages for one bar of signal and no app: each fits the first round trip of a connection. */
export function serveOutagePages(fastify: FastifyInstance, ctx: Context, cache: PublicCache): void {
  const { profile, db, copy, now } = ctx;
  const search = createNameSearch(profile.municipalities, ({ name }) => name);

  function page(title: string, ...parts: SafeHtml[]): string {
    return renderPage(profile, title, html`${renderEmergencyPhone(profile)}${parts}`);
  }

  async function renderAge(): Promise<SafeHtml> {
    const currentAt = new Date((await copy.outdatedSince()) ?? now());
    return html`<p><small>Atualizado em ${formatInstant(currentAt, profile.timeZone)}</small></p>`;
  }

  async function areaPage(): Promise<string> {
    const totals = renderTotals(profile, await findTotals(db));
    return page(TITLE, renderSearch(''), totals, await renderAge());
  }

  async function municipalityPage({ id, name }: Municipality, cursor: string): Promise<string> {
    const listed = await findShutdowns(ctx, {
      municipalityIds: [id],
      cursor,
      limit: SHUTDOWNS_READ,
    });
    const shutdowns = renderShutdowns(profile, listed);
    return page(`${TITLE} em ${name}`, await renderAge(), shutdowns, renderSearch(''));
  }

  fastify.get(OUTAGE_PAGE, SHED_LAST, (request, reply) => {
    const { cidade: typed } = v.parse(PageQuery, request.query);
    if (typed === '') return cache.send(reply, OUTAGE_PAGE, HTML, areaPage);

    const matches = search(typed);
    const [only] = matches;
    if (only && matches.length === 1) return reply.redirect(`${OUTAGE_PAGE}/${only.id}`);
    return reply.type(HTML).send(page(TITLE, renderSearch(typed), renderMatches(profile, matches)));
  });

  fastify.get<{ Params: { id: string } }>(`${OUTAGE_PAGE}/:id`, SHED_LAST, (request, reply) => {
    const municipality = profile.municipalities.find(({ id }) => id === request.params.id);
    if (!municipality) return reply.redirect(OUTAGE_PAGE);

    const { depois: cursor } = v.parse(PageQuery, request.query);
    const key = `${OUTAGE_PAGE}/${municipality.id}/${cursor}`;
    return cache.send(reply, key, HTML, () => municipalityPage(municipality, cursor));
  });
}
