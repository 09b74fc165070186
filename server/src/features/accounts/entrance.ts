import { type SignedIn, wrongPassword } from '@minha-luz/core/api/sessions';

import { countAttempt } from '../../access/rate-limit';
import type { Context } from '../../context';
import { createGate, type Gate } from '../../access/gate';
import { SHORT_CODES_FOR_NETWORK } from './limits';
import { createPasswords, type Passwords } from './passwords';
import type { User } from './users';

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

export async function openSession(
  { sessions }: Context,
  { user, newAccount }: Admitted,
  deviceName: string | undefined,
): Promise<SignedIn> {
  const token = await sessions.open(user, deviceName ?? null);
  if (!token) throw wrongPassword();
  return { token, newAccount };
}
