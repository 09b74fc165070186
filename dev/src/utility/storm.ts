import type { Municipality } from '@minha-luz/core/profile';
import { addMs, MINUTE_MS } from '@minha-luz/core/time/days';
import type { Shutdown } from '@minha-luz/core/utility/records';

import type { Grid } from './grid';

const DISTRICTS = [
  'Centro',
  'Vila Nova',
  'Jardim América',
  'São Cristóvão',
  'Boa Vista',
  'Santa Cruz',
  'Parque Industrial',
];
const STREETS = ['R. Paraná', 'Av. Brasil', 'R. Tiradentes', 'R. das Flores', 'R. Rui Barbosa'];
const CAUSES = ['Árvore sobre a rede', 'Descarga atmosférica', 'Cabo rompido pelo vento', null];

function inTurn<Item>(items: readonly Item[], turn: number): Item {
  return items[turn % items.length] as Item;
}

/**
 * Opens `count` outages along `path`, thickest at its beginning. As in a real storm, some have no
 * known cause and some no estimate.
 */
export function startStorm(
  grid: Grid,
  path: readonly Pick<Municipality, 'id'>[],
  count: number,
  now: Date,
): Shutdown[] {
  return Array.from({ length: count }, (_, turn) => {
    const estimate = {
      restoreAt: addMs(now, (90 + (turn % 20) * 30) * MINUTE_MS).toISOString(),
      updatedAt: now.toISOString(),
      previousRestoreAt: null,
    };
    return grid.open({
      kind: 'emergency',
      municipalityId: inTurn(path, Math.floor((turn / count) ** 3 * path.length)).id,
      areas: [inTurn(DISTRICTS, turn), inTurn(STREETS, turn)],
      start: addMs(now, -(turn % 10) * MINUTE_MS).toISOString(),
      cause: inTurn(CAUSES, turn),
      unitsOut: 12 + ((turn * 137) % 900),
      estimate: turn % 3 === 0 ? null : estimate,
    });
  });
}
