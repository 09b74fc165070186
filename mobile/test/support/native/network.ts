import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { act } from '@testing-library/react-native';
import NodeWebSocket from 'ws';
import { AppState } from 'react-native';

const mockNetwork = { isConnected: true, listeners: new Set() };

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockNetwork.isConnected }),
  addNetworkStateListener(listener) {
    mockNetwork.listeners.add(listener);
    return { remove: () => mockNetwork.listeners.delete(listener) };
  },
}));

export function setConnected(isConnected: boolean) {
  mockNetwork.isConnected = isConnected;
  act(() => mockNetwork.listeners.forEach((listener) => listener({ isConnected })));
}

/** The network returns while the app sleeps and hears nothing, and then the app is reopened. */
export async function reconnectUnnoticed() {
  mockNetwork.isConnected = true;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener('active')));
}

/** Real HTTP. A phone's fetch is native code, so the presets have none that works. */
export async function httpFetch(url, { body, ...options } = {}) {
  const response = await new Promise((resolve, reject) =>
    // A connection of its own: one kept alive may be closed while Jest is busy transforming.
    request(url, { ...options, agent: false }, resolve)
      .on('error', reject)
      .end(body),
  );
  const bytes = await buffer(response);
  return {
    status: response.statusCode,
    headers: { get: (name) => response.headers[name] ?? null },
    text: async () => bytes.toString(),
    json: async () => JSON.parse(bytes.toString()),
    arrayBuffer: async () => new Uint8Array(bytes).buffer,
  };
}

/** A real socket. On a phone, an error that nobody listens for is not thrown. */
class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => undefined);
  }
}

beforeEach(() => {
  mockNetwork.isConnected = true;
  globalThis.WebSocket = PhoneWebSocket;
  globalThis.fetch = (...call) =>
    mockNetwork.isConnected
      ? httpFetch(...call)
      : Promise.reject(new TypeError('Network request failed'));
});
