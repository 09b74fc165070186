import type { Duplex } from 'node:stream';

import { WebSocket } from 'ws';

// RFC 6455, 5.2: a whole text, whose length follows in two bytes. Every notice fits this form.
const [WHOLE_TEXT, LENGTH_FOLLOWS] = [0x81, 126];
const [MIN_BYTES, MAX_BYTES] = [126, 0xffff];

/** A device's socket, with the connection under it. */
export interface DeviceSocket {
  socket: WebSocket;
  connection: Duplex;
}

/** A text's UTF-8, with a character for each byte. It is cut, joined and written with no buffer. */
export function toBytes(text: string): string {
  return Buffer.from(text).toString('latin1');
}

/**
 * One plain write, where `socket.send` makes a vectored one and encodes the text for each socket.
 * Frames keep their order, since without compression `ws` holds none of its own back.
 */
export function writeFrame({ socket, connection }: DeviceSocket, bytes: string): void {
  const { length } = bytes;
  if (socket.readyState === WebSocket.OPEN && length >= MIN_BYTES && length <= MAX_BYTES) {
    const header = String.fromCharCode(WHOLE_TEXT, LENGTH_FOLLOWS, length >> 8, length & 0xff);
    connection.write(header + bytes, 'latin1');
  } else {
    socket.send(Buffer.from(bytes, 'latin1'), { binary: false });
  }
}
