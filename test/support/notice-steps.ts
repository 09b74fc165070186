import { listNotices } from '@minha-luz/core/api/notices';
import { addMs, HOUR_MS } from '@minha-luz/core/time/days';
import { CURITIBA } from '@minha-luz/dev/demo/profile';

import { deviceOf } from './devices';
import type { World } from './world';

/** The steps that tests of notices are told in. */
export function noticeSteps(world: World) {
  const { clock } = world;
  const { grid } = world.utility;

  const inHours = (hours) => addMs(clock.now(), hours * HOUR_MS);
  const typesOf = (messages) => messages.map(({ data }) => data.type);
  const listed = async ({ call }) => (await call(listNotices, { query: {} })).messages;

  /** Lets the server see a change at the utility. */
  async function seen(change) {
    await world.drain();
    return change;
  }

  const outage = (unitIds = [], fields = {}) =>
    seen(
      grid.open(
        { kind: 'emergency', municipalityId: CURITIBA, areas: ['Batel'], ...fields },
        unitIds,
      ),
    );

  async function withPhone(options = {}, toggles = {}) {
    const customer = await world.customer(options);
    return { ...customer, ...(await deviceOf(customer, toggles)) };
  }

  return { inHours, typesOf, listed, seen, outage, withPhone };
}
