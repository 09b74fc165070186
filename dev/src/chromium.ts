import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** A phone whose own time zone is not the distributor's, so that a slip between the two shows. */
export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'pt-BR',
  timezoneId: 'Asia/Tokyo',
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** How tests and benchmarks launch the Chromium that is installed, or a build that they prefer. */
export function chromiumOptions(...preferred: string[]): LaunchOptions {
  const installed = [...preferred, ...USUAL_PLACES]
    .map((place) => which.sync(place, { nothrow: true }))
    .find(Boolean);
  const executablePath = process.env.CHROMIUM_PATH ?? installed;
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
