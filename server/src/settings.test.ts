import { expect, test } from 'vitest';

import { readSettings, Settings } from './settings';

const SOUND = {
  DATABASE_URL: 'postgres://luz:hidden@db.example/luz',
  PROFILE_FILE: 'profile.json',
  PUBLIC_URL: 'https://luz.example/',
  SIGNING_KEY: '0123456789abcdef'.repeat(4),
  UTILITY_URL: 'https://erp.example/luz/',
  UTILITY_API_KEY: 'fedcba9876543210'.repeat(2),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'nao-responda@luz.example',
};

test('settings are tidied, and the optional ones have safe defaults', () => {
  const given = { ...SOUND, TRUSTED_PROXIES: '10.0.0.0/8, ::1', METRICS_TOKEN: '' };
  expect(readSettings(Settings, given)).toEqual({
    ...SOUND,
    PUBLIC_URL: 'https://luz.example',
    UTILITY_URL: 'https://erp.example/luz',
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
    HOST: '0.0.0.0',
    PORT: 3000,
    LOG_LEVEL: 'info',
  });
});

test.each(Object.keys(SOUND))('%s is required', (name) => {
  expect(() => readSettings(Settings, { ...SOUND, [name]: '' })).toThrow(`${name} is not set.`);
});

test.each([
  ['SIGNING_KEY', 'hidden'],
  ['SIGNING_KEY', 'hidden'.repeat(10)],
  ['METRICS_TOKEN', 'hidden'],
  ['DATABASE_URL', 'mysql://luz:hidden@db.example/luz'],
  ['PUBLIC_URL', 'http://hidden.example'],
  ['PUBLIC_URL', 'https://luz.example/hidden'],
  ['UTILITY_URL', 'hidden.example'],
  ['APP_ORIGINS', 'https://luz.example,hidden'],
  ['TRUSTED_PROXIES', 'hidden'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TRUSTED_PROXIES', 'none,10.0.0.0/8'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'hidden'],
])('%s=%s is refused by name, and is not quoted', (name, value) => {
  const read = () => readSettings(Settings, { ...SOUND, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} (must|is too weak)[^\\n]+$`));
  expect(read).not.toThrow('hidden');
});
