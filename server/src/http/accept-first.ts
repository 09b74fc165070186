import type { Server } from 'node:net';

const MAX_ACCEPTED_IN_A_ROW = 1000;

/**
 * Node accepts one connection in each turn of its event loop, and a busy process has few turns. So
 * newcomers would wait for seconds in the kernel, where nothing can be shed and a report counts for
 * no more than a read. This gives a way to hold work back, and so keep the turns short, for as long
 * as each brings a connection.
 */
export function acceptFirst(server: Server): (work: () => void) => void {
  const held: (() => void)[] = [];
  let accepted = 0;

  function releaseOnceQuiet(acceptedBefore: number): void {
    if (accepted > acceptedBefore && accepted < MAX_ACCEPTED_IN_A_ROW) {
      setImmediate(releaseOnceQuiet, accepted);
      return;
    }
    accepted = 0;
    for (const work of held.splice(0)) work();
  }

  server.on('connection', () => {
    if (accepted++ === 0) setImmediate(releaseOnceQuiet, 0);
  });

  return (work) => {
    if (accepted > 0) held.push(work);
    else work();
  };
}
