import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { overloaded } from '@minha-luz/core/api/refusals';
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

export function setConnected(isConnected: boolean, reportedAs = { isConnected }) {
  mockNetwork.isConnected = isConnected;
  act(() => mockNetwork.listeners.forEach((listener) => listener(reportedAs)));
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

/** Until the function that it gives back is called, `answer` handles the calls to these addresses. */
export function intercept(address: RegExp, answer) {
  const network = globalThis.fetch;
  let intercepting = true;
  globalThis.fetch = (url, options) =>
    intercepting && address.test(url)
      ? answer(() => network(url, options), options)
      : network(url, options);
  return () => void (intercepting = false);
}

const hanging = [];

export const neverAnswer = () => new Promise((_resolve, reject) => hanging.push(reject));

afterEach(() => hanging.splice(0).forEach((reject) => reject(new Error('The test has ended'))));

/** What a server past its capacity answers. */
export async function shed() {
  return {
    status: 503,
    headers: { get: () => 'application/problem+json' },
    json: async () => overloaded({ retryAfterSeconds: 0 }).toProblem(),
  };
}

beforeEach(() => {
  // React expects a test to cause every update, but these come from a real server, at any moment.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  mockNetwork.isConnected = true;
  globalThis.WebSocket = PhoneWebSocket;
  globalThis.fetch = (...call) =>
    mockNetwork.isConnected
      ? httpFetch(...call)
      : Promise.reject(new TypeError('Network request failed'));
});
