import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Profile } from '@minha-luz/core/profile';
import { Resvg } from '@resvg/resvg-js';
import type { ExpoConfig } from 'expo/config';

// Expo compiles this one file and none that it imports, so all that the stores need is here.

const WHITE = '#FFFFFF';

const PERMISSION_TEXTS = {
  camera: 'A câmera serve para fotografar o medidor ou um comprovante e ler o código de uma conta.',
  photos: 'Só a foto que você escolher, do medidor ou de um comprovante, é enviada.',
  location: 'Sua localização serve apenas para mostrar as agências mais próximas.',
};

/**
 * Expo's template and modules ask for these, and the app has no use for them.
 * WRITE_EXTERNAL_STORAGE stays: without it, the image picker takes no photo up to Android 9.
 */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

interface Artwork {
  pixels: number;
  /** How much of the width the logo takes. Masks leave only the middle of an icon showing. */
  logoShare: number;
  background?: string;
}

/** Draws the logo in white as a square PNG, and gives its path from this folder. */
function drawLogo({ logoPath }: Profile, { pixels, logoShare, background }: Artwork): string {
  const side = 24 / logoShare;
  const corner = (24 - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${corner} ${corner} ${side} ${side}"><path d="${logoPath}" fill="${WHITE}"/></svg>`;
  const name = `./.expo/artwork/${hash('sha1', JSON.stringify([svg, background]))}.png`;
  const file = path.join(__dirname, name);
  if (!existsSync(file)) {
    mkdirSync(path.dirname(file), { recursive: true });
    const drawing = new Resvg(svg, { background, font: { loadSystemFonts: false } });
    writeFileSync(file, drawing.render().asPng());
  }
  return name;
}

function pluginsFor(profile: Profile): ExpoConfig['plugins'] {
  const { light, dark } = profile.colours;
  const logo = drawLogo(profile, { pixels: 1024, logoShare: 1 });
  const camera = { cameraPermission: PERMISSION_TEXTS.camera, microphonePermission: false };
  return [
    ['expo-router', { asyncRoutes: { web: 'production' } }],
    [
      'expo-splash-screen',
      {
        image: logo,
        imageWidth: 120,
        backgroundColor: light.brand,
        dark: { image: logo, backgroundColor: dark.brandTint },
      },
    ],
    ['expo-camera', { ...camera, recordAudioAndroid: false }],
    ['expo-image-picker', { ...camera, photosPermission: PERMISSION_TEXTS.photos }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: logo, color: light.brand }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
  ];
}

/** Android cannot leave out the server's own pages, so it is given the app's addresses instead. */
function firstSegmentsOfRoutes(): string[] {
  const files = readdirSync(path.join(__dirname, 'src/app'), { recursive: true, encoding: 'utf8' });
  const segments = files.flatMap((file) => /^(?:\(\w+\)\/)?([a-z][a-z-]*)/.exec(file)?.[1] ?? []);
  return [...new Set(segments)].filter((segment) => segment !== 'index').sort();
}

/** With these, a link to the server opens the app where it is installed. */
function linksTo(serverUrl: string): Pick<ExpoConfig, 'ios' | 'android'> {
  if (!serverUrl.startsWith('https://')) return {};
  const host = new URL(serverUrl).hostname;
  const data = firstSegmentsOfRoutes().map((segment) => ({
    scheme: 'https',
    host,
    pathPrefix: `/${segment}`,
  }));
  const filter = { action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data };
  return { ios: { associatedDomains: [`applinks:${host}`] }, android: { intentFilters: [filter] } };
}

const PROFILE_FILE = path.resolve(
  __dirname,
  '..',
  process.env.PROFILE_FILE ?? 'profiles/pinhao.json',
);

export default function appConfig(): ExpoConfig {
  const profile = JSON.parse(readFileSync(PROFILE_FILE, 'utf8')) as Profile;
  const { brand } = profile.colours.light;
  const links = linksTo(process.env.EXPO_PUBLIC_API_URL ?? '');
  const maskableLogo = drawLogo(profile, { pixels: 1024, logoShare: 0.42 });
  const buildNumber = process.env.BUILD_NUMBER ?? '1';
  return {
    name: profile.app.name,
    slug: profile.app.scheme,
    scheme: profile.app.scheme,
    version: '1.0.0',
    userInterfaceStyle: 'automatic',
    icon: drawLogo(profile, { pixels: 1024, logoShare: 0.62, background: brand }),
    ios: {
      bundleIdentifier: profile.app.id,
      buildNumber,
      appleTeamId: profile.app.apple?.teamId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'pt-BR' },
      ...links.ios,
    },
    android: {
      package: profile.app.id,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: maskableLogo,
        monochromeImage: maskableLogo,
        backgroundColor: brand,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      ...links.android,
    },
    web: {
      output: 'single',
      lang: 'pt-BR',
      themeColor: brand,
      favicon: drawLogo(profile, { pixels: 48, logoShare: 0.8, background: brand }),
      // Expo writes no web manifest, so scripts/web-manifest.ts does, with these.
      manifestIcons: [192, 512].map((pixels) => ({
        pixels,
        file: drawLogo(profile, { pixels, logoShare: 0.56, background: brand }),
      })),
      description: `2ª via, falta de luz e os outros serviços da ${profile.name}.`,
    },
    plugins: pluginsFor(profile),
    extra: { profile },
  };
}
