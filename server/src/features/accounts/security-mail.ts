import type { Profile } from '@minha-luz/core/profile';

import type { Mail } from '../../gateways/mailer';

/** Tells of a change that a thief might have made, and what to do if one did. */
export function securityMail({ name, phones }: Profile, mail: Mail): Mail {
  return {
    ...mail,
    text: [mail.text, `Se não foi você, ligue para ${phones.service}.`, name].join('\n\n'),
  };
}
