import {
  alreadyHasAccess,
  INVITATION_DAYS,
  MAX_RELATIVES_A_UNIT,
  type SentInvitation,
  tooManyRelatives,
} from '@minha-luz/core/api/family';
import { notFound } from '@minha-luz/core/api/refusals';
import { municipalityName } from '@minha-luz/core/profile';
import { addMs, DAY_MS } from '@minha-luz/core/time/days';

import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import type { Caller } from '../../access/sessions';
import { requireUnit, type UnitAccess } from '../../access/units';
import type { Basics, Context } from '../../context';
import { type Mail, signedText } from '../../gateways/mailer';
import { changeAccess } from '../units/queries';
import { findOtherPeople } from './people';
import { readUser } from '../accounts/users';

const FROM_ACCOUNT: RateLimit = { name: 'invitation-from', max: 50, windowMs: DAY_MS };
const TO_SAME_PERSON: RateLimit = { name: 'invitation-again', max: 3, windowMs: DAY_MS };

export async function findSentInvitations(
  { db, now }: Basics,
  unitId: string,
): Promise<SentInvitation[]> {
  const invitations = await db
    .selectFrom('invitations')
    .select(['id', 'email', 'expiresAt'])
    .where('unitId', '=', unitId)
    .where('expiresAt', '>', now())
    .orderBy('email')
    .execute();
  return invitations.map((sent) => ({ ...sent, expiresAt: sent.expiresAt.toISOString() }));
}

/** It names no street, in case the address was mistyped, and reads the same for everyone. */
function invitationMail(ctx: Context, access: UnitAccess, from: string, to: string): Mail {
  const { profile, settings } = ctx;
  const city = municipalityName(profile, access.municipalityId);
  return {
    to,
    subject: `Convite para acompanhar uma unidade no ${profile.app.name}`,
    text: signedText(profile, [
      `${from} convidou você para acompanhar a luz de um imóvel em ${city}.`,
      'Você poderá ver as contas, copiar os códigos de pagamento, avisar da falta de luz e receber os avisos.',
      `Para aceitar ou recusar, entre no ${profile.app.name} com este e-mail, ou crie o seu cadastro com ele e com o seu próprio CPF:\n${settings.publicUrl}`,
      `O convite vale por ${INVITATION_DAYS} dias. Se não conhece quem convidou, ignore esta mensagem.`,
    ]),
  };
}

async function requireRoomFor(ctx: Basics, holder: UnitAccess, email: string): Promise<void> {
  const people = await findOtherPeople(ctx.db, holder);
  if (people.some((person) => person.email === email)) throw alreadyHasAccess();

  const relatives = people.filter(({ role }) => role === 'relative');
  const invitations = await findSentInvitations(ctx, holder.unitId);
  const others = [...relatives, ...invitations].filter((other) => other.email !== email);
  if (others.length >= MAX_RELATIVES_A_UNIT) throw tooManyRelatives();
}

/** Nothing here looks for the invited person's account, so nothing can tell if there is one. */
export function invite(ctx: Context, caller: Caller, unitId: string, email: string): Promise<void> {
  return changeAccess(ctx.db, unitId, async (db) => {
    const holder = await requireUnit(db, caller, unitId, 'confirmedHolder');
    const inviter = await readUser(db, caller);
    if (inviter.email === email) throw alreadyHasAccess();
    await requireRoomFor({ ...ctx, db }, holder, email);
    await spendAttempt({ ...ctx, db }, FROM_ACCOUNT, inviter.id);
    await spendAttempt({ ...ctx, db }, TO_SAME_PERSON, `${unitId}/${email}`);

    const terms = { invitedBy: inviter.id, expiresAt: addMs(ctx.now(), INVITATION_DAYS * DAY_MS) };
    await db
      .insertInto('invitations')
      .values({ unitId, email, ...terms })
      .onConflict((conflict) => conflict.columns(['unitId', 'email']).doUpdateSet(terms))
      .execute();
    await ctx.queueMail(db, invitationMail(ctx, holder, inviter.email, email));
  });
}

export async function takeBack(
  { db }: Basics,
  unitId: string,
  invitationId: string,
): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where('id', '=', invitationId)
    .where('unitId', '=', unitId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound());
}

export async function forgetExpiredInvitations({ db, now }: Basics): Promise<void> {
  await db.deleteFrom('invitations').where('expiresAt', '<=', now()).execute();
}
