import { emailInUse } from '@minha-luz/core/api/contact';
import { formatPhone } from '@minha-luz/core/formats/contact';

import type { Caller } from '../../access/sessions';
import type { Context } from '../../context';
import { type Db, isUniqueViolation } from '../../db/database';
import { securityMail } from '../accounts/security-mail';
import { lockUser, type User } from '../accounts/users';

type Change = Partial<Pick<User, 'email' | 'mobile' | 'unconfirmedMobile' | 'landline'>>;

/** Carriers give old numbers to new people, so a mobile belongs to whoever confirmed it last. */
async function releaseMobile(
  { profile, queueMail }: Context,
  trx: Db,
  mobile: string,
): Promise<void> {
  const former = await trx
    .updateTable('users')
    .set({ mobile: null })
    .where('mobile', '=', mobile)
    .returning('email')
    .executeTakeFirst();
  if (!former?.email) return;
  const text = `O celular ${formatPhone(mobile)} foi confirmado em outro cadastro do ${profile.app.name}, e por isso saiu do seu.`;
  await queueMail(
    trx,
    securityMail(profile, { to: former.email, subject: 'Seu celular saiu do cadastro', text }),
  );
}

async function tellOldContacts(
  { profile, queueMail, queueSms }: Context,
  trx: Db,
  before: User,
  after: User,
): Promise<void> {
  const { app, name, phones } = profile;
  if (after.email !== before.email) {
    const text = `O e-mail do seu cadastro no ${app.name} foi trocado, e este endereço não dá mais acesso a ele.`;
    await queueMail(
      trx,
      securityMail(profile, { to: before.email, subject: 'Seu e-mail foi alterado', text }),
    );
  }
  // A mobile is a way in that a new password does not close.
  if (after.mobile && after.mobile !== before.mobile) {
    const text = `O celular ${formatPhone(after.mobile)} foi confirmado no seu cadastro do ${app.name}, e agora dá acesso a ele por SMS. Você pode removê-lo em Dados de contato.`;
    await queueMail(
      trx,
      securityMail(profile, { to: before.email, subject: 'Novo celular no seu cadastro', text }),
    );
  }
  if (before.mobile && after.mobile !== before.mobile) {
    const text = `${name}: este celular saiu do seu cadastro no ${app.name}. Se não foi você, ligue para ${phones.service}.`;
    await queueSms?.(trx, { to: before.mobile, text });
  }
}

/** Changes the account's own details. An e-mail or a mobile in `change` must have been confirmed. */
export async function saveContact(ctx: Context, caller: Caller, change: Change): Promise<void> {
  try {
    await ctx.db.transaction().execute(async (trx) => {
      const before = await lockUser(trx, caller);
      if (change.mobile && change.mobile !== before.mobile)
        await releaseMobile(ctx, trx, change.mobile);
      await trx.updateTable('users').set(change).where('id', '=', before.id).execute();
      await tellOldContacts(ctx, trx, before, { ...before, ...change });
    });
  } catch (error) {
    throw change.email && isUniqueViolation(error) ? emailInUse() : error;
  }
}
