import { addMs } from '@minha-luz/core/time/days';

import type { Gateway } from '../gateways/delivery';
import type { Mail } from '../gateways/mailer';
import { createGate } from './gate';

export const CODE_MAIL_CONNECTIONS = 10;
const MAX_WAITING = 100;
const MAX_WAIT_MS = 10_000;

/** Behind a slow mail server, a long queue would send expired codes ahead of fresh ones. */
export function createCodeMailer(mailer: Gateway<Mail>, now: () => Date): Gateway<Mail> {
  const gate = createGate({ atOnce: CODE_MAIL_CONNECTIONS, waiting: MAX_WAITING });
  return {
    send(mail) {
      const deadline = addMs(now(), MAX_WAIT_MS);
      // Only the wait has a deadline. One on the sending too would cut every mail short.
      return gate(async () => {
        if (now() > deadline) throw new Error('The mail server is too far behind');
        await mailer.send(mail);
      });
    },
  };
}
