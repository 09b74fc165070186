import { createClient } from '@minha-luz/core/http/client';
import { Refusal } from '@minha-luz/core/http/refusal';

/** The typed client over real HTTP. It checks each answer against its route, and throws refusals. */
export function clientOf(serverUrl: string, token?: string) {
  return createClient(async ({ route, target, headers, body }, read) =>
    read(
      await fetch(`${serverUrl}/api${target}`, {
        method: route.method,
        headers: token ? { ...headers, authorization: `Bearer ${token}` } : headers,
        body,
      }),
    ),
  );
}

/** The refusal that a call ends in, as `{ status, code, ...data }`. A call that succeeds throws. */
export async function refusalOf(call: Promise<unknown>) {
  const outcome = await call.catch((error) => error);
  if (outcome instanceof Refusal)
    return { status: outcome.status, code: outcome.code, ...outcome.data };
  throw outcome instanceof Error ? outcome : new Error(`Not refused: ${JSON.stringify(outcome)}`);
}
