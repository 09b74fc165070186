import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addressOf, type Recipient } from '../api/codes';
import type { ContactData } from '../api/contact';
import { nextToConfirm } from './contact-change';

const SEEDED = { seed: 41, numRuns: 500 };

const anyContact = fc.record({
  email: fc.constantFrom('ana@example.com', 'souza@example.com'),
  mobile: fc.constantFrom(null, '41999990000', '41988880000'),
  landline: fc.constantFrom(null, '4133330000'),
});

/** A customer who types each code that is asked for. Two is the most that there can be. */
function confirmAll(
  before: ContactData,
  wanted: ContactData,
  confirmsMobile: boolean,
): { asked: Recipient[]; contact: ContactData } {
  const asked: Recipient[] = [];
  let contact = before;
  for (let turn = 0; turn < 3; turn++) {
    const next = nextToConfirm({ contact, confirmsMobile }, wanted);
    if (next) asked.push(next);
    contact = { ...contact, ...next };
  }
  return { asked, contact };
}

test('once no more codes are asked for, every address that can sign in has been proved', () => {
  fc.assert(
    fc.property(anyContact, anyContact, (before, wanted) => {
      const { contact } = confirmAll(before, wanted, true);
      expect(contact.email).toBe(wanted.email);
      expect([null, contact.mobile]).toContain(wanted.mobile);
    }),
    SEEDED,
  );
});

test('no code is asked for twice, nor for an address that is kept or removed', () => {
  fc.assert(
    fc.property(anyContact, anyContact, fc.boolean(), (before, wanted, confirmsMobile) => {
      const { asked } = confirmAll(before, wanted, confirmsMobile);
      const needless = new Set([null, before.email, before.mobile]);
      const addresses = asked.map(addressOf);
      expect(addresses.filter((address) => needless.has(address))).toEqual([]);
      expect(addresses).toEqual([...new Set(addresses)]);
    }),
    SEEDED,
  );
});

test('a distributor with no SMS confirms the e-mail, and never waits for a code by SMS', () => {
  fc.assert(
    fc.property(anyContact, anyContact, (before, wanted) => {
      expect(confirmAll(before, wanted, false).contact).toEqual({ ...before, email: wanted.email });
    }),
    SEEDED,
  );
});
