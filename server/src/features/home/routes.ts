import { getHome } from '@minha-luz/core/api/home';

import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { createReadHome } from './read-home';

export function registerHome(api: Api, ctx: Context): void {
  const readHome = createReadHome(ctx);

  api.handleInOneStatement(getHome, ({ claims }) => readHome(claims));
}
