import type { MunicipalityTotal } from '@minha-luz/core/api/shutdowns';
import { formatInteger } from '@minha-luz/core/formats/numbers';
import { type Municipality, municipalityName, type Profile } from '@minha-luz/core/profile';
import { briefAreas, expectedBackAt, sumUnitsOut } from '@minha-luz/core/rules/shutdowns';
import { unbreakable } from '@minha-luz/core/formats/unbreakable';
import { formatInstant } from '@minha-luz/core/time/wall-clock';
import type { Shutdown } from '@minha-luz/core/utility/records';
import { html, type SafeHtml } from '@remix-run/html-template';

import type { ListedShutdown } from './queries';

export const OUTAGE_PAGE = '/p/falta-de-luz';

/** What is left of 14 kB by the page's frame, its other parts and the response's headers. */
const MAX_LIST_BYTES = 9500;
const MAX_LINKS = 50;

function countUnits(count: number): string {
  return `${formatInteger(count)} ${count === 1 ? 'unidade' : 'unidades'}`;
}

function linkTo({ id, name }: Pick<Municipality, 'id' | 'name'>): SafeHtml {
  return html`<a href="${OUTAGE_PAGE}/${id}">${name}</a>`;
}

// prettier-ignore
function section(heading: string, lines: (SafeHtml | string)[]): SafeHtml {
  return html`<section><h2>${heading}</h2>${lines.map((line) => html`<p>${line}</p>`)}</section>`;
}

export function renderEmergencyPhone({ phones: { emergency } }: Profile): SafeHtml {
  const call = html`<a href="tel:${emergency.replace(/\D/g, '')}">${unbreakable(emergency)}</a>`;
  return html`<p>
    <b class="danger">Fio caído? Afaste-se.</b> Emergência e falta de luz: ${call}
  </p>`;
}

export function renderSearch(typed: string): SafeHtml {
  return html`<section>
    <form action="${OUTAGE_PAGE}">
      <h2><label for="cidade">Procure um município</label></h2>
      <input id="cidade" name="cidade" value="${typed}" size="12" maxlength="80" required />
      <button>Buscar</button>
    </form>
  </section>`;
}

export function renderMatches(profile: Profile, matches: Municipality[]): SafeHtml {
  return matches.length === 0
    ? section('Nada encontrado', [`A ${profile.name} não atende um município com esse nome.`])
    : section('Escolha o município', matches.slice(0, MAX_LINKS).map(linkTo));
}

export function renderTotals(profile: Profile, totals: MunicipalityTotal[]): SafeHtml {
  if (totals.length === 0) return section('Nenhuma falta de luz conhecida agora', []);
  const lines = totals.slice(0, MAX_LINKS).map(({ municipalityId: id, unitsOut }) => {
    return html`${linkTo({ id, name: municipalityName(profile, id) })} · ${countUnits(unitsOut)}`;
  });
  const rest = totals.length > MAX_LINKS ? ['Há outros municípios afetados. Use a busca.'] : [];
  return section(`${countUnits(sumUnitsOut(totals))} sem luz agora`, [...lines, ...rest]);
}

function headline(shutdown: Shutdown, when: (instant: string) => string): string {
  const { status, start, end } = shutdown;
  const backAt = expectedBackAt(shutdown);
  return {
    active: backAt ? `Sem luz. Previsão: ${when(backAt)}` : 'Sem luz. Ainda sem previsão',
    planned: `Vai faltar luz: ${when(start)}${end ? ` até ${when(end)}` : ''}`,
    restored: `Energia restabelecida${end ? ` em ${when(end)}` : ''}`,
    cancelled: 'Cancelado',
  }[status];
}

function renderShutdown({ timeZone }: Profile, shutdown: Shutdown): SafeHtml {
  const { kind, status, start, cause, unitsOut } = shutdown;
  const when = (instant: string): string => formatInstant(new Date(instant), timeZone);
  const { named, others } = briefAreas(shutdown);
  const answer = headline(shutdown, when);
  const facts = [
    kind === 'scheduled' ? 'Programado' : 'Emergência',
    status !== 'planned' && `Início: ${when(start)}`,
    cause,
    unitsOut > 0 && countUnits(unitsOut),
  ];
  return section(others > 0 ? `${named} e mais ${others}` : named || 'Área em apuração', [
    status === 'active' ? html`<b class="danger">${answer}</b>` : answer,
    html`<small>${facts.filter(Boolean).join(' · ')}</small>`,
  ]);
}

/** As many as fit, and a link to the rest. */
export function renderShutdowns(profile: Profile, listed: ListedShutdown[]): SafeHtml {
  if (listed.length === 0) {
    return section('Nenhum desligamento conhecido', ['Se você está sem luz, ligue e avise.']);
  }
  const shown: SafeHtml[] = [];
  let bytes = 0;
  let lastCursor = '';
  for (const { shutdown, cursor } of listed) {
    const entry = renderShutdown(profile, shutdown);
    bytes += Buffer.byteLength(String(entry));
    if (bytes > MAX_LIST_BYTES) {
      return html`${shown}
        <p><a href="?depois=${lastCursor}">Ver mais desligamentos</a></p>`;
    }
    shown.push(entry);
    lastCursor = cursor;
  }
  return html`${shown}`;
}
