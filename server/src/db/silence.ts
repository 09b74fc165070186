import assert from 'node:assert';
import { Socket } from 'node:net';

import type pg from 'pg';

const MAX_SILENCE_MS = 60_000;

/**
 * After a failover, TCP waits a quarter of an hour for a host that is gone. The driver's own
 * `query_timeout` would fail the query, and leave its dead connection in the pool.
 */
export function dropSilentConnections(pool: pg.Pool, afterMs = MAX_SILENCE_MS): void {
  pool.on('acquire', (client) => {
    const socket = client.connection.stream;
    assert(socket instanceof Socket);
    if (socket.timeout) return;

    let answeredBytes = socket.bytesWritten;
    client.on('drain', () => (answeredBytes = socket.bytesWritten));
    socket.setTimeout(afterMs).on('timeout', () => {
      if (socket.bytesWritten > answeredBytes) socket.destroy();
    });
  });
}
