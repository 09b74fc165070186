import type { Context } from '../context';
import type { Outgoing } from './outbox';

export async function turnAway({ db, now }: Context, request: Outgoing): Promise<void> {
  await db
    .updateTable('requests')
    .set({ turnedAwayAt: now() })
    .where('userId', '=', request.userId)
    .where('requestId', '=', request.requestId)
    .execute();
}

/**
 * Gives each request a call of its own. One that fails is turned away, which puts it last in a line
 * that is read by `turnedAwayAt`. Only if they all fail does the step fail, and its loop pause.
 */
export async function takeTurns(
  ctx: Context,
  requests: Outgoing[],
  attempt: (request: Outgoing) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  await Promise.all(
    requests.map((request) =>
      attempt(request).catch((error: unknown) => {
        failures.push(error);
        return turnAway(ctx, request);
      }),
    ),
  );
  if (failures.length > 0 && failures.length === requests.length) throw failures[0];
}
