import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands on loopback in front of a server, so that a test can take it away from one client only. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const target = new URL(targetUrl);
  const clients = new Set<Socket>();
  const server = createServer({ noDelay: true }, (client) => {
    const port = Number(target.port || defaultPort);
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    clients.add(client);
    pipeline(client, upstream, client, () => clients.delete(client));
  });
  const listen = (port: number) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address();

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${port}` }).href,
    /** Drops every connection, and refuses new ones. */
    cut() {
      server.close();
      for (const client of clients) client.destroy();
    },
    restore: () => listen(port),
  };
}
