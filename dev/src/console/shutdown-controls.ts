import { MunicipalityId } from '@minha-luz/core/formats/ids';
import { TypedDecimal } from '@minha-luz/core/formats/numbers';
import { blankOr, text } from '@minha-luz/core/formats/text';
import { nearestFirst } from '@minha-luz/core/rules/distance';
import { addMs, HOUR_MS, Instant } from '@minha-luz/core/time/days';
import { Shutdown } from '@minha-luz/core/utility/records';
import * as v from 'valibot';

import { CURITIBA } from '../demo/profile';
import type { Stack } from '../stack';
import { startStorm } from '../utility/storm';
import type { AddControl } from './panel';

export const STORM_SIZE = 300;
export const STORM_REACH = 80;
export const HOURS_AHEAD = 48;
const PLANNED_HOURS = 4;

/** A number from a script, or from a form's field, which may be blank. */
function amount(min: number, max: number): v.GenericSchema<unknown, number | null> {
  const within = v.nullable(v.pipe(v.number(), v.minValue(min), v.maxValue(max)));
  return v.optional(v.pipe(v.union([v.number(), blankOr(TypedDecimal)]), within), null);
}

/** A list from a script, or a form's text with commas. */
const List = v.union([
  v.array(v.string()),
  v.pipe(
    v.string(),
    v.transform((typed) => typed.split(',').flatMap((part) => part.trim() || [])),
  ),
]);

const Start = v.object({
  kind: Shutdown.entries.kind,
  municipalityId: MunicipalityId,
  areas: v.pipe(List, Shutdown.entries.areas),
  cause: v.optional(blankOr(text(200)), null),
  unitIds: v.optional(List, []),
  unitsOut: amount(0, 10_000_000),
  start: v.optional(Instant),
  hoursAhead: amount(0, 1000),
  /** How long a scheduled shutdown lasts, or an emergency's estimate. */
  hours: amount(0, 1000),
});

const Storm = v.object({
  municipalityId: v.optional(MunicipalityId, CURITIBA),
  count: amount(1, 5000),
  /** How many municipalities it reaches. */
  reach: amount(1, 1000),
});

const ById = v.object({ id: v.string() });
const Estimate = v.object({ ...ById.entries, hours: amount(0, 1000) });
const Cause = v.object({ ...ById.entries, cause: blankOr(text(200)) });

function start(input: v.InferOutput<typeof Start>, { utility, server }: Stack): Shutdown {
  const { kind, municipalityId, areas, cause, unitIds, hours } = input;
  // Looked up first, so that a mistyped unit leaves no shutdown behind.
  for (const id of unitIds) utility.ledger.get('unit', id);

  const scheduled = kind === 'scheduled';
  const hoursAhead = scheduled ? (input.hoursAhead ?? HOURS_AHEAD) : 0;
  const startsAt = new Date(input.start ?? addMs(server.ctx.now(), hoursAhead * HOUR_MS));
  const endsAt = addMs(startsAt, (hours ?? PLANNED_HOURS) * HOUR_MS);
  const times = { start: startsAt.toISOString(), end: scheduled ? endsAt.toISOString() : null };
  const unitsOut = Math.round(input.unitsOut ?? Math.max(1, unitIds.length));

  const fields = { kind, municipalityId, areas, cause, unitsOut, ...times };
  const shutdown = utility.grid.open(fields, unitIds);
  return scheduled || hours === null ? shutdown : utility.grid.estimate(shutdown.id, endsAt);
}

function storm(input: v.InferOutput<typeof Storm>, { utility, server: { ctx } }: Stack): object {
  const { municipalities } = ctx.profile;
  const centre = municipalities.find(({ id }) => id === input.municipalityId);
  if (!centre) throw Object.assign(new Error('No such municipality'), { statusCode: 404 });

  const path = nearestFirst(municipalities, centre).slice(0, input.reach ?? STORM_REACH);
  const outages = startStorm(utility.grid, path, input.count ?? STORM_SIZE, ctx.now());
  return { ids: outages.map(({ id }) => id) };
}

function restoreAll({ utility: { ledger, grid } }: Stack): object {
  const active = ledger.all('shutdown').filter(({ status }) => status === 'active');
  return { ids: active.map(({ id }) => grid.move(id, 'restored').id) };
}

export function shutdownControls(add: AddControl): void {
  add('/shutdowns', Start, start);
  add('/shutdowns/:id/begin', ById, ({ id }, { utility }) => utility.grid.begin(id));
  add('/shutdowns/:id/crew', ById, ({ id }, { utility }) => utility.grid.advanceCrew(id));
  add('/shutdowns/:id/restore', ById, ({ id }, { utility }) => utility.grid.move(id, 'restored'));
  add('/shutdowns/:id/cancel', ById, ({ id }, { utility }) => utility.grid.move(id, 'cancelled'));
  add('/shutdowns/:id/cause', Cause, ({ id, cause }, { utility }) =>
    utility.ledger.update('shutdown', id, { cause }),
  );
  add('/shutdowns/:id/estimate', Estimate, ({ id, hours }, { utility, server }) =>
    utility.grid.estimate(id, addMs(server.ctx.now(), (hours ?? PLANNED_HOURS) * HOUR_MS)),
  );
  add('/storm', Storm, storm);
  add('/storm/end', v.object({}), (_input, stack) => restoreAll(stack));
}
