import { HOUR_MS, MINUTE_MS } from '@minha-luz/core/time/days';

import type { Counter, RateLimit } from '../../access/rate-limit';

// A stranger can use up some of these, and thousands of customers share one carrier address. So
// none of them closes signing in by code: at worst they pause passwords, or make codes long.

const WRONG_FROM_ONE_PLACE: RateLimit = { name: 'password-pair', max: 10, windowMs: HOUR_MS };
const WRONG_FOR_ACCOUNT: RateLimit = { name: 'password-account', max: 50, windowMs: HOUR_MS };
const WRONG_FROM_NETWORK: RateLimit = {
  name: 'password-network',
  max: 3000,
  windowMs: 10 * MINUTE_MS,
};

export function wrongPasswordCounters(email: string, network: string): Counter[] {
  return [...ownPasswordCounters(email, network), [WRONG_FROM_NETWORK, network]];
}

/** Those that start afresh with a new password. */
export function ownPasswordCounters(email: string, network: string): Counter[] {
  return [
    [WRONG_FROM_ONE_PLACE, `${network} ${email}`],
    [WRONG_FOR_ACCOUNT, email],
  ];
}

/** Past this a network gets long codes, or it could spread its guesses over many accounts. */
export const SHORT_CODES_FOR_NETWORK: RateLimit = {
  name: 'short-code-network',
  max: 500,
  windowMs: 6 * HOUR_MS,
};

/**
 * Each sign-up e-mails an address of the caller's choosing. The window is short because a storm's
 * newcomers need an account to report, and must not wait long for what others have used up.
 */
export const SIGN_UPS_FROM_NETWORK: RateLimit = { name: 'sign-up', max: 100, windowMs: 5000 };

/** Counted by session, out of any stranger's reach. */
export const WRONG_PROOFS: RateLimit = { name: 'password-proof', max: 10, windowMs: HOUR_MS };

export const PASSWORD_CHANGES: RateLimit = { name: 'password-change', max: 10, windowMs: HOUR_MS };
