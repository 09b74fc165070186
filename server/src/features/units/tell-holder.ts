import { municipalityName } from '@minha-luz/core/profile';
import { formatInstant } from '@minha-luz/core/time/wall-clock';
import type { Unit } from '@minha-luz/core/utility/records';

import type { Context } from '../../context';
import { contactsOnFile, emailHint } from './contact-on-file';
import type { User } from '../accounts/users';
import { signedText } from '../../gateways/mailer';
import { issueUndoUrl, UNDO_DAYS } from './undo-link';

function mailText({ profile, now }: Context, account: User, unit: Unit, undoUrl: string): string {
  const facts = [
    `Unidade: ${unit.id}`,
    `Endereço: ${unit.address}, ${municipalityName(profile, unit.municipalityId)}`,
    `Vinculada por: ${emailHint(account.email)}`,
    `Quando: ${formatInstant(now(), profile.timeZone)}`,
  ];
  return signedText(profile, [
    `A sua unidade foi vinculada a um cadastro no aplicativo ${profile.app.name}.`,
    facts.join('\n'),
    'Se foi você, ou alguém de sua confiança, não precisa fazer nada.',
    `Se não reconhece este acesso, desfaça o vínculo em até ${UNDO_DAYS} dias:\n${undoUrl}`,
  ]);
}

/** Two typed numbers are weak proof, so the holder hears of each link and can undo it. */
export async function tellHolder(ctx: Context, account: User, unit: Unit): Promise<void> {
  const { db, profile, queueMail, queueSms } = ctx;
  const [contact] = contactsOnFile(ctx, unit.holder);
  if (!contact) return;

  const { id: unitId, contractId } = unit;
  const undoUrl = await issueUndoUrl(ctx, { userId: account.id, unitId, contractId });
  if (contact.channel === 'email') {
    await queueMail(db, {
      to: contact.to,
      subject: `A unidade ${unitId} foi vinculada no ${profile.app.name}`,
      text: mailText(ctx, account, unit, undoUrl),
    });
  } else {
    await queueSms?.(db, {
      to: contact.to,
      text: `${profile.name}: a unidade ${unitId} foi vinculada no app. Desconhece? Cancele em ${undoUrl}`,
    });
  }
}
