import { randomUUID } from 'node:crypto';

import { wrongPassword } from '@minha-luz/core/api/sessions';
import { hash, verify } from '@node-rs/argon2';

import { countAttempt, type Counter, requireAttemptsLeft } from '../../access/rate-limit';
import type { Basics } from '../../context';
import { createGate } from '../../access/gate';
import type { User } from './users';

/** Half of Node's four worker threads, so that files and DNS never wait behind argon2. */
const HASHING = { atOnce: 2, waiting: 64 };

export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export interface Passwords {
  hash: (password: string) => Promise<string>;
  /** Gives the user if the password is theirs. Only a wrong one counts against `counters`. */
  check: (
    findUser: () => Promise<User | undefined>,
    password: string,
    counters: Counter[],
  ) => Promise<User>;
}

export async function createPasswords(ctx: Basics): Promise<Passwords> {
  const gate = createGate(HASHING);
  // Checked where there is no account or no password, so that the answer takes just as long.
  const decoy = await hashPassword(randomUUID());

  return {
    hash: (password) => gate(() => hashPassword(password)),

    // The queries are inside the gate too: a flood then holds few connections, and guesses that
    // arrive together cannot all pass the limits before the first is counted.
    check: (findUser, password, counters) =>
      gate(async () => {
        const [user] = await Promise.all([findUser(), requireAttemptsLeft(ctx, counters)]);
        const matches = await verify(user?.passwordHash ?? decoy, password);
        if (user && matches) return user;
        for (const counter of counters) await countAttempt(ctx, ...counter);
        throw wrongPassword();
      }),
  };
}
