import { utilityContract } from '@minha-luz/core/utility/contract';

import type { Context } from '../../context';
import { type Api, API_PREFIX } from '../../http/api';
import { openApiDocument } from '../../http/openapi';

export function registerOperations(api: Api, { profile }: Context): void {
  let apiDocument: object | undefined;
  let utilityDocument: object | undefined;

  api.fastify.get(
    `${API_PREFIX}/openapi.json`,
    () => (apiDocument ??= openApiDocument(profile.app.name, API_PREFIX, api.routes)),
  );
  api.fastify.get(
    `${API_PREFIX}/utility-openapi.json`,
    () =>
      (utilityDocument ??= openApiDocument(
        'Utility contract',
        '/',
        Object.values(utilityContract),
      )),
  );
}
