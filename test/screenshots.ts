import { addMs, HOUR_MS } from '@minha-luz/core/time/days';
import { chromiumOptions, PHONE } from '@minha-luz/dev/chromium';
import { CURITIBA } from '@minha-luz/dev/demo/profile';
import { DEMO_PASSWORD } from '@minha-luz/dev/demo/seed-customers';
import { signIn } from '@minha-luz/core/api/sessions';
import { chromium } from '@playwright/test';

import { appIn, WEB_ROOT } from './support/browser';
import { startLiveWorld } from './support/live-world';

// Draws the README's picture from the exported web app and the demo's data.

const world = await startLiveWorld(WEB_ROOT);
const browser = await chromium.launch(chromiumOptions());
const { grid, ledger } = world.utility;
const body = { email: 'demo@example.com', password: DEMO_PASSWORD };
const { token } = await world.visitor(signIn, { body });

async function picture(path: string, text: string, colorScheme = 'light') {
  const page = await browser.newPage({ ...PHONE, colorScheme, serviceWorkers: 'block' });
  const app = appIn(page, world);
  await app.open(path, { token, language: 'pt-BR' });
  await app.text(text).first().waitFor();
  await page.waitForLoadState('networkidle');
  await app.text('Falta de energia na sua unidade').waitFor({ state: 'hidden' });
  const png = await page.screenshot();
  await page.close();
  return `<img style="border-radius:24px" src="data:image/png;base64,${png.toString('base64')}">`;
}

async function outagePicture() {
  const inHours = (hours: number) => addMs(world.ctx.now(), hours * HOUR_MS);
  const { id } = grid.open(
    {
      kind: 'emergency',
      municipalityId: CURITIBA,
      areas: ['Centro', 'Batel'],
      cause: 'Árvore sobre a rede',
      unitsOut: 1284,
      start: inHours(-1).toISOString(),
      crewDispatchedAt: inHours(-0.5).toISOString(),
    },
    ['123456'],
  );
  for (const hours of [0.5, 1]) grid.estimate(id, inHours(hours));
  await world.drain();
  return picture(`/shutdowns/${id}`, 'Batel', 'dark');
}

const home = await picture('/', 'Copiar Pix');
const bill = await picture(`/bills/${ledger.billsOf('123456')[1].id}`, 'Copiar código');
const history = await picture('/bills/history', 'Pagamentos');
const row = [home, bill, await outagePicture(), history].join('');

const sheet = await browser.newPage({ viewport: { width: 1680, height: 892 } });
await sheet.setContent(`<body style="display:flex;gap:24px;margin:24px;background:#DDE3DF">${row}`);
await sheet.screenshot({ path: 'docs/screens.png' });
await browser.close();
await world.stop();
