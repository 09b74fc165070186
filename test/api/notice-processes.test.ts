import { CURITIBA } from '@minha-luz/dev/demo/profile';
import { expect, onTestFinished, test } from 'vitest';

import { deviceOf, listen } from '../support/devices';
import { startServerProcess } from '../support/server-process';
import { useWorld } from '../support/use-world';

const world = await useWorld({ now: () => new Date() });

test('with two server processes, a notice reaches the sockets of both, and its e-mail is sent once', async () => {
  const { grid, office } = world.utility;
  const servers = await Promise.all([startServerProcess(world), startServerProcess(world)]);
  onTestFinished(async () => void (await Promise.all(servers.map((server) => server.stop()))));
  const ana = await world.customer();
  await deviceOf(ana);
  const sockets = await Promise.all(servers.map(({ url }) => listen(url, ana)));
  const nextTypes = () => Promise.all(sockets.map(async ({ next }) => (await next()).data.type));

  grid.open({ kind: 'emergency', municipalityId: CURITIBA, areas: ['Batel'] }, [ana.unit.id]);
  expect(await nextTypes()).toEqual(['outage', 'outage']);
  office.makeOverdue(ana.bills[0].id, 3);
  expect(await nextTypes()).toEqual(['overdue', 'overdue']);
  office.sendCutNotice(ana.unit.id);
  expect(await nextTypes()).toEqual(['cutNotice', 'cutNotice']);

  // These servers have the real clock, and only an outage is e-mailed at any hour.
  const alerts = () =>
    world.inbox.to(ana.email).filter(({ subject }) => subject.startsWith('Falta'));
  await expect.poll(alerts, { timeout: 30_000 }).not.toEqual([]);
  await Promise.all(servers.map((server) => server.stop()));
  expect(alerts()).toHaveLength(1);
}, 120_000);
