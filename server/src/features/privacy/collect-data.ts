import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { User } from '../accounts/users';
import { topicOf } from '../notices/notice';
import { findProtocols } from '../protocols/queries';

type Query = (db: Db, user: User) => { execute: () => Promise<object[]> };

const OWN_ROWS = {
  sessions: (db, { id }) =>
    db
      .selectFrom('sessions')
      .select(['deviceName', 'createdAt', 'lastUsedAt'])
      .where('userId', '=', id),
  unitLinks: (db, { id }) =>
    db
      .selectFrom('unitLinks')
      .select(['unitId', 'role', 'confirmed', 'nickname', 'linkedAt'])
      .where('userId', '=', id),
  invitations: (db, { id, email }) => {
    const invitations = db.selectFrom('invitations').select(['unitId', 'email', 'expiresAt']);
    const ownUnits = db.selectFrom('unitLinks').select('unitId').where('userId', '=', id);
    const sent = invitations.where('unitId', 'in', ownUnits).where('invitedBy', '=', id);
    return sent.union(invitations.where('email', '=', email));
  },
  deviceTokens: (db, { id }) =>
    db
      .selectFrom('sessions')
      .innerJoin('deviceTokens', 'sessionId', 'sessions.id')
      .select(['deviceName', 'platform', 'language', 'seenAt'])
      .select(['regionalOutage', 'overdueReminder', 'protocolUpdates'])
      .where('sessions.userId', '=', id),
  alertOptOuts: (db, { id }) =>
    db.selectFrom('alertOptOuts').select('lane').where('userId', '=', id),
  shutdownFollows: (db, { id }) =>
    db.selectFrom('shutdownFollows').select(['shutdownId', 'followedAt']).where('userId', '=', id),
  notices: (db, { id }) =>
    db.selectFrom('notices').select(['facts', 'createdAt']).where('topic', '=', topicOf.user(id)),
} satisfies Partial<Record<keyof Tables, Query>>;

/** All that is kept about an account, without its secrets. */
export async function collectData(db: Db, user: User): Promise<object> {
  const { email, taxId, mobile, unconfirmedMobile, landline, createdAt } = user;
  const data: Record<string, object> = {
    account: { email, taxId, mobile: mobile ?? unconfirmedMobile, landline, createdAt },
    protocols: await findProtocols(db, user.id, {}),
  };
  for (const [table, query] of Object.entries(OWN_ROWS)) {
    data[table] = await query(db, user).execute();
  }
  return data;
}
