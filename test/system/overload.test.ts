import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';

import { getHome } from '@minha-luz/core/api/home';
import { reportOutage } from '@minha-luz/core/api/outages';
import { withClient } from '@minha-luz/dev/database';
import { expect, onTestFinished, test, vi } from 'vitest';

import { useWorld } from '../support/use-world';

const origin = 'https://app.example.com';
const world = await useWorld({ settings: { appOrigins: [origin] } });

const ask = () => fetch(`${world.url}/api/app-version`);
const times = (count, call) => Promise.all(Array.from({ length: count }, call));

function openConnection() {
  const connection = connect(Number(new URL(world.url).port), '127.0.0.1').resume();
  onTestFinished(() => void connection.destroy());
  return connection;
}

test('past its capacity the server sheds reads, still takes reports, and recovers', async () => {
  const ana = await world.customer();
  const homeRead = `GET /api/home HTTP/1.1\r\nhost: test\r\nauthorization: Bearer ${ana.token}\r\n\r\n`;
  const report = () =>
    ana.call(reportOutage, {
      params: { id: ana.unit.id },
      body: { requestId: randomUUID(), kind: 'hazard' },
    });

  // A database that answers nothing is past its capacity on a machine of any speed.
  const { reports } = await withClient(world.addresses.databaseUrl, async (blocker) => {
    await blocker.query('begin; lock table sessions');
    openConnection().write(homeRead.repeat(1000));
    const refusal = await vi.waitUntil(() => ask().then((answer) => !answer.ok && answer), 40_000);
    expect(refusal.headers.get('retry-after')).toBe('3');
    expect(await refusal.json()).toMatchObject({ status: 503, code: 'overloaded' });

    // An app on another origin can read that, and is still allowed to send its report.
    expect(refusal.headers.get('access-control-allow-origin')).toBe('*');
    const preflight = await fetch(`${world.url}/api/units/1/outage-reports`, {
      method: 'OPTIONS',
      headers: { origin, 'access-control-request-method': 'POST' },
    });
    expect(preflight.headers.get('access-control-allow-origin')).toBe(origin);

    let arrived = 0;
    world.server.api.fastify.server.on('request', () => arrived++);
    const reports = times(10, report);
    await vi.waitUntil(() => arrived >= 10, 20_000);
    expect((await ask()).status).toBe(503);
    expect((await fetch(`${world.url}/health`)).status).toBe(200);
    expect((await fetch(`${world.url}/p/falta-de-luz`)).status).toBe(200);
    return { reports };
  });

  expect(new Set((await reports).map(({ protocol }) => protocol.number)).size).toBe(1);
  await vi.waitFor(() => times(20, () => ana.call(getHome)), 20_000);
});
