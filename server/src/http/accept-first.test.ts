import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { acceptFirst } from './accept-first';

test('work waits until all the connections in line are accepted, and otherwise not at all', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const afterAccepting = acceptFirst(server);
  const acceptedWhenRun = [];
  let accepted = 0;
  server.on('connection', (connection) => {
    accepted++;
    connection.end();
    afterAccepting(() => acceptedWhenRun.push(accepted));
  });

  for (let count = 0; count < 20; count++) connect(server.address().port, '127.0.0.1').resume();
  await vi.waitFor(() => expect(acceptedWhenRun).toEqual(Array(20).fill(20)), 10_000);

  const work = vi.fn();
  afterAccepting(work);
  expect(work).toHaveBeenCalledOnce();
});

test('connections that never stop coming do not hold work back for good', async () => {
  const server = new EventEmitter();
  const afterAccepting = acceptFirst(server);
  const work = vi.fn();
  server.emit('connection');
  afterAccepting(work);
  for (let turn = 0; turn < 2000; turn++) {
    await nextTurn();
    server.emit('connection');
    if (turn === 500) expect(work).not.toHaveBeenCalled();
  }
  expect(work).toHaveBeenCalledOnce();
});
