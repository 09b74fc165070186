import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

const profileFile = path.resolve(
  __dirname,
  '..',
  process.env.PROFILE_FILE ?? 'profiles/pinhao.json',
);
const profile = JSON.parse(readFileSync(profileFile, 'utf8'));

export default {
  name: profile.app.name,
  slug: profile.app.scheme,
  scheme: profile.app.scheme,
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: profile.app.id, supportsTablet: true },
  android: { package: profile.app.id, allowBackup: false },
  web: { output: 'single', lang: 'pt-BR', themeColor: profile.colours.light.brand },
  plugins: [['expo-router', { asyncRoutes: { web: 'production' } }]],
  extra: { profile },
} satisfies ExpoConfig;
