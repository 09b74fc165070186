import { municipalityName, type Profile } from '@minha-luz/core/profile';
import { expectedBackAt, isOver } from '@minha-luz/core/rules/shutdowns';
import { formatInstant } from '@minha-luz/core/time/wall-clock';
import type { Shutdown, Unit } from '@minha-luz/core/utility/records';
import { html, type SafeHtml } from '@remix-run/html-template';

import { CURITIBA } from '../demo/profile';
import { action, type Panel } from './panel';
import { HOURS_AHEAD, shutdownControls, STORM_REACH, STORM_SIZE } from './shutdown-controls';

const SHOWN = 30;

function field(label: string, name: string, value: string | number): SafeHtml {
  return html`<label
    ><small>${label}</small><br /><input name="${name}" value="${value}"
  /></label>`;
}

function municipalityField(label: string, { municipalities }: Profile): SafeHtml {
  const options = municipalities.map(
    ({ id, name }) =>
      html`<option value="${id}" ${id === CURITIBA ? 'selected' : ''}>${name}</option>`,
  );
  return html`<label
    ><small>${label}</small><br /><select name="municipalityId">
      ${options}
    </select></label
  >`;
}

function form(path: string, ...parts: SafeHtml[]): SafeHtml {
  return html`<form method="post" action="/control${path}" style="align-items:end">${parts}</form>`;
}

function renderStart(profile: Profile): SafeHtml {
  return form(
    '/shutdowns',
    municipalityField('Municipality', profile),
    field('Areas, with commas', 'areas', 'Centro, Batel'),
    field('Affected units, with commas', 'unitIds', '123456'),
    field('Cause', 'cause', 'Árvore sobre a rede'),
    field('Units without power', 'unitsOut', 1284),
    field('Hours it lasts, if known', 'hours', 3),
    field('Hours ahead, if scheduled', 'hoursAhead', HOURS_AHEAD),
    html`<button name="kind" value="emergency">Start an emergency</button>`,
    html`<button name="kind" value="scheduled">Schedule</button>`,
  );
}

function renderStorm(profile: Profile): SafeHtml {
  return form(
    '/storm',
    municipalityField('Centre of the storm', profile),
    field('Outages', 'count', STORM_SIZE),
    field('Municipalities reached', 'reach', STORM_REACH),
    html`<button>Start a storm</button>`,
  );
}

function renderActions({
  id,
  status,
  cause,
  crewDispatchedAt,
  crewArrivedAt,
}: Shutdown): SafeHtml[] {
  const path = `/shutdowns/${id}`;
  if (status === 'planned') {
    return [action(`${path}/begin`, 'Begin now'), action(`${path}/cancel`, 'Cancel')];
  }
  const crewStep = action(`${path}/crew`, crewDispatchedAt ? 'Crew arrives' : 'Send a crew');
  return [
    form(`${path}/estimate`, field('Hours from now', 'hours', 2), html`<button>Estimate</button>`),
    form(`${path}/cause`, field('Cause', 'cause', cause ?? ''), html`<button>Set cause</button>`),
    html`<div>${crewArrivedAt ? '' : crewStep} ${action(`${path}/restore`, 'Restore')}</div>`,
  ];
}

function renderShutdown(profile: Profile, shutdown: Shutdown, affected: Unit[]): SafeHtml {
  const { id, kind, status, municipalityId, areas, start } = shutdown;
  const [from, to] = [start, expectedBackAt(shutdown)].map((instant) =>
    instant ? formatInstant(new Date(instant), profile.timeZone) : 'unknown',
  );
  return html`<details aria-label="${id}" ${affected.length > 0 ? 'open' : ''}>
    <summary>
      ${id} · ${kind} · <b>${status}</b> · ${municipalityName(profile, municipalityId)}
      <small>${areas.join(', ')}</small>
    </summary>
    <p>${from} to ${to} · units: ${affected.map((unit) => unit.id).join(', ') || 'none'}</p>
    ${renderActions(shutdown)}
  </details>`;
}

export const shutdownsPanel: Panel = {
  id: 'shutdowns',
  title: 'Shutdowns',
  controls: shutdownControls,

  render({ utility: { ledger }, server }) {
    const { profile } = server.ctx;
    const units = ledger.all('unit').filter(({ shutdownIds }) => shutdownIds.length > 0);
    const open = ledger
      .all('shutdown')
      .filter((shutdown) => !isOver(shutdown))
      .map((shutdown) => ({
        shutdown,
        affected: units.filter(({ shutdownIds }) => shutdownIds.includes(shutdown.id)),
      }))
      .reverse()
      .sort((a, b) => Math.sign(b.affected.length) - Math.sign(a.affected.length));
    const shown = open.slice(0, SHOWN);

    return html`<article>${renderStart(profile)}</article>
      <article>${renderStorm(profile)} ${action('/storm/end', 'Restore everything')}</article>
      <p>${shown.length} of ${open.length} open, those that affect demo units first.</p>
      ${shown.map(({ shutdown, affected }) => renderShutdown(profile, shutdown, affected))}`;
  },
};
