import type { Recipient } from '@minha-luz/core/api/codes';
import { signInRequired } from '@minha-luz/core/api/refusals';
import type { NotNull, Selectable } from 'kysely';

import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';

/** An account that has not been deleted. */
export type User = Selectable<Tables['users']> & { email: string };

export function findUser(db: Db, by: Recipient | { id: string }): Promise<User | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((where) => where.and(by))
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirst();
}

export async function readUser(db: Db, { userId }: { userId: string }): Promise<User> {
  const user = await findUser(db, { id: userId });
  if (!user) throw signInRequired();
  return user;
}

/** Reads the account, and keeps other changes to it waiting until the transaction ends. */
export async function lockUser(trx: Db, caller: { userId: string }): Promise<User> {
  await trx.selectFrom('users').select('id').where('id', '=', caller.userId).forUpdate().execute();
  return readUser(trx, caller);
}
