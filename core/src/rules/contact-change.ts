import type { Recipient } from '../api/codes';
import type { ContactData, ContactStatus } from '../api/contact';

/** The first address in `wanted` that is new to the account, and so needs a code. */
export function nextToConfirm(
  { contact, confirmsMobile }: Pick<ContactStatus, 'contact' | 'confirmsMobile'>,
  { email, mobile }: ContactData,
): Recipient | null {
  if (email !== contact.email) return { email };
  return confirmsMobile && mobile !== null && mobile !== contact.mobile ? { mobile } : null;
}
