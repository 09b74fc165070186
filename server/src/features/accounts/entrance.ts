import { type SignedIn, wrongPassword } from '@minha-luz/core/api/sessions';

import { countAttempt } from '../../access/rate-limit';
import type { Context } from '../../context';
import { createGate, type Gate } from '../../access/gate';
import { SHORT_CODES_FOR_NETWORK } from './limits';
import { createPasswords, type Passwords } from './passwords';
import { lockUser, type User } from './users';

const CODE_WORK = { atOnce: 3, waiting: 200 };

/** The context, with the bounds that keep a flood of sign-ins from starving outage reports. */
export interface Entrance extends Context {
  passwords: Passwords;
  /** For the database work on visitors' codes. */
  codeGate: Gate;
}

/** Someone who has just proved that an account is theirs. */
export interface Admitted {
  user: User;
  newAccount: boolean;
}

export async function createEntrance(ctx: Context): Promise<Entrance> {
  return { ...ctx, passwords: await createPasswords(ctx), codeGate: createGate(CODE_WORK) };
}

export async function needsLongCode(ctx: Context, network: string): Promise<boolean> {
  return !(await countAttempt(ctx, SHORT_CODES_FOR_NETWORK, network)).allowed;
}

export function openSession(
  { db, sessions }: Context,
  { user, newAccount }: Admitted,
  deviceName: string | undefined,
): Promise<SignedIn> {
  return db.transaction().execute(async (trx) => {
    // A thief who keeps signing in would otherwise slip past the change that was to end it.
    const { passwordHash } = await lockUser(trx, { userId: user.id });
    if (passwordHash !== user.passwordHash) throw wrongPassword();
    return { token: await sessions.open(user, deviceName ?? null, trx), newAccount };
  });
}
