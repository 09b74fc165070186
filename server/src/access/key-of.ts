import { createHmac } from 'node:crypto';

export interface Keyholder {
  settings: { signingKey: string };
}

/** Stands for a secret or for personal data, in a table that has no need to keep it. */
export function keyOf({ settings }: Keyholder, name: string, subject: string): string {
  const hmac = createHmac('sha256', settings.signingKey).update(`${name}:${subject}`);
  return hmac.digest('base64url');
}
