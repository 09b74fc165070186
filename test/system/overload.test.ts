import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';

import { getHome } from '@minha-luz/core/api/home';
import { reportOutage } from '@minha-luz/core/api/outages';
import { withClient } from '@minha-luz/dev/database';
import { expect, onTestFinished, test, vi } from 'vitest';

import { useWorld } from '../support/use-world';

const world = await useWorld();

test('past its capacity the server sheds reads, still takes a report, and recovers', async () => {
  const ana = await world.customer();
  const crowd = connect(Number(new URL(world.url).port), '127.0.0.1').resume();
  onTestFinished(() => void crowd.destroy());
  const homeRead = `GET /api/home HTTP/1.1\r\nhost: test\r\nauthorization: Bearer ${ana.token}\r\n\r\n`;

  // A database that answers nothing is past its capacity on a machine of any speed.
  const { report } = await withClient(world.addresses.databaseUrl, async (blocker) => {
    await blocker.query('begin; lock table sessions');
    const refusal = await vi.waitUntil(
      async () => {
        const answer = await fetch(`${world.url}/api/app-version`);
        crowd.write(homeRead.repeat(20));
        return !answer.ok && answer;
      },
      { interval: 10, timeout: 40_000 },
    );
    expect(refusal.headers.get('retry-after')).toBe('3');
    expect(await refusal.json()).toMatchObject({ status: 503, code: 'overloaded' });

    const body = { requestId: randomUUID(), kind: 'hazard' };
    const report = ana.call(reportOutage, { params: { id: ana.unit.id }, body });
    expect((await fetch(`${world.url}/health`)).status).toBe(200);
    return { report };
  });

  expect(await report).toMatchObject({ repeated: false });
  await vi.waitFor(() => Promise.all(Array.from({ length: 20 }, () => ana.call(getHome))), 20_000);
});
