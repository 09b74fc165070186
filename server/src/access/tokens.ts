import { signInRequired } from '@minha-luz/core/api/refusals';
import { Uuid } from '@minha-luz/core/formats/ids';
import { createSigner, createVerifier } from 'fast-jwt';
import * as v from 'valibot';

/** `sub` is the user's `authId` and `sid` the session. A token lasts as long as its session. */
const TokenClaims = v.object({ sub: Uuid, sid: Uuid });
export type TokenClaims = v.InferOutput<typeof TokenClaims>;

export interface Tokens {
  sign: (claims: TokenClaims) => string;
  verify: (token: string) => TokenClaims;
}

export function createTokens(key: string): Tokens {
  const verifySignature = createVerifier({ key, algorithms: ['HS256'] });
  return {
    sign: createSigner({ key, algorithm: 'HS256' }),
    verify(token) {
      try {
        return v.parse(TokenClaims, verifySignature(token));
      } catch {
        throw signInRequired();
      }
    },
  };
}
