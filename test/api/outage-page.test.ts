import { CASCAVEL, CURITIBA, LONDRINA, MARINGA } from '@minha-luz/dev/demo/profile';
import { startStorm } from '@minha-luz/dev/utility/storm';
import { expect, test } from 'vitest';

import { useWorld } from '../support/use-world';

const world = await useWorld();
const { grid } = world.utility;

/** Every page is held to its size, uncompressed, and to having nothing to run or download. */
async function openPage(path: string) {
  await world.drain();
  const page = await (await fetch(`${world.url}/p/falta-de-luz${path}`)).text();
  expect(Buffer.byteLength(page)).toBeLessThan(14_000);
  expect(page).not.toMatch(/<script|<link|<img/);
  expect(page).toContain('href="tel:08000000196"');
  return page;
}

test("with no app, a visitor reads an outage's area, cause and estimate", async () => {
  const { id } = grid.open({
    kind: 'emergency',
    municipalityId: LONDRINA,
    areas: ['Centro', '<script>Vila</script>'],
    cause: 'Árvore sobre a rede',
    unitsOut: 1284,
  });
  expect(await openPage(`/${LONDRINA}`)).toContain('Ainda sem previsão');

  grid.estimate(id, new Date('2027-01-07T23:30:00-03:00'));
  const page = await openPage(`/${LONDRINA}`);
  expect(page).toContain('Centro, &lt;script&gt;Vila');
  expect(page).toContain('Previsão: 07/01/2027, 23h30');
  expect(page).toContain('Árvore sobre a rede · 1.284 unidades');
});

test('a visitor finds a municipality by typing its name without accents', async () => {
  expect(await openPage('?cidade=foz+do+iguacu')).toContain('<h1>Falta de luz em Foz do Iguaçu');
  expect(await openPage('?cidade=sao+jose')).toContain('/4125506">São José dos Pinhais</a>');
  expect(await openPage('?cidade=a')).toContain('Escolha o município');
  expect(await openPage('?cidade=Manaus')).toContain('não atende um município com esse nome');
  expect(await openPage('/123?depois=x')).toContain('Procure um município');
});

test('hundreds of outages come in small pages that leave none out', async () => {
  startStorm(grid, [{ id: CURITIBA }], 400, world.ctx.now());
  let seen = 0;
  for (let next = ''; next !== undefined;) {
    const page = await openPage(`/${CURITIBA}${next}`);
    seen += page.match(/Sem luz\./g).length;
    next = page.match(/href="(\?depois=[^"]+)"/)?.[1];
  }
  expect(seen).toBe(400);
});

test('the pages stay small with the longest shutdown, and with the whole area out', async () => {
  const longest = '"'.repeat(200);
  const areas = Array(500).fill(longest);
  grid.open({ kind: 'emergency', municipalityId: MARINGA, areas, cause: longest });
  expect(await openPage(`/${MARINGA}`)).toContain('e mais 495');

  for (const { id } of world.ctx.profile.municipalities) {
    if ([CURITIBA, LONDRINA, MARINGA].includes(id)) continue;
    const unitsOut = id === CASCAVEL ? 900_000 : 100_000;
    grid.open({ kind: 'emergency', municipalityId: id, areas: ['Centro'], unitsOut });
  }
  expect(await openPage('')).toContain('Cascavel</a> · 900.000 unidades');
});
