import { CURITIBA } from '@minha-luz/dev/demo/profile';
import { expect, onTestFinished, test } from 'vitest';

import { deviceOf, listen } from '../support/devices';
import { startServerProcess } from '../support/server-process';
import { useWorld } from '../support/use-world';

const world = await useWorld({ now: () => new Date() });

test('with two server processes, a notice reaches the sockets of both, and the reminder is sent once', async () => {
  const { grid, office } = world.utility;
  const servers = await Promise.all([startServerProcess(world), startServerProcess(world)]);
  onTestFinished(async () => void (await Promise.all(servers.map((server) => server.stop()))));
  const ana = await world.customer();
  await deviceOf(ana);
  const sockets = await Promise.all(servers.map(({ url }) => listen(url, ana)));
  const nextTypes = () => Promise.all(sockets.map(async ({ next }) => (await next()).data.type));

  grid.open({ kind: 'emergency', municipalityId: CURITIBA, areas: ['Batel'] });
  expect(await nextTypes()).toEqual(['outage', 'outage']);
  office.makeOverdue(ana.bills[0].id, 3);
  expect(await nextTypes()).toEqual(['overdue', 'overdue']);
  office.sendCutNotice(ana.unit.id);
  expect(await nextTypes()).toEqual(['cutNotice', 'cutNotice']);

  const subjects = () => world.inbox.to(ana.email).map(({ subject }) => subject);
  await expect.poll(subjects, { timeout: 30_000 }).toContain('Aviso de corte');
  await Promise.all(servers.map((server) => server.stop()));
  expect(subjects().toSorted()).toEqual(['Aviso de corte', 'Lembrete de conta em atraso']);
}, 120_000);
