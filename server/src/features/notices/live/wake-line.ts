import pg from 'pg';

const CHECK_EVERY_MS = 10_000;

interface WakeHandlers {
  /** Every change of audience that was committed before this notice has been told already. */
  onNoticeStored: (id: number) => void;
  onAudienceChanged: (topic: string) => void;
  onLost: (error: unknown) => void;
}

/** The connection on which PostgreSQL tells this copy what any copy did. Gives its closer. */
export async function openWakeLine(
  pool: pg.Pool,
  { onNoticeStored, onAudienceChanged, onLost }: WakeHandlers,
): Promise<() => Promise<void>> {
  const client = new pg.Client({
    ...pool.options,
    application_name: 'notice-wake-line',
    query_timeout: CHECK_EVERY_MS,
  });
  client.on('error', onLost);
  client.on('notification', ({ channel, payload = '' }) => {
    if (channel === 'notice_stored') onNoticeStored(Number(payload));
    else onAudienceChanged(payload);
  });

  try {
    await client.connect();
    await client.query('listen notice_stored; listen audience_changed');
  } catch (error) {
    await client.end();
    throw error;
  }

  // A connection that only listens would never learn that the network had dropped it.
  const checking = setTimeout(() => {
    client.query('select').then(() => checking.refresh(), onLost);
  }, CHECK_EVERY_MS);
  return () => {
    clearTimeout(checking);
    return client.end();
  };
}
