import type { Channel } from '@minha-luz/core/api/units';
import type { Unit } from '@minha-luz/core/utility/records';

import type { Context } from '../../context';

type Reachable = Pick<Unit['holder'], 'email' | 'mobile'>;

export interface Contact {
  channel: Channel;
  to: string;
}

/** Where this server can reach the holder, best first. */
export function contactsOnFile({ sms }: Context, { email, mobile }: Reachable): Contact[] {
  const contacts: Contact[] = [];
  if (email) contacts.push({ channel: 'email', to: email });
  if (mobile && sms) contacts.push({ channel: 'sms', to: mobile });
  return contacts;
}

/** An account's e-mail and mobile were each proved by a code, so a match is proof enough. */
export function isContactOnFile(account: Reachable, holder: Reachable): boolean {
  const matches = (kind: keyof Reachable): boolean =>
    holder[kind] !== null && holder[kind] === account[kind];
  return matches('email') || matches('mobile');
}

/** With nothing on file there is no better proof to ask for. */
export function needsNoCode(account: Reachable, holder: Unit['holder']): boolean {
  return (
    !(holder.email ?? holder.mobile ?? holder.hasUnreadableContact) ||
    isContactOnFile(account, holder)
  );
}

/** Someone else's contact is on file, and it is malformed, or a mobile with no SMS gateway. */
export function wouldGoUntold(ctx: Context, account: Reachable, holder: Unit['holder']): boolean {
  return !needsNoCode(account, holder) && contactsOnFile(ctx, holder).length === 0;
}

/** "m•••@example.com". */
export function emailHint(email: string): string {
  return email.replace(/(?<=^.).*(?=@)/, '•••');
}

/** "(41) •••••-••00", or an e-mail's hint. */
export function hintOf({ channel, to }: Contact): string {
  return channel === 'email' ? emailHint(to) : `(${to.slice(0, 2)}) •••••-••${to.slice(-2)}`;
}
