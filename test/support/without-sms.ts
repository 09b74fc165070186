import { buildServer } from '@minha-luz/server/build-server';
import { onTestFinished } from 'vitest';

import type { World } from './world';

/** The address of one more server on the world's database, which has no SMS gateway. */
export async function serveWithoutSms({ ctx }: World) {
  const server = await buildServer({ ...ctx, sms: undefined });
  onTestFinished(server.close);
  return server.api.fastify.listen({ host: '127.0.0.1', port: 0 });
}
