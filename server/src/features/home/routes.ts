import { getHome } from '@minha-luz/core/api/home';

import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { createReadHomeUnits } from './read-home';

export function registerHome(api: Api, ctx: Context): void {
  const readHomeUnits = createReadHomeUnits(ctx);

  api.handleInOneStatement(getHome, async ({ claims }) => ({
    units: await readHomeUnits(claims),
    outdatedSince: await ctx.copy.outdatedSince(),
  }));
}
