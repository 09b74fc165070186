import { DEMO_PROFILE_FILE } from './demo/profile';
import type { Stack } from './stack';

/** The settings with which the production entry points join a stack. */
export function environmentOf({
  addresses,
  server,
}: Pick<Stack, 'addresses' | 'server'>): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: addresses.databaseUrl,
    PROFILE_FILE: DEMO_PROFILE_FILE,
    PUBLIC_URL: server.ctx.settings.publicUrl,
    SIGNING_KEY: server.ctx.settings.signingKey,
    UTILITY_URL: addresses.utility.url,
    UTILITY_API_KEY: addresses.utility.apiKey,
    UTILITY_TIMEOUT_MS: addresses.utility.timeoutMs?.toString(),
    SMTP_URL: addresses.smtpUrl,
    MAIL_FROM: addresses.mailFrom,
    SMS_URL: addresses.smsUrl,
    HOST: '127.0.0.1',
    PORT: '0',
  };
}
