import type { Duplex } from 'node:stream';

import { Sender, WebSocket } from 'ws';

declare module 'ws' {
  // The package exports it, and its typings leave it out.
  const Sender: { frame: (text: string, options: typeof WHOLE_TEXT) => Buffer[] };
}

const WHOLE_TEXT = { fin: true, opcode: 1 };

/** A device's socket, with the connection under it. */
export interface DeviceSocket {
  socket: WebSocket;
  connection: Duplex;
}

/**
 * What `socket.send` does, in one plain write where that makes a vectored one of header and text.
 * Frames keep their order, since without compression `ws` holds none of its own back.
 */
export function sendText({ socket, connection }: DeviceSocket, text: string): void {
  if (socket.readyState !== WebSocket.OPEN) return;
  connection.write(Buffer.concat(Sender.frame(text, WHOLE_TEXT)));
}
