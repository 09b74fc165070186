import { createSigner } from 'fast-jwt';

/** Issues a locally signed JWT with a `sub` claim, apart from the server's own signer. */
export function signToken(key: string, claims: { sub: string; sid?: string }) {
  return createSigner({ key })(claims);
}
