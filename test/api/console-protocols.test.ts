import { randomUUID } from 'node:crypto';

import { writeToOmbudsman } from '@minha-luz/core/api/ombudsman';
import { getProtocol } from '@minha-luz/core/api/protocols';
import { submitReading } from '@minha-luz/core/api/self-reading';
import { startConsole } from '@minha-luz/dev/console/start-console';
import { afterAll, expect, test } from 'vitest';

import { UPLOADS } from '../support/uploads';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const devConsole = await startConsole({ stack: () => world, reset: async () => {} }, 0);
afterAll(devConsole.stop);

const readPage = async () => (await fetch(devConsole.url)).text();

test("the agent sees a reading's photo", async () => {
  const { call, unit } = await world.customer();
  const body = { requestId: randomUUID(), value: 10_720, photo: UPLOADS.jpeg };
  await call(submitReading, { params: { id: unit.id }, body });
  expect(await readPage()).toContain(`<img src="data:image/jpeg;base64,${UPLOADS.jpeg}"`);
});

test('the agent reads a letter as text, and can reject it only with a reason', async () => {
  const { call } = await world.account();
  const body = { requestId: randomUUID(), kind: 'report', subject: '<i>Poste</i>', text: 'Torto.' };
  const { number } = (await call(writeToOmbudsman, { body })).protocol;
  await world.drain();
  expect(await readPage()).toContain('&lt;i&gt;Poste');

  const reject = (note) =>
    fetch(`${devConsole.url}/control/protocols/${number}`, {
      method: 'POST',
      body: new URLSearchParams({ status: 'rejected', note }),
    });
  expect((await reject(' ')).status).toBe(400);
  await reject('O poste é da telefonia.');
  await world.drain();
  expect(await call(getProtocol, { params: { number } })).toMatchObject({
    events: [{ status: 'rejected', note: 'O poste é da telefonia.' }],
  });
});
