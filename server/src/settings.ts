import * as v from 'valibot';

import type { UtilityAddress } from './gateways/utility';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTERS = 10;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
/** Where a load balancer usually is. Were it not believed, all customers would be one network. */
const PRIVATE_RANGES = '127.0.0.0/8, ::1, 10.0.0.0/8, 172.16.0.0/12, 192.168.0.0/16, fc00::/7';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;

/** Its message names each faulty setting and quotes none, since most of them hold a secret. */
export class SettingsError extends Error {}

const Secret = v.pipe(
  v.string(),
  v.check(
    (text) => text.length >= MIN_SECRET_LENGTH && new Set(text).size >= MIN_DISTINCT_CHARACTERS,
    `is too weak: use at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
  ),
);

function address(...schemes: string[]): v.GenericSchema<string> {
  const starts = schemes.map((scheme) => `${scheme}://`);
  return v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && starts.some((start) => text.startsWith(start)),
      `must be an address that starts with ${starts.join(' or ')}`,
    ),
  );
}

/** Tokens and customers' data travel to these. */
const EncryptedAddress = v.pipe(
  address('https', 'http'),
  v.check(
    (text) => text.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(text).hostname),
    'must use https, unless it is on this machine',
  ),
  v.transform((text) => text.replace(/\/+$/, '')),
);

const Origin = v.pipe(
  EncryptedAddress,
  v.check((text) => new URL(text).origin === text, 'must have only a scheme, a host and a port'),
);

function wholeNumber(min: number, max: number): v.GenericSchema<string, number> {
  return v.message(
    v.pipe(v.string(), v.digits(), v.transform(Number), v.minValue(min), v.maxValue(max)),
    `must be a whole number from ${min} to ${max}`,
  );
}

function listOf(item: v.GenericSchema<string>): v.GenericSchema<string, string[]> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.split(',').map((part) => part.trim())),
    v.array(item),
  );
}

const AddressRange = v.pipe(
  v.string(),
  v.check(
    (text) => v.is(v.pipe(v.string(), v.ip()), text.replace(/\/[1-9]\d{0,2}$/, '')),
    'must list IP addresses or ranges, such as 10.0.0.0/8',
  ),
);

const TrustedProxies = v.lazy((text) =>
  text === 'none'
    ? v.pipe(
        v.string(),
        v.transform((): string[] => []),
      )
    : listOf(AddressRange),
);

/** Each command asks only for the settings that it uses. docs/operating.md explains them. */
export const Settings = v.object({
  DATABASE_URL: address('postgres', 'postgresql'),
  PROFILE_FILE: v.string(),
  PUBLIC_URL: Origin,
  SIGNING_KEY: Secret,
  UTILITY_URL: EncryptedAddress,
  UTILITY_API_KEY: Secret,
  SMTP_URL: address('smtps', 'smtp'),
  MAIL_FROM: v.pipe(v.string(), v.email('must be an e-mail address')),
  SMS_URL: v.optional(address('https', 'http')),
  HOST: v.optional(v.string(), '0.0.0.0'),
  PORT: v.optional(wholeNumber(0, 65_535), '3000'),
  TRUSTED_PROXIES: v.optional(TrustedProxies, PRIVATE_RANGES),
  APP_ORIGINS: v.optional(listOf(Origin)),
  METRICS_TOKEN: v.optional(Secret),
  UTILITY_TIMEOUT_MS: v.optional(wholeNumber(100, 10_000)),
  ALERTS_PER_SECOND: v.optional(wholeNumber(1, 10_000)),
  MAX_SOCKETS: v.optional(wholeNumber(0, 1_000_000)),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

export const UtilitySettings = v.pick(Settings, [
  'PROFILE_FILE',
  'UTILITY_URL',
  'UTILITY_API_KEY',
  'UTILITY_TIMEOUT_MS',
]);

export function utilityAddressOf(env: v.InferOutput<typeof UtilitySettings>): UtilityAddress {
  return { url: env.UTILITY_URL, apiKey: env.UTILITY_API_KEY, timeoutMs: env.UTILITY_TIMEOUT_MS };
}

export function readSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(schema, given, { abortPipeEarly: true });
  if (result.success) return result.output;

  const faults = result.issues.map(
    ({ path, input, message }) =>
      `${String(path?.[0].key)} ${input === undefined ? 'is not set' : message}.`,
  );
  throw new SettingsError([...new Set(faults)].join('\n'));
}

/** Runs work that rests on one setting, and names that setting if the work fails. */
export async function blaming<Result>(
  name: keyof typeof Settings.entries,
  work: Promise<Result>,
): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingsError(`${name} cannot be used: ${message === '' ? String(code) : message}`);
  }
}
