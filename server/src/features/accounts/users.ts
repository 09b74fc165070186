import type { Recipient } from '@minha-luz/core/api/codes';
import { signInRequired } from '@minha-luz/core/api/refusals';
import type { NotNull, Selectable, SelectQueryBuilder } from 'kysely';

import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';

/** An account that has not been deleted. */
export type User = Selectable<Tables['users']> & { email: string };

function selectUser(
  db: Db,
  by: Recipient | { id: string },
): SelectQueryBuilder<Tables, 'users', User> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((where) => where.and(by))
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>();
}

export function findUser(db: Db, by: Recipient): Promise<User | undefined> {
  return selectUser(db, by).executeTakeFirst();
}

export function readUser(db: Db, { userId: id }: { userId: string }): Promise<User> {
  return selectUser(db, { id }).executeTakeFirstOrThrow(() => signInRequired());
}

/** Reads the account, and keeps other changes to it waiting until the transaction ends. */
export function lockUser(trx: Db, { userId: id }: { userId: string }): Promise<User> {
  return selectUser(trx, { id })
    .forUpdate()
    .executeTakeFirstOrThrow(() => signInRequired());
}
