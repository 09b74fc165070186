import { getHome } from '@minha-luz/core/api/home';
import { getShutdown, getShutdownTotals } from '@minha-luz/core/api/shutdowns';
import { startConsole } from '@minha-luz/dev/console/start-console';
import { CURITIBA } from '@minha-luz/dev/demo/profile';
import { afterAll, expect, test } from 'vitest';

import { useWorld } from '../support/use-world';

const world = await useWorld();
const devConsole = await startConsole({ stack: () => world, reset: async () => {} }, 0);
afterAll(devConsole.stop);

/** Posts JSON as a script does, or fields as the page's forms do. */
async function control(path: string, input: object = {}) {
  const response = await fetch(`${devConsole.url}/control${path}`, {
    method: 'POST',
    ...(input instanceof URLSearchParams
      ? { body: input }
      : { body: JSON.stringify(input), headers: { 'content-type': 'application/json' } }),
  });
  expect(response.status).toBe(200);
  await world.drain();
  return response.json();
}

const read = async (id: string) => (await world.visitor(getShutdown, { params: { id } })).shutdown;

test('the agent starts an emergency, updates it and restores it', async () => {
  const fields = { kind: 'emergency', municipalityId: CURITIBA, areas: ['Rua A', 'Rua B'] };
  const { id } = await control('/shutdowns', fields);
  expect(await read(id)).toMatchObject({ ...fields, status: 'active', estimate: null });

  await control(`/shutdowns/${id}/estimate`, { hours: 1 });
  await control(`/shutdowns/${id}/estimate`, new URLSearchParams({ hours: '2,5' }));
  await control(`/shutdowns/${id}/cause`, { cause: 'Vendaval' });
  await control(`/shutdowns/${id}/crew`);
  await control(`/shutdowns/${id}/restore`);

  expect(await read(id)).toMatchObject({
    status: 'restored',
    cause: 'Vendaval',
    crewDispatchedAt: '2027-01-07T15:00:00.000Z',
    estimate: {
      previousRestoreAt: '2027-01-07T16:00:00.000Z',
      restoreAt: '2027-01-07T17:30:00.000Z',
    },
  });
});

test('a scheduled shutdown takes the chosen unit out when the agent begins it', async () => {
  const ana = await world.customer();
  const supply = async () => (await ana.call(getHome)).units[0].supplyStatus;
  const fields = { kind: 'scheduled', municipalityId: CURITIBA, areas: 'Centro, Batel' };
  const form = new URLSearchParams({ ...fields, unitIds: ana.unit.id, hours: '3', unitsOut: '' });
  const { id } = await control('/shutdowns', form);
  expect(await supply()).toBe('normal');
  expect(await (await fetch(devConsole.url)).text()).toContain(`/control/shutdowns/${id}/begin`);

  await control(`/shutdowns/${id}/begin`);
  expect(await supply()).toBe('outage');
  expect(await read(id)).toMatchObject({
    areas: ['Centro', 'Batel'],
    end: '2027-01-07T18:00:00.000Z',
  });
});

test('the agent starts a storm of hundreds, and ends it', async () => {
  expect((await control('/storm')).ids).toHaveLength(300);
  const { totals } = await world.visitor(getShutdownTotals);
  expect(totals).toHaveLength(80);
  expect(totals[0].municipalityId).toBe(CURITIBA);

  await control('/storm/end');
  expect((await world.visitor(getShutdownTotals)).totals).toEqual([]);
});
