import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { Profile } from '@minha-luz/core/profile';
import expo from 'expo/config';
import * as v from 'valibot';

/** Writes what a browser needs in order to install the web app: its manifest and its icons. */
export async function writeWebManifest(project: string, folder: string): Promise<void> {
  const { web, extra } = expo.getConfig(project, { skipPlugins: true }).exp;
  const checked = v.safeParse(Profile, extra?.profile);
  if (!checked.success)
    throw new Error(`The profile is not valid:\n${v.summarize(checked.issues)}`);
  const profile = checked.output;

  const icons = web?.manifestIcons as { pixels: number; file: string }[];
  for (const { pixels, file } of icons) {
    await copyFile(join(project, file), join(folder, `icon-${pixels}.png`));
  }

  const manifest = {
    id: '/',
    name: `${profile.app.name} · ${profile.name}`,
    short_name: profile.app.name,
    description: web?.description,
    lang: web?.lang,
    start_url: '/',
    display: 'standalone',
    theme_color: web?.themeColor,
    background_color: web?.themeColor,
    icons: icons.flatMap(({ pixels }) =>
      ['any', 'maskable'].map((purpose) => ({
        src: `/icon-${pixels}.png`,
        sizes: `${pixels}x${pixels}`,
        type: 'image/png',
        purpose,
      })),
    ),
    shortcuts: [
      { name: 'Estou sem luz', url: '/report-outage' },
      { name: '2ª via', url: '/bills' },
    ],
  };
  await writeFile(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
}
