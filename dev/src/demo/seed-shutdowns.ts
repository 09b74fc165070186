import { addMs, HOUR_MS } from '@minha-luz/core/time/days';

import type { Stack } from '../stack';
import { LONDRINA } from './profile';

export function seedShutdowns({ utility: { grid }, server: { ctx } }: Stack): void {
  const { id } = grid.open(
    {
      kind: 'emergency',
      municipalityId: LONDRINA,
      areas: ['Centro', 'Vila Brasil'],
      cause: 'Árvore sobre a rede',
      unitsOut: 1284,
    },
    ['300001'],
  );
  grid.estimate(id, addMs(ctx.now(), 3 * HOUR_MS));
}
