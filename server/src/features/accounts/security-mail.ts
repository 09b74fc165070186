import type { Profile } from '@minha-luz/core/profile';

import { type Mail, signedText } from '../../gateways/mailer';

/** Tells of a change that a thief might have made, and what to do if one did. */
export function securityMail(profile: Profile, mail: Mail): Mail {
  const advice = `Se não foi você, ligue para ${profile.phones.service}.`;
  return { ...mail, text: signedText(profile, [mail.text, advice]) };
}
